import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import AppText from '../ui/AppText';

/** Hidden from screen readers, because each DayCell names its weekday. */
export default function WeekdayLabels({ dayKeys }) {
  const { formatWeekday } = useDateFormat();

  return (
    <View aria-hidden style={styles.row}>
      {dayKeys.map(formatWeekday).map((weekday) => (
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

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingVertical: theme.spacing.xs },
  label: { flex: 1, textAlign: 'center' },
});
