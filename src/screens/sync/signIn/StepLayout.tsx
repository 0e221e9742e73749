import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/display/Text';
import { ErrorMessage } from '@/components/forms/ErrorMessage';
import { KeyboardLayout } from '@/components/forms/KeyboardLayout';
import { Card } from '@/components/layout/Card';
import { CardHeading } from '@/components/layout/CardHeading';
import { Footer } from '@/components/layout/Footer';
import type { Failure } from '@/sync/failures';
import type { Tone } from '@/theme';

import { useFailureText } from '../useFailureText';

interface StepLayoutProps extends PropsWithChildren {
  icon: LucideIcon;
  tone?: Tone;
  heading: string;
  message: string;
  /** Shown above `actions`. */
  failure: Failure | undefined;
  actions: ReactNode;
}

export function StepLayout({
  icon,
  tone,
  heading,
  message,
  failure,
  actions,
  children,
}: StepLayoutProps): ReactNode {
  const { t } = useTranslation();
  const getFailureText = useFailureText();
  const footer = (
    <Footer>
      {failure && <ErrorMessage message={getFailureText(failure)} />}
      {actions}
    </Footer>
  );
  return (
    <KeyboardLayout title={t('sync.signIn.title')} footer={footer}>
      <Card hasTape>
        <CardHeading icon={icon} tone={tone} title={heading} />
        <Text color="onSurfaceVariant">{message}</Text>
      </Card>
      {children}
    </KeyboardLayout>
  );
}
