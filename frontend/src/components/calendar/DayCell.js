import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CALENDAR_APPEARANCE } from '../../constants/calendarAppearance';
import { theme } from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import { summarizeEntries } from '../../utils/calendarItems';
import AppText from '../ui/AppText';
import Touchable from '../ui/Touchable';

function getNumberColor({ isSelected, isToday, isOutsideMonth }) {
  if (isSelected) return 'onAccent';
  if (isToday) return 'accent';
  return isOutsideMonth ? 'textMuted' : 'text';
}

function renderMark({ type, isDimmed }) {
  const backgroundColor = theme.colors[CALENDAR_APPEARANCE[type].color];
  return <View key={type} style={[styles.mark, { backgroundColor }, isDimmed && styles.dimmed]} />;
}

function DayCell({ dayKey, entries = [], isToday, isSelected = false, isOutsideMonth = false, onSelect }) {
  const { t } = useTranslation();
  const { formatLongDay } = useDateFormat();
  const summaries = summarizeEntries(entries);
  const countTexts = summaries.map(({ type, items }) =>
    t(`calendar.counts.${type}`, { count: items.length }),
  );

  return (
    <Touchable
      aria-label={[formatLongDay(dayKey), ...countTexts].join(', ')}
      aria-selected={isSelected}
      onPress={() => onSelect(dayKey)}
      style={styles.cell}
    >
      <View style={[styles.circle, isToday && styles.today, isSelected && styles.selected]}>
        <AppText
          variant={isOutsideMonth ? 'secondary' : 'body'}
          color={getNumberColor({ isSelected, isToday, isOutsideMonth })}
          maxFontSizeMultiplier={theme.compactFontScale}
          style={(isSelected || isToday) && styles.emphasized}
        >
          {new Date(dayKey).getDate()}
        </AppText>
      </View>
      <View style={styles.marks}>{summaries.map(renderMark)}</View>
    </Touchable>
  );
}

export default memo(DayCell);

const styles = StyleSheet.create({
  cell: { flex: 1, height: 48, alignItems: 'center', gap: 2, paddingTop: 2 },
  circle: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 17,
    overflow: 'hidden',
  },
  today: { backgroundColor: theme.colors.accentSurface },
  selected: { backgroundColor: theme.colors.accent },
  emphasized: { fontWeight: '700' },
  marks: { flexDirection: 'row', gap: 3 },
  mark: { width: 5, height: 5, borderRadius: theme.radii.pill },
  dimmed: { opacity: theme.opacities.disabled },
});
