import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useExactAlarmPermission } from '../../hooks/notifications/useExactAlarmPermission';
import { useIsNotificationPermissionDenied } from '../../hooks/notifications/useIsNotificationPermissionDenied';
import {
  exactAlarmPromptAnswered,
  selectHasAnsweredExactAlarmPrompt,
} from '../../store/settings/preferences.slice';
import { selectHasLocalNotifications } from '../../store/sync/meetingSync.selectors';
import ConfirmDialog from '../ui/ConfirmDialog';

/** Asks once, when a reminder first depends on a local notification. It waits for focus, so it interrupts no form. */
export default function ExactAlarmPrompt() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const isDue = useSelector(
    (state) => !selectHasAnsweredExactAlarmPrompt(state) && selectHasLocalNotifications(state),
  );
  const areNotificationsDenied = useIsNotificationPermissionDenied();
  const { isRequestNeeded, requestPermission } = useExactAlarmPermission();

  return (
    <ConfirmDialog
      isVisible={isFocused && isDue && isRequestNeeded && !areNotificationsDenied}
      icon="alarm-outline"
      isDestructive={false}
      title={t('sync.exactAlarms.title')}
      message={t('sync.exactAlarms.message')}
      confirmLabel={t('common.openSettings')}
      cancelLabel={t('sync.exactAlarms.later')}
      onConfirm={requestPermission}
      onClose={() => dispatch(exactAlarmPromptAnswered())}
    />
  );
}
