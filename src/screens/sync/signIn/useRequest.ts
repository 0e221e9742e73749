import { useEffect, useRef, useState } from 'react';

import { classifyError, type Failure } from '@/sync/failures';

export interface RequestState {
  isBusy: boolean;
  failure?: Failure;
}

interface RequestRunner {
  request: RequestState;
  /** Does nothing while another operation runs. `signal` aborts when the screen closes. */
  runRequest: (operation: (signal: AbortSignal) => void | Promise<void>) => Promise<void>;
}

export function useRequest(): RequestRunner {
  const [request, setRequest] = useState<RequestState>({ isBusy: false });
  // A ref, because a second tap can arrive before the state has rendered.
  const isBusyRef = useRef(false);
  const signalRef = useRef<AbortSignal>(undefined);

  useEffect(() => {
    const abortController = new AbortController();
    signalRef.current = abortController.signal;
    return () => abortController.abort();
  }, []);

  const runRequest: RequestRunner['runRequest'] = async (operation) => {
    const signal = signalRef.current;
    if (!signal || isBusyRef.current) {
      return;
    }
    isBusyRef.current = true;
    setRequest({ isBusy: true });
    try {
      await operation(signal);
      setRequest({ isBusy: false });
    } catch (error) {
      setRequest({ isBusy: false, failure: signal.aborted ? undefined : classifyError(error) });
    }
    isBusyRef.current = false;
  };

  return { request, runRequest };
}
