import { millisecondsInMinute } from 'date-fns/constants';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { formatCountdown, getRemainingMs } from '../../utils/goals/countdown';
import DateTimePills from '../ui/DateTimePills';
import ListGroup from '../ui/ListGroup';

function getHintText(remainingMs, t) {
  if (remainingMs < 0) return t('goals.deadlinePassed');
  if (remainingMs < millisecondsInMinute) return t('goals.remainingSeconds');
  return t('goals.remainingTime', { duration: formatCountdown(remainingMs, t) });
}

/** Edits the form value `deadline`, an ISO string, and shows the time that remains until it. */
export default function DeadlineField({ control }) {
  const { t } = useTranslation();
  const currentTime = useCurrentTime();
  const { field, fieldState } = useController({ control, name: 'deadline' });
  const hint = getHintText(getRemainingMs(field.value, currentTime), t);

  return (
    <ListGroup title={t('goals.deadline')} hint={hint} error={fieldState.error?.message}>
      <View style={styles.row}>
        <DateTimePills
          label={t('goals.deadline')}
          value={new Date(field.value)}
          onChange={(date) => field.onChange(date.toISOString())}
        />
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: theme.spacing.md, paddingVertical: theme.spacing.sm },
});
