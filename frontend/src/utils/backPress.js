import { noop } from 'es-toolkit';
import { BackHandler, Platform } from 'react-native';

/** Calls `onBackPress` instead of the default action of Android back. Returns the unsubscribe function. */
export function interceptBackPress(onBackPress) {
  if (Platform.OS !== 'android') return noop;

  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onBackPress();
    return true;
  });
  return () => subscription.remove();
}
