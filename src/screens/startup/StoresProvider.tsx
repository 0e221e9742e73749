import { useCallback, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { useServices } from '@/services/ServicesContext';
import { startBackgroundTasks } from '@/stores/backgroundTasks';
import { loadStores, StoresContext, usePreferenceStores, type LoadResult } from '@/stores/stores';

import { FailureScreen } from './FailureScreen';
import { LoadingScreen } from './LoadingScreen';

/** Opens the database and loads the journal, with a retry screen if that fails. */
export function StoresProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const preferenceStores = usePreferenceStores();
  const [{ stores, failure }, setLoadResult] = useState<LoadResult>({});

  const startLoading = useCallback(() => {
    void loadStores(services, preferenceStores).then((loadResult) => {
      setLoadResult(loadResult);
      services.hideSplashScreen();
    });
  }, [services, preferenceStores]);

  useEffect(startLoading, [startLoading]);
  useEffect(() => stores && startBackgroundTasks(stores, services), [stores, services]);

  function retryLoading(): void {
    setLoadResult({});
    startLoading();
  }

  if (failure) {
    return <FailureScreen cause={failure} onRetry={retryLoading} />;
  }
  return stores ? <StoresContext value={stores}>{children}</StoresContext> : <LoadingScreen />;
}
