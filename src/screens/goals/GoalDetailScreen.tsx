import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AddMatchButton, AddPracticeButton } from '@/components/controls/AddButtons';
import { DeletedRecordScreen } from '@/components/layout/DeletedRecordScreen';
import { DetailLayout } from '@/components/layout/DetailLayout';
import { isPracticeMetric, listRunningTotals } from '@/domain/goals/goalMetrics';
import { computeGoalProgress } from '@/domain/goals/goalProgress';
import type { Goal } from '@/domain/records';
import type { StackScreenProps } from '@/navigation/routes';
import { useJournal, useToday } from '@/stores/hooks';

import { GoalCelebration } from './GoalCelebration';
import { GoalChart } from './GoalChart';
import { useCountedRecords } from './goalHooks';
import { GoalProgressCard } from './GoalProgressCard';
import { GoalRepetition } from './GoalRepetition';
import { RemainingFigures } from './RemainingFigures';
import { useGoalDeletion } from './useGoalDeletion';

type GoalDetailProps = StackScreenProps<'GoalDetail'>;

export function GoalDetailScreen({ navigation, route }: GoalDetailProps): ReactNode {
  const { t } = useTranslation();
  const goal = useJournal('goals').get(route.params.goalId);
  return goal ? (
    <GoalDetail goal={goal} navigation={navigation} />
  ) : (
    <DeletedRecordScreen title={t('goals.detail.title')} />
  );
}

function GoalDetail({
  goal,
  navigation,
}: { goal: Goal } & Pick<GoalDetailProps, 'navigation'>): ReactNode {
  const { t } = useTranslation();
  const deleteGoal = useGoalDeletion();
  const records = useCountedRecords();
  const today = useToday();
  const progress = useMemo(() => computeGoalProgress(goal, records, today), [goal, records, today]);
  const totals = useMemo(() => listRunningTotals(records, goal.metric, goal), [goal, records]);
  const achievedDate = totals.find(({ amount }) => amount >= goal.target)?.date;
  const isActive = progress.status === 'active';
  const hasStarted = goal.start <= today;
  const AddButton = isPracticeMetric(goal.metric) ? AddPracticeButton : AddMatchButton;

  return (
    <DetailLayout
      title={t('goals.detail.title')}
      onEdit={() => navigation.navigate('GoalForm', { goalId: goal.id })}
      onDelete={() => deleteGoal(goal.id, navigation.goBack)}
      footerButton={isActive && hasStarted && <AddButton hasShortLabel />}
    >
      <GoalProgressCard goal={goal} progress={progress} />
      {achievedDate && <GoalCelebration achievedDate={achievedDate} endDate={goal.end} />}
      {isActive ? (
        <RemainingFigures goal={goal} progress={progress} />
      ) : (
        <GoalRepetition
          goal={goal}
          onOpenGoal={(goalId) => navigation.push('GoalDetail', { goalId })}
        />
      )}
      {hasStarted && <GoalChart goal={goal} progress={progress} totals={totals} />}
    </DetailLayout>
  );
}
