import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/layout/EmptyState';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { GroupedList } from '@/components/lists/GroupedList';
import { NoResults } from '@/components/lists/NoResults';
import { SwipeToDelete } from '@/components/lists/SwipeToDelete';
import { PracticeRow } from '@/components/practice/PracticeRow';
import { useCategoryNames } from '@/components/practice/useCategoryNames';
import { usePracticeDeletion } from '@/components/practice/usePracticeDeletion';
import { searchPractices } from '@/domain/practice/practiceSearch';
import { useFormatters } from '@/i18n/FormattersContext';
import { useJournal } from '@/stores/hooks';

import type { LogSegmentProps } from './logSegmentProps';

export function PracticeLog({ query, onClearQuery }: LogSegmentProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDayHeading } = useFormatters();
  const deletePractice = usePracticeDeletion();
  const getCategoryName = useCategoryNames();
  const practices = useJournal('practices');
  const categories = useJournal('categories');
  const shownPractices = useMemo(
    () => searchPractices({ practices, categories }, query, getCategoryName),
    [practices, categories, query, getCategoryName],
  );

  if (practices.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          illustration="notebook"
          title={t('practice.empty.title')}
          message={t('practice.empty.message')}
        >
          <Button
            label={t('practice.empty.action')}
            icon={Plus}
            onPress={() => navigation.navigate('PracticeForm')}
          />
        </EmptyState>
      </ScrollContent>
    );
  }

  return (
    <GroupedList
      items={shownPractices}
      getHeading={({ date }) => formatDayHeading(date)}
      renderRow={(practice) => (
        <SwipeToDelete onDelete={() => deletePractice(practice.id)}>
          <PracticeRow practice={practice} />
        </SwipeToDelete>
      )}
      emptyState={<NoResults onReset={onClearQuery} />}
    />
  );
}
