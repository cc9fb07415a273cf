import { StackActions } from '@react-navigation/native';
import { navigationRef } from '../../utils/navigationRef';

function hasStackScreens() {
  return navigationRef.isReady() && navigationRef.getRootState().routes.length > 1;
}

/**
 * Closes the screens above the tabs, then calls `onClosed`. A changed form asks first; `onClosed` is then
 * called only if the next navigation leads to the tabs, as Discard does.
 */
export function closeStackScreens(onClosed) {
  if (hasStackScreens()) navigationRef.dispatch(StackActions.popToTop());
  if (!hasStackScreens()) {
    onClosed();
    return;
  }

  const removeListener = navigationRef.addListener('state', () => {
    removeListener();
    if (!hasStackScreens()) onClosed();
  });
}
