import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectIsForeground } from '../../store/appStatus.slice';
import { useServices } from '../useServices';

/** The request leaves the app, and the sync that follows the return schedules every reminder again. */
export function useExactAlarmPermission() {
  const { localNotifications } = useServices();
  const isForeground = useSelector(selectIsForeground);
  const [permission, setPermission] = useState({ granted: true });

  useEffect(() => {
    if (isForeground) localNotifications.getExactAlarmPermission().then(setPermission);
  }, [isForeground, localNotifications]);

  return {
    isRequestNeeded: !permission.granted && permission.canAskAgain,
    requestPermission: () => localNotifications.requestExactAlarmPermission().then(setPermission),
  };
}
