import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { TextButton } from '@/components/controls/TextButton';
import { parseCode } from '@/domain/account/credentials';

import { CodeField } from './CodeField';
import { ResendButton } from './ResendButton';
import { StepLayout } from './StepLayout';
import type { RequestState } from './useRequest';

interface CodeStepProps {
  request: RequestState;
  email: string;
  sentAtMs: number;
  onSubmit: (code: string) => void;
  onResend: () => void;
  onChangeEmail: () => void;
}

export function CodeStep({
  request,
  email,
  sentAtMs,
  onSubmit,
  onResend,
  onChangeEmail,
}: CodeStepProps): ReactNode {
  const { t } = useTranslation();
  const [code, setCode] = useState<string>();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isCodeRejected = request.failure?.reason === 'invalidCode';

  /** The sixth digit submits the code. */
  function handleTextChange(text: string): void {
    const enteredCode = parseCode(text);
    setCode(enteredCode);
    setIsSubmitted(enteredCode !== undefined);
    if (enteredCode && enteredCode !== code) {
      onSubmit(enteredCode);
    }
  }

  function submitCode(): void {
    setIsSubmitted(true);
    if (code) {
      onSubmit(code);
    }
  }

  function getErrorMessage(): string | undefined {
    if (!code) {
      return t('validation.codeInvalid');
    }
    return isCodeRejected ? t('sync.failure.invalidCode') : undefined;
  }

  return (
    <StepLayout
      icon={Mail}
      heading={t('sync.signIn.code.heading')}
      message={t('sync.signIn.code.message', { email })}
      failure={isCodeRejected ? undefined : request.failure}
      actions={
        <Button label={t('sync.signIn.title')} isBusy={request.isBusy} onPress={submitCode} />
      }
    >
      <CodeField
        errorMessage={isSubmitted ? getErrorMessage() : undefined}
        onChangeText={handleTextChange}
        onSubmit={submitCode}
      />
      <View>
        <ResendButton sentAtMs={sentAtMs} onPress={onResend} />
        <TextButton label={t('sync.signIn.code.changeEmail')} onPress={onChangeEmail} />
      </View>
    </StepLayout>
  );
}
