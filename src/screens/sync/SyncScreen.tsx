import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption } from '@/components/display/Caption';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { StackLayout } from '@/components/layout/StackLayout';
import { useSetting } from '@/stores/hooks';

import { AccountCard } from './AccountCard';
import { SyncIntroduction } from './SyncIntroduction';
import { SyncStatusCard } from './SyncStatusCard';
import { SyncSwitchCard } from './SyncSwitchCard';

export function SyncScreen(): ReactNode {
  const { t } = useTranslation();
  const isSignedIn = useSetting('userSubject') !== undefined;
  return (
    <StackLayout title={t('sync.title')}>
      {isSignedIn ? (
        <ScrollContent>
          <SyncStatusCard />
          <SyncSwitchCard />
          <AccountCard />
          <Caption align="center">{t('sync.lastWriteWins')}</Caption>
        </ScrollContent>
      ) : (
        <SyncIntroduction />
      )}
    </StackLayout>
  );
}
