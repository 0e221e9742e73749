import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { ScrollContent } from './ScrollContent';
import { StackLayout } from './StackLayout';
import { Button } from '../controls/Button';

/** Replaces a detail screen whose record was deleted, for example on another phone. */
export function DeletedRecordScreen({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StackLayout title={title}>
      <ScrollContent>
        <EmptyState
          illustration="net"
          title={t('common.deletedRecord.title')}
          message={t('common.deletedRecord.message')}
        >
          <Button label={t('common.goBack')} onPress={() => navigation.goBack()} />
        </EmptyState>
      </ScrollContent>
    </StackLayout>
  );
}
