import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import OverlayProvider from '../components/ui/OverlayProvider';
import { theme } from '../constants/theme';
import { useIsSignedIn } from '../hooks/useIsSignedIn';
import { navigationRef } from './navigationRef';
import authRoutes from './routes/auth.routes';
import goalRoutes from './routes/goal.routes';
import meetingRoutes from './routes/meeting.routes';
import projectRoutes from './routes/project.routes';
import releaseRoutes from './routes/release.routes';
import settingsRoutes from './routes/settings.routes';
import syncRoutes from './routes/sync.routes';
import ticketRoutes from './routes/ticket.routes';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();

// The first entry is the initial route.
const SIGNED_IN_ROUTES = {
  Tabs: TabNavigator,
  ...projectRoutes,
  ...ticketRoutes,
  ...goalRoutes,
  ...releaseRoutes,
  ...meetingRoutes,
  ...syncRoutes,
  ...settingsRoutes,
};

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: {
    primary: theme.colors.accent,
    background: theme.colors.background,
    card: theme.colors.background,
    text: theme.colors.text,
    border: theme.colors.border,
    notification: theme.colors.accent,
  },
};

export default function AppNavigator({ onReady }) {
  const routes = useIsSignedIn() ? SIGNED_IN_ROUTES : authRoutes;

  return (
    <NavigationContainer ref={navigationRef} theme={NAVIGATION_THEME} onReady={onReady}>
      <OverlayProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {Object.entries(routes).map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
      </OverlayProvider>
    </NavigationContainer>
  );
}
