import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { useSelector } from 'react-redux';
import { useGetAccountQuery } from './src/api/account.api';
import AppProviders from './src/components/AppProviders';
import RenderErrorScreen from './src/components/ui/RenderErrorScreen';
import ToastHost from './src/components/ui/ToastHost';
import { useMembership } from './src/hooks/useMembership';
import { usePendingLink } from './src/hooks/usePendingLink';
import AppNavigator from './src/navigation/AppNavigator';
import { clearCache } from './src/services/offline/offlineCache';
import { selectIsSignedIn } from './src/store/auth/session.slice';

SplashScreen.preventAutoHideAsync();

function SessionNavigator() {
  const isSignedIn = useSelector(selectIsSignedIn);
  const navigatorKey = useMembership()?.id ?? 'signed-out';
  const { handleNavigationReady } = usePendingLink(navigatorKey);
  useGetAccountQuery(undefined, { skip: !isSignedIn });

  // The key discards the screens of the previous account or panel.
  return <AppNavigator key={navigatorKey} onReady={handleNavigationReady} />;
}

function renderErrorScreen({ resetErrorBoundary }) {
  return <RenderErrorScreen onRetry={() => resetErrorBoundary()} />;
}

/** `runtime` comes from `createAppRuntime`. */
export default function App({ runtime }) {
  // Retry starts without the cache, in case a cached record caused the error.
  const handleReset = () => runtime.store.dispatch(clearCache());

  return (
    <AppProviders runtime={runtime}>
      <StatusBar style="light" />
      <ErrorBoundary fallbackRender={renderErrorScreen} onReset={handleReset}>
        <SessionNavigator />
      </ErrorBoundary>
      <ToastHost />
    </AppProviders>
  );
}
