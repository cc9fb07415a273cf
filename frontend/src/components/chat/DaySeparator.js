import { StyleSheet } from 'react-native';
import { theme } from '../../constants/theme';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useDateFormat } from '../../hooks/useDateFormat';
import AppText from '../ui/AppText';

export default function DaySeparator({ date }) {
  const now = useCurrentTime();
  const { getRelativeDayName, formatLongDay } = useDateFormat();

  return (
    <AppText role="heading" variant="captionStrong" color="textMuted" style={styles.separator}>
      {getRelativeDayName(date, now) ?? formatLongDay(date)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  separator: { marginTop: theme.spacing.lg, textAlign: 'center' },
});
