import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectIsForeground } from '../../store/appStatus.slice';
import { selectHasAnsweredPushPrompt } from '../../store/settings/preferences.slice';
import { useServices } from '../useServices';

/** Reads the permission again when the user returns to the screen, or from system settings. */
export function useIsNotificationPermissionDenied() {
  const { pushService } = useServices();
  const isFocused = useIsFocused();
  const isForeground = useSelector(selectIsForeground);
  const hasAnsweredPrompt = useSelector(selectHasAnsweredPushPrompt);
  const [isDenied, setIsDenied] = useState(false);

  useEffect(() => {
    if (!isFocused || !isForeground) return;
    // After one denial Android still reports `canAskAgain`, but the app prompts only once.
    pushService
      .getPermission()
      .then(({ granted, canAskAgain }) => setIsDenied(!granted && (hasAnsweredPrompt || !canAskAgain)));
  }, [hasAnsweredPrompt, isFocused, isForeground, pushService]);

  return isDenied;
}
