import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { UserNotes } from '@/components/display/StickyNote';
import { DeletedRecordScreen } from '@/components/layout/DeletedRecordScreen';
import { DetailLayout } from '@/components/layout/DetailLayout';
import { usePracticeDeletion } from '@/components/practice/usePracticeDeletion';
import { findById } from '@/domain/journal';
import type { StackScreenProps } from '@/navigation/routes';
import { useJournal } from '@/stores/hooks';

import { PracticeItemList } from './PracticeItemList';
import { PracticeSummaryCard } from './PracticeSummaryCard';

export function PracticeDetailScreen({
  navigation,
  route,
}: StackScreenProps<'PracticeDetail'>): ReactNode {
  const { t } = useTranslation();
  const deletePractice = usePracticeDeletion();
  const { practiceId } = route.params;
  const practice = findById(useJournal('practices'), practiceId);
  if (!practice) {
    return <DeletedRecordScreen title={t('practice.title')} />;
  }

  return (
    <DetailLayout
      title={t('practice.title')}
      onEdit={() => navigation.navigate('PracticeForm', { practiceId })}
      onDelete={() => deletePractice(practiceId, navigation.goBack)}
    >
      <PracticeSummaryCard practice={practice} />
      {practice.items.length > 0 && <PracticeItemList practice={practice} />}
      <UserNotes notes={practice.notes} />
    </DetailLayout>
  );
}
