import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorFallback } from '@/components/common/ErrorFallback';
import { ThemeProvider } from '@/components/common/ThemeProvider';
import { OverlayHost } from '@/components/overlay/OverlayHost';
import { createQueryClient } from '@/hooks/queryClient';
import { usePreferencesQuery } from '@/hooks/usePreferences';
import { ServicesContext, useServices } from '@/hooks/useServices';
import { useStartup } from '@/hooks/useStartup';
import { RootNavigator } from '@/navigation/RootNavigator';
import { RecoveryScreen } from '@/screens/recovery/RecoveryScreen';
import { createServices, type InjectedServices } from '@/services/Services';

export function App({ services: injected }: { services: InjectedServices }): ReactElement {
  const [services] = useState(() => createServices(injected));
  const [queryClient] = useState(() => createQueryClient(services.logger));
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <ThemeProvider>
              <ErrorBoundary
                FallbackComponent={ErrorFallback}
                onError={error => void services.logger.logProblem('Rendering failed', error)}
              >
                <AppContent />
              </ErrorBoundary>
            </ThemeProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>
  );
}

/** Keeps the splash screen until the theme is known and the database has opened, or failed to. */
function AppContent(): ReactElement | null {
  const { device, logger } = useServices();
  const startup = useStartup();
  const preferences = usePreferencesQuery();
  const isReady = startup !== undefined && preferences.isFetched;

  useEffect(() => {
    if (!isReady) return;
    device.hideSplashScreen().catch(error => logger.logProblem('Hiding the splash failed', error));
  }, [isReady, device, logger]);

  if (!isReady) return null;
  if (startup.failure === null) return <RootNavigator key={startup.sessionId} />;
  return (
    <OverlayHost>
      <RecoveryScreen failure={startup.failure} />
    </OverlayHost>
  );
}
