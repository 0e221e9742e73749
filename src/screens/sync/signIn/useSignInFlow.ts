import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOverlays } from '@/components/overlays/OverlayContext';
import type { Language } from '@/i18n/languages';
import { useStores } from '@/stores/stores';
import type { CloudJournal } from '@/sync/pull';
import type { PendingSignIn } from '@/sync/signIn';

import { useRequest, type RequestState } from './useRequest';

type SignInStep =
  | { name: 'email' }
  | { name: 'code'; sentAtMs: number }
  | { name: 'journalChoice'; signIn: PendingSignIn }
  | { name: 'replacement'; signIn: PendingSignIn; cloudJournal: CloudJournal };

interface SignInFlow {
  step: SignInStep;
  request: RequestState;
  email: string;
  /** How many changes the running download has received. */
  receivedCount: number | undefined;
  returnToStep: (step: SignInStep) => void;
  requestCode: (email: string) => void;
  verifyCode: (code: string) => void;
  mergeJournals: (signIn: PendingSignIn) => void;
  downloadCloudJournal: (signIn: PendingSignIn) => void;
  keepCloudJournal: (signIn: PendingSignIn, cloudJournal: CloudJournal) => void;
}

/** Closing the screen at any step leaves the phone as it was. */
export function useSignInFlow(): SignInFlow {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { showSnackbar } = useOverlays();
  const { sync, settings } = useStores();
  const { request, runRequest } = useRequest();
  const [step, setStep] = useState<SignInStep>({ name: 'email' });
  const [email, setEmail] = useState(settings.getState().userEmail ?? '');
  const [receivedCount, setReceivedCount] = useState<number>();

  function finishSignIn(): void {
    showSnackbar(t('sync.signIn.done'));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return {
    step,
    request,
    email,
    receivedCount,
    returnToStep: (earlierStep) => runRequest(() => setStep(earlierStep)),
    requestCode: (enteredEmail) =>
      runRequest(async () => {
        await sync.requestCode({ email: enteredEmail, language: i18n.language as Language });
        setEmail(enteredEmail);
        setStep({ name: 'code', sentAtMs: Date.now() });
      }),
    verifyCode: (code) =>
      runRequest(async (signal) => {
        const signIn = await sync.verifyCode({ email, code }, signal);
        if (signIn.conflict) {
          setStep({ name: 'journalChoice', signIn });
        } else {
          await signIn.mergeJournals();
          finishSignIn();
        }
      }),
    mergeJournals: (signIn) => runRequest(() => signIn.mergeJournals().then(finishSignIn)),
    downloadCloudJournal: (signIn) =>
      runRequest(async () => {
        const cloudJournal = await signIn
          .downloadCloudJournal(setReceivedCount)
          .finally(() => setReceivedCount(undefined));
        setStep({ name: 'replacement', signIn, cloudJournal });
      }),
    keepCloudJournal: (signIn, cloudJournal) =>
      runRequest(() => signIn.keepCloudJournal(cloudJournal).then(finishSignIn)),
  };
}
