import { subMinutes } from 'date-fns/subMinutes';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useUpdateNotificationSettingsMutation } from '../../api/account.api';
import { useExactAlarmPermission } from '../../hooks/notifications/useExactAlarmPermission';
import { useIsNotificationPermissionDenied } from '../../hooks/notifications/useIsNotificationPermissionDenied';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useServices } from '../../hooks/useServices';
import { selectAreRemindersMuted, selectHasCalendarAlarm } from '../../store/sync/meetingSync.selectors';
import { runAction } from '../../utils/runAction';
import ListRow from '../ui/ListRow';

/** Says why the upcoming reminder of `meeting` cannot ring on time. A press removes that cause. */
export default function ReminderWarningRow({ meeting }) {
  const { t } = useTranslation();
  const { systemActions } = useServices();
  const [updateSettings] = useUpdateNotificationSettingsMutation();
  const isUpcoming = subMinutes(meeting.startAt, meeting.attendance.reminderMinutes) > useCurrentTime();
  const hasCalendarAlarm = useSelector((state) => selectHasCalendarAlarm(state, meeting.id));
  const isMuted = useSelector(selectAreRemindersMuted);
  const isDenied = useIsNotificationPermissionDenied();
  const { isRequestNeeded, requestPermission } = useExactAlarmPermission();

  const problem = [
    isDenied && { name: 'denied', applyFix: systemActions.openSettings },
    isMuted && { name: 'muted', applyFix: () => updateSettings({ meetings: true }).unwrap() },
    isRequestNeeded && { name: 'inexact', applyFix: requestPermission },
  ].find(Boolean);

  if (!problem || !isUpcoming || hasCalendarAlarm) return null;

  return (
    <ListRow
      icon="warning-outline"
      color="warning"
      label={t(`sync.reminderProblems.${problem.name}.title`)}
      description={t(`sync.reminderProblems.${problem.name}.fix`)}
      onPress={() => runAction(problem.applyFix)}
    />
  );
}
