import { isSameDay } from 'date-fns/isSameDay';
import { groupBy } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useMeetingConflicts } from '../../hooks/meetings/useMeetingConflicts';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useMembership } from '../../hooks/useMembership';
import WarningList from './WarningList';

/** One warning per participant and one for the device calendar. Each names its first overlap and counts the rest. */
export default function ConflictWarnings({ control, meetingId, scope = 'this' }) {
  const { t } = useTranslation();
  const { userId } = useMembership();
  const { formatDate, formatTime } = useDateFormat();
  const startAt = useWatch({ control, name: 'startAt' });
  const { conflicts, deviceEvents } = useMeetingConflicts(control, meetingId, scope);

  function formatStart(date) {
    return isSameDay(date, startAt) ? formatTime(date) : `${formatTime(date)} (${formatDate(date)})`;
  }

  function describeConflict(conflict) {
    const { user, title } = conflict;
    const translationKey = user.id === userId ? 'meetings.conflicts.own' : 'meetings.conflicts.participant';
    return t(translationKey, { name: user.name, title, time: formatStart(conflict.startAt) });
  }

  function describeDeviceEvent({ title, startDate }) {
    const translationKey = title ? 'meetings.conflicts.device' : 'meetings.conflicts.untitledDevice';
    return t(translationKey, { title, time: formatStart(startDate) });
  }

  function summarizeOverlaps([firstOverlap, ...otherOverlaps], describeOverlap) {
    const warning = describeOverlap(firstOverlap);
    if (otherOverlaps.length === 0) return warning;
    return t('meetings.conflicts.withOthers', { warning, count: otherOverlaps.length });
  }

  const conflictsByUserId = groupBy(conflicts, ({ user }) => user.id);
  const warnings = Object.values(conflictsByUserId).map((userConflicts) =>
    summarizeOverlaps(userConflicts, describeConflict),
  );
  if (deviceEvents.length > 0) warnings.push(summarizeOverlaps(deviceEvents, describeDeviceEvent));

  return (
    <WarningList title={scope === 'following' && t('meetings.conflicts.following')} warnings={warnings} />
  );
}
