import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { MINUTE_HEIGHT } from '../../constants/weekGrid';
import { useDateFormat } from '../../hooks/useDateFormat';
import { isItemDeclined } from '../../utils/calendar/calendarItems';
import Touchable from '../ui/Touchable';
import MeetingBlockTitle from './MeetingBlockTitle';

// A narrower block has no room for the height of a rotated line.
const MIN_TITLE_WIDTH_RATIO = 1 / 3;

/** A block that continues from the previous day starts at midnight, which is usually scrolled out of view. */
function getTitleAlignment({ isFirstDay, isLastDay }) {
  if (isFirstDay) return 'flex-start';
  return isLastDay ? 'flex-end' : 'center';
}

/** `block` is an element of `computeMeetingBlocks`. */
export default function MeetingBlock({ block, onOpenItem, onOpenDay }) {
  const { t } = useTranslation();
  const { formatDateTimeRange } = useDateFormat();
  const { entry, startMinute, endMinute, columnIndex, columnSpan, columnCount } = block;
  const { item } = entry;

  const isDeclined = isItemDeclined(item);
  const labelParts = [
    item.title,
    formatDateTimeRange(item.startAt, item.endAt),
    isDeclined && t('calendar.states.declined'),
  ];
  const widthRatio = columnSpan / columnCount;
  // A thumb cannot pick one of three adjacent blocks, so they open the day's list instead.
  const isTooNarrow = widthRatio < 0.5;
  const frame = {
    top: startMinute * MINUTE_HEIGHT,
    height: (endMinute - startMinute) * MINUTE_HEIGHT,
    left: `${(100 * columnIndex) / columnCount}%`,
    width: `${100 * widthRatio}%`,
  };

  return (
    <Touchable
      aria-label={compact(labelParts).join(', ')}
      onPress={() => (isTooNarrow ? onOpenDay(entry.dayKey) : onOpenItem(item))}
      style={[styles.frame, frame]}
    >
      <View
        style={[
          styles.block,
          { justifyContent: getTitleAlignment(entry) },
          isDeclined && styles.declinedBlock,
        ]}
      >
        {widthRatio >= MIN_TITLE_WIDTH_RATIO && (
          <MeetingBlockTitle
            title={item.title}
            height={frame.height}
            isVertical={widthRatio < 1}
            isDeclined={isDeclined}
          />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', paddingTop: 1, paddingRight: 1 },
  block: {
    flex: 1,
    borderLeftWidth: 2,
    borderLeftColor: theme.colors.accent,
    borderRadius: 4,
    backgroundColor: theme.colors.accentSurface,
    overflow: 'hidden',
  },
  declinedBlock: { borderLeftColor: theme.colors.textMuted, backgroundColor: theme.colors.surfaceRaised },
});
