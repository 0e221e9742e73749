import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FigureNotes } from '@/components/display/FigureNotes';
import { countDaysLeft } from '@/domain/goals/goalPace';
import { useToday } from '@/stores/hooks';

import type { GoalProgressProps } from './GoalSummary';
import { useGoalTexts } from './useGoalTexts';

export function RemainingFigures({ goal, progress }: GoalProgressProps): ReactNode {
  const { t } = useTranslation();
  const { describeAmount } = useGoalTexts();
  const dayCount = countDaysLeft(goal, useToday());
  return (
    <FigureNotes
      figures={[
        {
          label: t('goals.detail.remaining'),
          value: describeAmount(goal.metric, goal.target - progress.amount),
        },
        {
          label: t('goals.detail.timeLeft'),
          value: t('goals.detail.dayCount', { count: dayCount }),
        },
      ]}
    />
  );
}
