import type { DeviceServices } from '@fivebar/shared-services';
import { AppStoreContext } from '@fivebar/shared-store';
import { ThemeProvider } from '@fivebar/shared-theme';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { ErrorBoundary } from './ErrorBoundary';
import { useStartup } from './hooks/useStartup';
import { RootNavigator } from './RootNavigator';
import { StoreProviders } from './StoreProviders';
import { FailureScreen } from './ui/FailureScreen/FailureScreen';

export function FivebarRoot({ services }: { services: DeviceServices }) {
  const { startup, retryStartup } = useStartup(services);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {startup.status === 'failed' && (
          <ThemeProvider themeSetting="system">
            <FailureScreen failure={startup.failure} onRetry={retryStartup} />
          </ThemeProvider>
        )}
        {startup.status === 'ready' && (
          <AppStoreContext value={startup.store}>
            <StoreProviders>
              <ErrorBoundary store={startup.store}>
                <RootNavigator />
              </ErrorBoundary>
            </StoreProviders>
          </AppStoreContext>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
