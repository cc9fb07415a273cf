import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Returns the current Date, updated at the start of each minute and when the app enters the foreground. */
export function useCurrentTime() {
  const [currentTime, setCurrentTime] = useState(() => new Date());

  useEffect(() => {
    const updateTime = () => setCurrentTime(new Date());
    const timeoutId = setTimeout(updateTime, millisecondsInMinute - (Date.now() % millisecondsInMinute));
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') updateTime();
    });

    return () => {
      clearTimeout(timeoutId);
      subscription.remove();
    };
  }, [currentTime]);

  return currentTime;
}
