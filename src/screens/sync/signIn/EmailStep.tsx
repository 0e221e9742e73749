import CloudSync from 'lucide-react-native/icons/cloud-sync';
import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { Caption } from '@/components/display/Caption';
import { TextField } from '@/components/forms/TextField';
import { parseEmail } from '@/domain/account/credentials';

import { StepLayout } from './StepLayout';
import type { RequestState } from './useRequest';

interface EmailStepProps {
  request: RequestState;
  initialEmail: string;
  onSubmit: (email: string) => void;
}

export function EmailStep({ request, initialEmail, onSubmit }: EmailStepProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState(initialEmail);
  const [submittedText, setSubmittedText] = useState<string>();
  const email = parseEmail(text);

  function submitEmail(): void {
    setSubmittedText(text);
    if (email) {
      onSubmit(email);
    }
  }

  return (
    <StepLayout
      icon={CloudSync}
      heading={t('sync.signIn.email.heading')}
      message={t('sync.signIn.email.message')}
      failure={request.failure}
      actions={
        <Button
          label={t('sync.signIn.email.submit')}
          isBusy={request.isBusy}
          onPress={submitEmail}
        />
      }
    >
      <TextField
        label={t('sync.signIn.email.label')}
        icon={Mail}
        value={text}
        error={!email && text === submittedText ? 'emailInvalid' : undefined}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        submitBehavior="submit"
        onChangeText={setText}
        onSubmitEditing={submitEmail}
      />
      <Caption>{t('sync.signIn.email.privacy')}</Caption>
    </StepLayout>
  );
}
