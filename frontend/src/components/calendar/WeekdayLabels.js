import { getDay } from 'date-fns/getDay';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import { listWeekDayKeys } from '../../utils/calendar/calendarDays';
import AppText from '../ui/AppText';

/** Hidden from screen readers, because each DayCell names its weekday. */
function WeekdayLabels() {
  const { t } = useTranslation();
  const { weekStartsOn } = useDateFormat();
  const weekdayIndexes = listWeekDayKeys(new Date(), weekStartsOn).map((dayKey) => getDay(dayKey));

  return (
    <View aria-hidden style={styles.row}>
      {weekdayIndexes.map((weekdayIndex) => (
        <AppText
          key={weekdayIndex}
          variant="caption"
          color="textMuted"
          numberOfLines={1}
          maxFontSizeMultiplier={theme.compactFontScale}
          style={styles.label}
        >
          {t(`calendar.weekdays.${weekdayIndex}`)}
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
