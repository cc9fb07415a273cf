import { createNavigationContainerRef, StackActions } from '@react-navigation/native';

/** Navigates from outside the React tree, such as after a tap on a system notification. */
export const navigationRef = createNavigationContainerRef();

function hasStackScreens() {
  return navigationRef.isReady() && navigationRef.getRootState().routes.length > 1;
}

/**
 * Closes the screens above the tabs, then calls `onClosed`. A form with unsaved changes blocks this with its
 * discard dialog. In that case `onClosed` is called only if the next navigation state has just the tabs.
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
