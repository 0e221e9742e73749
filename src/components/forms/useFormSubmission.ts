import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useOverlays } from '../overlays/OverlayContext';

interface FormSubmissionOptions {
  isDirty: boolean;
  /** The snackbar text after a save. */
  savedMessage: string;
  /** Resolves to false when nothing was written, because of invalid input or a declined dialog. */
  save: () => Promise<boolean>;
  onDiscard?: () => void;
}

export interface FormSubmission {
  status: 'editing' | 'saving' | 'failed' | 'saved';
  /** How many times `save` has resolved to false. */
  rejectionCount: number;
  /** Saves and closes the form. With `onSaved`, calls it instead of closing. */
  submitForm: (onSaved?: () => void) => Promise<void>;
}

/** Saves once for a double tap, keeps the input after a failed write, and guards unsaved input. */
export function useFormSubmission({
  isDirty,
  savedMessage,
  save,
  onDiscard,
}: FormSubmissionOptions): FormSubmission {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showDialog, showSnackbar } = useOverlays();
  const [status, setStatus] = useState<FormSubmission['status']>('editing');
  const [rejectionCount, setRejectionCount] = useState(0);
  // A ref, because the second tap can arrive before the state has rendered.
  const isSubmittedRef = useRef(false);

  usePreventRemove(isDirty && status !== 'saved', async ({ data }) => {
    const shouldDiscard = await showDialog({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      actions: [{ value: true, label: t('common.discard.confirm'), variant: 'destructive' }],
      dismissLabel: t('common.discard.keepEditing'),
    });
    if (shouldDiscard) {
      onDiscard?.();
      navigation.dispatch(data.action);
    }
  });

  useEffect(() => {
    if (status === 'saved') {
      navigation.goBack();
    }
  }, [navigation, status]);

  async function submitForm(onSaved = () => setStatus('saved')): Promise<void> {
    if (isSubmittedRef.current) {
      return;
    }
    isSubmittedRef.current = true;
    Keyboard.dismiss();
    setStatus('saving');
    try {
      if (await save()) {
        showSnackbar(savedMessage);
        onSaved();
        return;
      }
      setStatus('editing');
      setRejectionCount((count) => count + 1);
    } catch (error) {
      console.error('Failed to save a form', error);
      setStatus('failed');
    }
    isSubmittedRef.current = false;
  }

  return { status, rejectionCount, submitForm };
}
