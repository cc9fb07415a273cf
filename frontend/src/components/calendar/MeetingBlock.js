import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { MINUTE_HEIGHT } from '../../constants/weekGrid';
import { useDateFormat } from '../../hooks/useDateFormat';
import { isItemDeclined } from '../../utils/calendarItems';
import AppText from '../ui/AppText';
import Touchable from '../ui/Touchable';

const LINE_HEIGHT = 12;
const VERTICAL_INSET = 2;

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
  const lineCount = Math.floor((frame.height - 2 * VERTICAL_INSET) / LINE_HEIGHT);

  return (
    <Touchable
      aria-label={compact(labelParts).join(', ')}
      onPress={() => (isTooNarrow ? onOpenDay(entry.dayKey) : onOpenItem(item))}
      style={[styles.frame, frame]}
    >
      <View style={[styles.block, isDeclined && styles.declinedBlock]}>
        <AppText
          variant="captionStrong"
          color={isDeclined ? 'textMuted' : 'text'}
          maxFontSizeMultiplier={theme.compactFontScale}
          style={[styles.title, isDeclined && styles.struck]}
        >
          {item.title.split(/\s+/, lineCount).join('\n')}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', paddingTop: 1, paddingRight: 1 },
  block: {
    flex: 1,
    paddingTop: VERTICAL_INSET,
    paddingLeft: 2,
    borderLeftWidth: 2,
    borderLeftColor: theme.colors.accent,
    borderRadius: 4,
    backgroundColor: theme.colors.accentSurface,
    overflow: 'hidden',
  },
  declinedBlock: { borderLeftColor: theme.colors.textMuted, backgroundColor: theme.colors.surfaceRaised },
  // The title has one word per line and is wider than the block, so a long word is clipped, not split.
  title: { width: 200, fontSize: 10, lineHeight: LINE_HEIGHT },
  struck: { textDecorationLine: 'line-through' },
});
