import type { LocalDate } from '../dates';
import type { Edit, Goal } from '../records';
import { computeAmount, type CountedRecords } from './goalMetrics';

export type GoalStatus = Goal['status'];

/** What the user chooses for a goal. */
export type GoalFields = Pick<Goal, 'metric' | 'target' | 'period' | 'start' | 'end'>;

export interface GoalProgress {
  amount: number;
  /** A whole number that is 100 only when the goal is achieved. */
  percent: number;
  /** Derived from the records. The stored `status` is never read. */
  status: GoalStatus;
}

export function computeGoalProgress(
  goal: GoalFields,
  records: CountedRecords,
  today: LocalDate,
): GoalProgress {
  const amount = computeAmount(records, goal.metric, goal);
  if (amount >= goal.target) {
    return { amount, percent: 100, status: 'achieved' };
  }
  return {
    amount,
    percent: Math.min(99, Math.round((100 * amount) / goal.target)),
    status: today > goal.end ? 'missed' : 'active',
  };
}

/** Rounds `amount` to one decimal, but never across `target`: 19.97 of 20 is 19.9. */
export function roundAmount(amount: number, target: number): number {
  const roundedAmount = Math.round(amount * 10) / 10;
  if (amount >= target) {
    return Math.max(roundedAmount, target);
  }
  return roundedAmount < target ? roundedAmount : Math.floor(amount * 10) / 10;
}

/** Stores the status as it is at the time of the edit. */
export function buildGoalEdit(
  goal: GoalFields & Pick<Goal, 'id'>,
  records: CountedRecords,
  today: LocalDate,
): Edit {
  const { status } = computeGoalProgress(goal, records, today);
  return { type: 'Goal', record: { ...goal, status } };
}
