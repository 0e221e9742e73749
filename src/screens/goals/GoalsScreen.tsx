import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/layout/EmptyState';
import { StackLayout } from '@/components/layout/StackLayout';
import { GroupedList } from '@/components/lists/GroupedList';
import { SwipeToDelete } from '@/components/lists/SwipeToDelete';
import { listGoals } from '@/domain/goals/goalList';
import type { StackScreenProps } from '@/navigation/routes';
import { useJournal, useToday } from '@/stores/hooks';

import { useCountedRecords } from './goalHooks';
import { GoalRow } from './GoalRow';
import { useGoalDeletion } from './useGoalDeletion';

export function GoalsScreen({ navigation }: StackScreenProps<'Goals'>): ReactNode {
  const { t } = useTranslation();
  const deleteGoal = useGoalDeletion();
  const records = useCountedRecords();
  const goals = useJournal('goals');
  const today = useToday();
  const entries = useMemo(() => listGoals({ ...records, goals }, today), [records, goals, today]);
  const openForm = (): void => navigation.navigate('GoalForm');

  return (
    <StackLayout
      title={t('goals.title')}
      action={{ label: t('common.add'), accessibilityLabel: t('goals.add'), onPress: openForm }}
    >
      <GroupedList
        items={entries}
        getHeading={({ progress }) => t(`goals.status.${progress.status}`)}
        renderRow={(entry) => (
          <SwipeToDelete onDelete={() => deleteGoal(entry.id)}>
            <GoalRow entry={entry} />
          </SwipeToDelete>
        )}
        emptyState={
          <EmptyState
            illustration="target"
            title={t('goals.empty.title')}
            message={t('goals.empty.message')}
          >
            <Button label={t('goals.invitation.title')} icon={Plus} onPress={openForm} />
          </EmptyState>
        }
      />
    </StackLayout>
  );
}
