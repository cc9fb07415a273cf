import { millisecondsInDay } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useDateFormat } from '../../hooks/useDateFormat';
import { formatCountdown, getRemainingMs } from '../../utils/goals/countdown';
import AppText from '../ui/AppText';

function getCountdownColor(remainingMs) {
  if (remainingMs < 0) return 'danger';
  return remainingMs < millisecondsInDay ? 'accent' : 'text';
}

/** Holds everything in a goal's card that depends on the clock, so a tick renders only this component. */
export default function GoalCountdown({ deadline }) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const currentTime = useCurrentTime();
  const remainingMs = getRemainingMs(deadline, currentTime);

  return (
    <>
      <AppText variant="title" color={getCountdownColor(remainingMs)}>
        {formatCountdown(remainingMs, t)}
      </AppText>
      <AppText variant="secondary" color="textMuted">
        {formatDateTime(deadline, currentTime)}
      </AppText>
    </>
  );
}
