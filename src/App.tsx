import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { OverlayHost } from '@/components/overlays/OverlayHost';
import { RootNavigator } from '@/navigation/RootNavigator';
import { ErrorBoundary } from '@/screens/startup/ErrorBoundary';
import { LocaleProvider } from '@/screens/startup/LocaleProvider';
import { StoresProvider } from '@/screens/startup/StoresProvider';
import { ThemeProvider } from '@/screens/startup/ThemeProvider';
import { ServicesContext } from '@/services/ServicesContext';
import type { Services } from '@/services/types';
import {
  createPreferenceStores,
  PreferenceStoresContext,
  type PreferenceStores,
} from '@/stores/stores';

export function App({ services }: { services: Services }): ReactNode {
  const [preferenceStores, setPreferenceStores] = useState<PreferenceStores>();

  useEffect(() => {
    void createPreferenceStores(services).then(setPreferenceStores);
  }, [services]);

  // The native splash screen covers the app until StoresProvider hides it.
  if (!preferenceStores) {
    return null;
  }

  return (
    <ServicesContext value={services}>
      <PreferenceStoresContext value={preferenceStores}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <LocaleProvider>
                <ThemeProvider>
                  <StoresProvider>
                    <ErrorBoundary>
                      {(hasRecovered) => (
                        <OverlayHost>
                          <RootNavigator resumesDraft={!hasRecovered} />
                        </OverlayHost>
                      )}
                    </ErrorBoundary>
                  </StoresProvider>
                </ThemeProvider>
              </LocaleProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </PreferenceStoresContext>
    </ServicesContext>
  );
}
