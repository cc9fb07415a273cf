import { StyleSheet } from 'react-native';
import { theme } from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import AppText from '../ui/AppText';
import SectionTitle from '../ui/SectionTitle';

export default function DayHeading({ dayKey, todayKey }) {
  const { formatLongDay, getRelativeDayName } = useDateFormat();
  const relativeDayName = getRelativeDayName(dayKey, todayKey);

  return (
    <SectionTitle style={styles.heading}>
      {relativeDayName && (
        <>
          <AppText variant="label" color="accent">
            {relativeDayName}
          </AppText>
          {' · '}
        </>
      )}
      {formatLongDay(dayKey)}
    </SectionTitle>
  );
}

const styles = StyleSheet.create({
  heading: {
    paddingTop: theme.spacing.md,
    paddingBottom: theme.spacing.sm,
    backgroundColor: theme.colors.background,
  },
});
