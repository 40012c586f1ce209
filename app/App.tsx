import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from './components/common/ToastHost';
import { ServicesContext } from './context/ServicesContext';
import { StoresContext } from './context/StoresContext';
import { AppNavigation } from './navigation/AppNavigation';
import { CrashScreen } from './screens/home/CrashScreen';
import type { Services } from './services';
import { createStores } from './stores';

interface AppProps {
  services: Services;
}

function createQueryClient(): QueryClient {
  // A failed request shows its retry state at once instead of pausing or retrying unseen.
  const requestOptions = { networkMode: 'always', retry: false } as const;
  return new QueryClient({
    defaultOptions: { queries: requestOptions, mutations: requestOptions },
  });
}

export function App({ services }: AppProps) {
  // The stores live above the error boundary, so a restart after a crash keeps every score.
  const [stores] = useState(() => createStores(services));
  const [queryClient] = useState(createQueryClient);
  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <I18nextProvider i18n={stores.language.i18n}>
          <QueryClientProvider client={queryClient}>
            <GestureHandlerRootView>
              <SafeAreaProvider>
                <KeyboardProvider>
                  <ToastHost>
                    <StatusBar style="auto" />
                    <ErrorBoundary FallbackComponent={CrashScreen}>
                      <AppNavigation />
                    </ErrorBoundary>
                  </ToastHost>
                </KeyboardProvider>
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </QueryClientProvider>
        </I18nextProvider>
      </StoresContext>
    </ServicesContext>
  );
}
