import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { startApp } from '../services/appLifecycle';

/** Starts the app once `runtime` has read its storage, and returns whether it has. */
export function useAppStart(runtime) {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    runtime.ready.then(() => setIsReady(true));
  }, [runtime]);

  useEffect(() => {
    if (!isReady) return undefined;
    const stopApp = startApp(runtime);
    SplashScreen.hide();
    return stopApp;
  }, [isReady, runtime]);

  return isReady;
}
