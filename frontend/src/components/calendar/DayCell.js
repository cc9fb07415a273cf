import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { summarizeEntries } from '../../utils/calendar/calendarItems';
import AppText from '../ui/AppText';
import Touchable from '../ui/Touchable';
import DayMarks from './DayMarks';

function getNumberColor({ isSelected, isToday, isOutsideMonth }) {
  if (isSelected) return 'onAccent';
  if (isToday) return 'accent';
  return isOutsideMonth ? 'textMuted' : 'text';
}

/** `formatLabel` is the result of `useDayLabel`, which all cells of a grid share. */
function DayCell({
  dayKey,
  entries = [],
  isToday,
  isSelected = false,
  isOutsideMonth = false,
  formatLabel,
  onSelect,
}) {
  const summaries = summarizeEntries(entries);
  const isHighlighted = isSelected || isToday;

  return (
    <Touchable
      aria-label={formatLabel(dayKey, summaries)}
      aria-selected={isSelected}
      onPress={() => onSelect(dayKey)}
      style={styles.cell}
    >
      {isHighlighted && <View style={[styles.circle, isSelected && styles.selected]} />}
      <AppText
        variant={isOutsideMonth ? 'secondary' : 'body'}
        color={getNumberColor({ isSelected, isToday, isOutsideMonth })}
        maxFontSizeMultiplier={theme.compactFontScale}
        style={isHighlighted && styles.emphasized}
      >
        {new Date(dayKey).getDate()}
      </AppText>
      <DayMarks marks={summaries.map(({ type, isDimmed }) => ({ type, isDimmed }))} />
    </Touchable>
  );
}

export default memo(DayCell);

const styles = StyleSheet.create({
  cell: { flex: 1, height: 48, alignItems: 'center', justifyContent: 'center', paddingBottom: 10 },
  circle: {
    position: 'absolute',
    top: 2,
    width: 34,
    height: 34,
    borderRadius: 17,
    backgroundColor: theme.colors.accentSurface,
  },
  selected: { backgroundColor: theme.colors.accent },
  emphasized: { fontWeight: '700' },
});
