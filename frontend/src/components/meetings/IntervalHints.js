import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useMembership } from '../../hooks/useMembership';
import { listIntervalHints } from '../../utils/meetings/intervalHints';
import WarningList from './WarningList';

export default function IntervalHints({ control, meeting }) {
  const { t } = useTranslation();
  const { userId } = useMembership();
  const now = useCurrentTime();
  const [startAt, endAt, frequency] = useWatch({ control, name: ['startAt', 'endAt', 'frequency'] });
  const hints = listIntervalHints({ startAt, endAt, frequency }, { meeting, userId, now });

  return (
    <WarningList
      icon="information-circle-outline"
      warnings={hints.map((hint) => t(`meetings.intervalHints.${hint}`))}
    />
  );
}
