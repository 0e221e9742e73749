import Joi from 'joi';

import type { LocalDate, Weekday } from '../dates';
import { MAX_GOAL_TARGET } from '../limits';
import { parseDecimal } from '../numbers';
import { createEndDateSchema, defineMessages } from '../validation';
import { computeAmount, type CountedRecords, type GoalMetric } from './goalMetrics';
import {
  getCalendarRange,
  getPreviousRange,
  getRangeFromStart,
  type GoalDates,
  type GoalPeriod,
} from './goalPeriods';
import type { GoalFields } from './goalProgress';

/** Decides which records a goal counts. */
export type GoalScope = Omit<GoalFields, 'target'>;

export interface GoalInput extends GoalScope {
  target: string;
}

/** About what a club player who trains twice a week reaches. */
const BASE_TARGETS: Record<GoalMetric, Record<GoalPeriod, number>> = {
  matches: { week: 3, month: 10, year: 100, custom: 10 },
  wins: { week: 2, month: 5, year: 50, custom: 5 },
  officialMatches: { week: 1, month: 4, year: 40, custom: 4 },
  practiceSessions: { week: 2, month: 8, year: 100, custom: 8 },
  practiceHours: { week: 3, month: 12, year: 150, custom: 12 },
};

function parseTarget(text: string, helpers: Joi.CustomHelpers): number | Joi.ErrorReport {
  const { metric }: GoalScope = helpers.state.ancestors[0];
  const target = parseDecimal(text);
  if (!target) {
    return helpers.error('number.positive');
  }
  if (target > MAX_GOAL_TARGET) {
    return helpers.error('number.max');
  }
  return metric === 'practiceHours' || Number.isInteger(target)
    ? target
    : helpers.error('number.integer');
}

export const goalSchema = Joi.object<GoalFields>({
  metric: Joi.string(),
  period: Joi.string(),
  start: Joi.string(),
  end: createEndDateSchema('start'),
  target: Joi.any()
    .custom(parseTarget)
    .messages(
      defineMessages({
        'number.positive': 'targetInvalid',
        'number.max': 'targetTooLarge',
        'number.integer': 'targetNotInteger',
      }),
    ),
});

/** At least the amount of the previous period, and never already achieved. */
export function suggestTarget(scope: GoalScope, records: CountedRecords): number {
  const target = Math.max(
    BASE_TARGETS[scope.metric][scope.period],
    Math.ceil(computeAmount(records, scope.metric, getPreviousRange(scope))),
    Math.floor(computeAmount(records, scope.metric, scope)) + 1,
  );
  return Math.min(target, MAX_GOAL_TARGET);
}

/** A running goal moves to the current `period`, and any other to the `period` of its start. */
export function changeGoalPeriod(
  { period: currentPeriod, start, end }: GoalDates,
  period: GoalPeriod,
  today: LocalDate,
  firstWeekday: Weekday,
): GoalDates {
  if (period === 'custom' || period === currentPeriod) {
    return { period, start, end };
  }
  const isRunning = start <= today && today <= end;
  return { period, ...getCalendarRange(period, isRunning ? today : start, firstWeekday) };
}

export function changeGoalStart({ period, end }: GoalDates, start: LocalDate): GoalDates {
  return period === 'custom'
    ? { period, start, end }
    : { period, ...getRangeFromStart(period, start) };
}
