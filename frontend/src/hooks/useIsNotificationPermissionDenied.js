import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectIsForeground } from '../store/appStatus.slice';
import { useServices } from './useServices';

/** Reads the permission again when the user returns to the screen, or from system settings. */
export function useIsNotificationPermissionDenied() {
  const { pushService } = useServices();
  const isFocused = useIsFocused();
  const isForeground = useSelector(selectIsForeground);
  const [isDenied, setIsDenied] = useState(false);

  useEffect(() => {
    if (isFocused && isForeground) {
      pushService.getPermission().then(({ status }) => setIsDenied(status === 'denied'));
    }
  }, [isFocused, isForeground, pushService]);

  return isDenied;
}
