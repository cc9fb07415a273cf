import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import { listWeekDayKeys } from '../../utils/calendarDays';
import AppText from '../ui/AppText';

/** Hidden from screen readers, because each DayCell names its weekday. */
function WeekdayLabels() {
  const { formatWeekday, weekStartsOn } = useDateFormat();
  const weekdays = listWeekDayKeys(new Date(), weekStartsOn).map(formatWeekday);

  return (
    <View aria-hidden style={styles.row}>
      {weekdays.map((weekday) => (
        <AppText
          key={weekday}
          variant="caption"
          color="textMuted"
          numberOfLines={1}
          maxFontSizeMultiplier={theme.compactFontScale}
          style={styles.label}
        >
          {weekday}
        </AppText>
      ))}
    </View>
  );
}

export default memo(WeekdayLabels);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingVertical: theme.spacing.xs },
  label: { flex: 1, textAlign: 'center' },
});
