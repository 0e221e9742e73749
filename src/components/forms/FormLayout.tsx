import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorMessage } from './ErrorMessage';
import { KeyboardLayout } from './KeyboardLayout';
import type { FormSubmission } from './useFormSubmission';
import { Button } from '../controls/Button';
import { ButtonRow } from '../controls/ButtonRow';
import { Footer } from '../layout/Footer';

interface FormLayoutProps extends PropsWithChildren {
  title: string;
  submission: FormSubmission;
  /** Shown above Cancel and Save. */
  footerSummary?: ReactNode;
  /** Replaces the whole footer while it is set. */
  inputPanel?: ReactNode;
}

export function FormLayout({
  title,
  submission,
  footerSummary,
  inputPanel,
  children,
}: FormLayoutProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const footer = inputPanel || (
    <Footer>
      {footerSummary}
      {submission.status === 'failed' && <ErrorMessage message={t('common.saveFailed')} />}
      <ButtonRow>
        <Button label={t('common.cancel')} variant="neutral" onPress={() => navigation.goBack()} />
        <Button
          label={t('common.save')}
          isBusy={submission.status === 'saving'}
          onPress={submission.submitForm}
        />
      </ButtonRow>
    </Footer>
  );

  return (
    <KeyboardLayout title={title} footer={footer} rejectionCount={submission.rejectionCount}>
      {children}
    </KeyboardLayout>
  );
}
