import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSelector } from 'react-redux';
import OverlayProvider from '../components/ui/OverlayProvider';
import { theme } from '../constants/theme';
import { selectIsSignedIn } from '../store/auth/session.slice';
import { navigationRef } from '../utils/navigationRef';
import { SIGNED_IN_ROUTES, SIGNED_OUT_ROUTES } from './routes';

const Stack = createNativeStackNavigator();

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
  const routes = useSelector(selectIsSignedIn) ? SIGNED_IN_ROUTES : SIGNED_OUT_ROUTES;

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
