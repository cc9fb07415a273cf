import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import AppProviders from '../../src/components/AppProviders';
import OverlayProvider from '../../src/components/ui/OverlayProvider';
import ToastHost from '../../src/components/ui/ToastHost';
import { navigationRef } from '../../src/utils/navigationRef';
import { advanceTime } from './deviceEvents';
import { createTestRuntime } from './testRuntime';

const Stack = createNativeStackNavigator();
const FRAME_DURATION_MS = 20;

const PLACEHOLDER_ROUTE_NAMES = [
  'Tabs',
  'AllTickets',
  'DeviceCalendar',
  'GoalEditor',
  'InviteEditor',
  'MeetingDetail',
  'MeetingEditor',
  'Members',
  'NotificationSettings',
  'Panels',
  'Plan',
  'Profile',
  'ProjectDetail',
  'ProjectEditor',
  'ReleaseEditor',
  'TicketDetail',
  'TicketEditor',
  'Unsent',
  'Workspaces',
];

function PlaceholderScreen() {
  return <View />;
}

export function getCurrentRoute() {
  return navigationRef.getCurrentRoute();
}

/** Renders `createElement(runtime)`, and returns the runtime with `restartApp`. */
export async function renderWithRuntime(createElement, runtimeOptions) {
  const runtime = await createTestRuntime(runtimeOptions);
  render(createElement(runtime));
  // The first step mounts the screens, and the second delivers the responses to their queries.
  await advanceTime(0);
  await advanceTime(FRAME_DURATION_MS);

  /** Ends the process without a flush, and starts the app again on what it has stored. */
  function restartApp() {
    screen.unmount();
    // A new fake clock drops the timers of the ended process.
    jest.useFakeTimers({ now: Date.now() });
    return renderWithRuntime(createElement, { account: null, services: runtime.services });
  }

  return { ...runtime, restartApp };
}

/** Renders `ScreenComponent` as the route `Tested`, above `Tabs`. Every other route is an empty placeholder. */
export function renderScreen(ScreenComponent, { params, routes, ...runtimeOptions } = {}) {
  const componentsByName = {
    ...Object.fromEntries(PLACEHOLDER_ROUTE_NAMES.map((name) => [name, PlaceholderScreen])),
    ...routes,
    Tested: ScreenComponent,
  };
  const initialState = { routes: [{ name: 'Tabs' }, { name: 'Tested', params }] };

  return renderWithRuntime(
    (runtime) => (
      <AppProviders runtime={runtime}>
        <NavigationContainer ref={navigationRef} initialState={initialState}>
          <OverlayProvider>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              {Object.entries(componentsByName).map(([name, component]) => (
                <Stack.Screen key={name} name={name} component={component} />
              ))}
            </Stack.Navigator>
          </OverlayProvider>
        </NavigationContainer>
        <ToastHost />
      </AppProviders>
    ),
    runtimeOptions,
  );
}

export function renderComponent(element, options) {
  const TestedScreen = () => element;
  return renderScreen(TestedScreen, options);
}
