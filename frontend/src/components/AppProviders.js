import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { theme } from '../constants/theme';
import { RuntimeContext } from '../hooks/useServices';
import { startApp } from '../services/appLifecycle';
import DateFormatProvider from './DateFormatProvider';

/** Starts the app once `runtime` has read its storage, and returns whether it has. */
function useAppStart(runtime) {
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

/** Renders `children` once the stored state is restored. Until then the splash screen covers the app. */
export default function AppProviders({ runtime, children }) {
  const isReady = useAppStart(runtime);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <RuntimeContext value={runtime}>
            <StoreProvider store={runtime.store}>
              <DateFormatProvider>{isReady && children}</DateFormatProvider>
            </StoreProvider>
          </RuntimeContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: theme.colors.background },
});
