import type { LocalDate } from '../dates';
import type { Journal } from '../journal';
import type { Goal } from '../records';
import { GOAL_METRICS, type CountedRecords } from './goalMetrics';
import { getNextRange } from './goalPeriods';
import {
  computeGoalProgress,
  type GoalFields,
  type GoalProgress,
  type GoalStatus,
} from './goalProgress';

type GoalJournal = CountedRecords & Pick<Journal, 'goals'>;

export interface GoalEntry {
  id: string;
  goal: Goal;
  progress: GoalProgress;
}

/** A total order, so that every device lists the same sequence. */
function sortByEnd(entries: GoalEntry[], order: 'earliestFirst' | 'latestFirst'): GoalEntry[] {
  const direction = order === 'earliestFirst' ? 1 : -1;
  return entries.sort(({ goal: first }, { goal: second }) => {
    if (first.end !== second.end) {
      return first.end < second.end ? -direction : direction;
    }
    const metricOrder = GOAL_METRICS.indexOf(first.metric) - GOAL_METRICS.indexOf(second.metric);
    return metricOrder || (first.id < second.id ? -1 : 1);
  });
}

function listEntries(
  goals: Iterable<Goal>,
  records: CountedRecords,
  today: LocalDate,
): GoalEntry[] {
  const groups: Record<GoalStatus, GoalEntry[]> = { active: [], achieved: [], missed: [] };
  for (const goal of goals) {
    const progress = computeGoalProgress(goal, records, today);
    groups[progress.status].push({ id: goal.id, goal, progress });
  }
  return [
    ...sortByEnd(groups.active, 'earliestFirst'),
    ...sortByEnd(groups.achieved, 'latestFirst'),
    ...sortByEnd(groups.missed, 'latestFirst'),
  ];
}

/** Active, then achieved, then missed goals. */
export function listGoals(journal: GoalJournal, today: LocalDate): GoalEntry[] {
  return listEntries(journal.goals.values(), journal, today);
}

/** Active goals, then achieved goals whose period is not over. Ended goals cost no computation. */
export function listCurrentGoals(journal: GoalJournal, today: LocalDate): GoalEntry[] {
  const currentGoals = [...journal.goals.values()].filter(({ end }) => end >= today);
  return listEntries(currentGoals, journal, today);
}

/** The same metric and target for the next period. */
export function buildRepetition(goal: GoalFields, today: LocalDate): GoalFields {
  const { metric, target, period } = goal;
  return { metric, target, period, ...getNextRange(goal, today) };
}

/** A later goal with the same metric and period, and any target, that overlaps the next period. */
export function findRepetition(
  goals: ReadonlyMap<string, Goal>,
  goal: GoalFields,
  today: LocalDate,
): Goal | undefined {
  const nextRange = getNextRange(goal, today);
  return [...goals.values()].find(
    ({ metric, period, start, end }) =>
      metric === goal.metric &&
      period === goal.period &&
      start > goal.end &&
      start <= nextRange.end &&
      end >= nextRange.start,
  );
}
