import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { theme } from '../constants/theme';
import { useAppStart } from '../hooks/useAppStart';
import { RuntimeContext } from '../hooks/useServices';
import DateFormatProvider from './DateFormatProvider';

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
