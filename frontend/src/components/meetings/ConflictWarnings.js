import { validateMeetingInterval } from '@kwitek/common';
import { isSameDay } from 'date-fns';
import { uniqBy } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useListMeetingConflictsQuery } from '../../api/meeting.api';
import { theme } from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useMembership } from '../../hooks/useMembership';
import { useOverlappingDeviceEvents } from '../../hooks/useOverlappingDeviceEvents';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';

/** Lists the first overlapping meeting of each participant, and the user's first overlapping device event. */
export default function ConflictWarnings({ control, meetingId }) {
  const { t } = useTranslation();
  const { userId } = useMembership();
  const { formatShortDay, formatTime } = useDateFormat();
  const [startAt, endAt, participantIds] = useWatch({
    control,
    name: ['startAt', 'endAt', 'participantIds'],
  });
  const isIntervalValid = !validateMeetingInterval(startAt, endAt);

  const { currentData: conflicts = [] } = useListMeetingConflictsQuery(
    { startAt, endAt, participantIds, excludeId: meetingId },
    { skip: !isIntervalValid },
  );
  const excludedMeetingIds = [meetingId, ...conflicts.map((conflict) => conflict.meetingId)];
  const [deviceEvent] = useOverlappingDeviceEvents({ startAt, endAt, excludedMeetingIds });

  function formatStart(date) {
    return isSameDay(date, startAt) ? formatTime(date) : `${formatTime(date)} (${formatShortDay(date)})`;
  }

  const warnings = uniqBy(conflicts, ({ user }) => user.id).map((conflict) =>
    t(conflict.user.id === userId ? 'meetings.conflicts.own' : 'meetings.conflicts.participant', {
      name: conflict.user.name,
      title: conflict.title,
      time: formatStart(conflict.startAt),
    }),
  );
  if (deviceEvent && participantIds.includes(userId)) {
    const { title, startDate } = deviceEvent;
    const translationKey = title ? 'meetings.conflicts.device' : 'meetings.conflicts.untitledDevice';
    warnings.push(t(translationKey, { title, time: formatStart(startDate) }));
  }
  if (!isIntervalValid || warnings.length === 0) return null;

  return (
    <View aria-live="polite" style={styles.warnings}>
      {warnings.map((warning, index) => (
        <View key={index} style={styles.warning}>
          <Icon name="warning-outline" size={18} color="warning" />
          <AppText variant="secondary" color="warning" style={styles.text}>
            {warning}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  warnings: { gap: theme.spacing.xs, marginTop: -theme.spacing.sm, paddingHorizontal: theme.spacing.lg },
  warning: { flexDirection: 'row', gap: theme.spacing.sm },
  text: { flex: 1 },
});
