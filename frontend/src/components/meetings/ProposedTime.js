import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { useOverlapWarning } from '../../hooks/meetings/useOverlapWarning';
import { useDateFormat } from '../../hooks/useDateFormat';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';

/** One time in the user's zone, above what it overlaps. `lineCount` limits that warning. */
export default function ProposedTime({ startAt, proposal, lineCount }) {
  const { formatDateTime } = useDateFormat();
  const warning = useOverlapWarning(startAt, proposal);

  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon name={warning ? 'warning-outline' : 'time-outline'} color={warning ? 'warning' : 'textMuted'} />
      </View>
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{formatDateTime(startAt)}</AppText>
        {warning && (
          <AppText variant="caption" color="warning" numberOfLines={lineCount}>
            {warning}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: theme.spacing.sm },
  icon: { width: 32, alignItems: 'center' },
  texts: { flexShrink: 1 },
});
