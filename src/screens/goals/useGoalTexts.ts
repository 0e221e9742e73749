import { useTranslation } from 'react-i18next';

import { getYear, MINUTES_PER_HOUR } from '@/domain/dates';
import type { GoalMetric } from '@/domain/goals/goalMetrics';
import { countDaysLeft } from '@/domain/goals/goalPace';
import {
  findCalendarPeriod,
  type CalendarPeriod,
  type GoalDates,
} from '@/domain/goals/goalPeriods';
import { roundAmount, type GoalFields, type GoalStatus } from '@/domain/goals/goalProgress';
import { useFormatters } from '@/i18n/FormattersContext';
import { capitalizeText, joinDetails } from '@/i18n/textFormatters';
import { useFirstWeekday, useToday } from '@/stores/hooks';

interface GoalTexts {
  /** "Wins this month" for the current calendar period, and otherwise "Wins". */
  describeTitle: (goal: GoalFields) => string;
  /** "January", "2027" or "4–10 Jan". */
  describePeriod: (goal: GoalDates) => string;
  /** The period unless the title names it, and the days left. */
  describeTiming: (goal: GoalDates, status: GoalStatus) => string;
  /** "3 / 5". */
  describeFraction: (amount: number, target: number) => string;
  /** "3 wins" or "1.5 h". */
  describeAmount: (metric: GoalMetric, amount: number) => string;
}

export function useGoalTexts(): GoalTexts {
  const { t } = useTranslation();
  const { formatDate, formatDateRange, formatDuration } = useFormatters();
  const today = useToday();
  const firstWeekday = useFirstWeekday();

  function findCurrentPeriod(goal: GoalDates): CalendarPeriod | undefined {
    const isRunning = goal.start <= today && today <= goal.end;
    return isRunning ? findCalendarPeriod(goal, firstWeekday) : undefined;
  }

  function describePeriod(goal: GoalDates): string {
    switch (findCalendarPeriod(goal, firstWeekday)) {
      case 'month':
        return formatDate(goal.start, 'month');
      case 'year':
        return t('format.year', { year: getYear(goal.start) });
      default:
        return formatDateRange(goal);
    }
  }

  function describeTimeLeft(goal: GoalDates, status: GoalStatus): string {
    if (status === 'achieved') {
      return t('goals.status.achieved');
    }
    return goal.start > today
      ? t('goals.notStarted')
      : t('goals.daysLeft', { count: countDaysLeft(goal, today) });
  }

  return {
    describePeriod,
    describeTitle: (goal) => {
      const metric = t(`goals.metrics.${goal.metric}`);
      const period = findCurrentPeriod(goal);
      return period ? t(`goals.currentTitle.${period}`, { metric }) : metric;
    },
    describeTiming: (goal, status) =>
      joinDetails(
        !findCurrentPeriod(goal) && capitalizeText(describePeriod(goal)),
        goal.end >= today && describeTimeLeft(goal, status),
      ),
    describeFraction: (amount, target) =>
      t('goals.fraction', { amount: roundAmount(amount, target), target }),
    describeAmount: (metric, amount) =>
      metric === 'practiceHours'
        ? formatDuration(Math.round(amount * MINUTES_PER_HOUR))
        : t(`goals.amount.${metric}`, { count: Math.ceil(amount) }),
  };
}
