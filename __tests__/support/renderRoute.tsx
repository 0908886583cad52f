import { NavigationContainer } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { renderAsync } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import licenseNotices from '../../src/assets/licenses/notices.json';
import { AppearanceProvider } from '../../src/components/AppearanceProvider';
import { Snackbar } from '../../src/components/Snackbar';
import { createLocalQueryKey } from '../../src/hooks/queries/useLocalQuery';
import { useLocalDataRefresh } from '../../src/hooks/useLocalDataRefresh';
import { ServicesContext } from '../../src/hooks/useServices';
import { MainTabs } from '../../src/navigation/MainTabs';
import { RootStack } from '../../src/navigation/RootStack';
import { refreshLearnerStore } from '../../src/store/learnerStore';
import { PHONE_METRICS } from './renderApp';

const RootNavigator = RootStack.getComponent();

function AppContent() {
  useLocalDataRefresh();
  return (
    <>
      <RootNavigator />
      <Snackbar />
    </>
  );
}

/** Renders one route of the app's navigator, which is much faster than reaching it from Home. */
export async function renderRoute(services, name, params) {
  const isTab = name in MainTabs.config.screens;
  const route = isTab ? { name: 'MainTabs', params: { screen: name } } : { name, params };
  const queryClient = new QueryClient();
  // Jest cannot run the dynamic import that loads the notices.
  queryClient.setQueryData(createLocalQueryKey(['licenseNotices'], 'en'), licenseNotices);
  await refreshLearnerStore(services);
  await renderAsync(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <QueryClientProvider client={queryClient}>
        <ServicesContext value={services}>
          <AppearanceProvider platform={services} theme="light" language="en">
            <NavigationContainer initialState={{ routes: [route] }}>
              <AppContent />
            </NavigationContainer>
          </AppearanceProvider>
        </ServicesContext>
      </QueryClientProvider>
    </SafeAreaProvider>,
  );
}
