import { createNavigationContainerRef } from '@react-navigation/native';

/** Navigates from outside the React tree, such as after a tap on a system notification. */
export const navigationRef = createNavigationContainerRef();
