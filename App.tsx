import { notifyManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { SafeAreaProvider, type Metrics } from 'react-native-safe-area-context';
import { AppearanceProvider } from './src/components/AppearanceProvider';
import { Snackbar } from './src/components/Snackbar';
import { useAccountLifecycle } from './src/hooks/useAccountLifecycle';
import { useLocalDataRefresh } from './src/hooks/useLocalDataRefresh';
import { ServicesContext, useServices } from './src/hooks/useServices';
import { useSetting } from './src/hooks/useSetting';
import { useStartup } from './src/hooks/useStartup';
import { AppNavigation } from './src/navigation/AppNavigation';
import { FailureScreen } from './src/screens/FailureScreen';
import { StartupScreen } from './src/screens/StartupScreen';
import type { PlatformServices } from './src/types/platformServices';

// The default timer would show a frame of stale data before each fresh result.
notifyManager.setScheduler(queueMicrotask);

interface AppProps {
  services: PlatformServices;
  /** Without them, nothing renders until the safe area has been measured. */
  initialMetrics?: Metrics | null;
}

function RenderFailure({ resetErrorBoundary }: FallbackProps): ReactElement {
  return <FailureScreen onRetry={resetErrorBoundary} />;
}

function InitializedApp(): ReactElement {
  const services = useServices();
  const theme = useSetting('theme');
  const language = useSetting('language');
  useLocalDataRefresh();
  useAccountLifecycle();
  return (
    <AppearanceProvider platform={services} theme={theme} language={language}>
      <ErrorBoundary FallbackComponent={RenderFailure}>
        <AppNavigation />
        <Snackbar />
      </ErrorBoundary>
    </AppearanceProvider>
  );
}

function AppInitializer({ platform }: { platform: PlatformServices }): ReactElement {
  const startup = useStartup(platform);
  if (startup.isSuccess) {
    return (
      <ServicesContext value={startup.data}>
        <InitializedApp />
      </ServicesContext>
    );
  }
  return (
    <AppearanceProvider platform={platform} theme="system" language="system">
      {startup.isError ? <FailureScreen onRetry={startup.refetch} /> : <StartupScreen />}
    </AppearanceProvider>
  );
}

export function App({ services, initialMetrics }: AppProps): ReactElement {
  const [queryClient] = useState(() => new QueryClient());
  return (
    <SafeAreaProvider initialMetrics={initialMetrics}>
      <QueryClientProvider client={queryClient}>
        <AppInitializer platform={services} />
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}
