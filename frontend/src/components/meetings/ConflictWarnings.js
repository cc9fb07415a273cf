import { isSameDay } from 'date-fns/isSameDay';
import { groupBy } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { useMeetingConflicts } from '../../hooks/meetings/useMeetingConflicts';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useMembership } from '../../hooks/useMembership';
import IconText from '../ui/IconText';

/** One warning per participant and one for the device calendar. Each names its first overlap and counts the rest. */
export default function ConflictWarnings({ control, meetingId }) {
  const { t } = useTranslation();
  const { userId } = useMembership();
  const { formatDate, formatTime } = useDateFormat();
  const startAt = useWatch({ control, name: 'startAt' });
  const { conflicts, deviceEvents } = useMeetingConflicts(control, meetingId);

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
  if (warnings.length === 0) return null;

  return (
    <View aria-live="polite" style={styles.warnings}>
      {warnings.map((warning, index) => (
        <IconText key={index} icon="warning-outline" color="warning">
          {warning}
        </IconText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  warnings: { gap: theme.spacing.sm, marginTop: -theme.spacing.sm, paddingHorizontal: theme.spacing.lg },
});
