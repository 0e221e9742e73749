import type { LocalDate } from '../dates';
import type { PlannedEvent, Practice } from '../records';
import { toPracticeTimes, type PracticeTimes } from './practiceTimes';

export interface PracticeItemInput {
  categoryKey: string;
  minutesText: string;
}

export interface PracticeInput {
  date: LocalDate;
  times: PracticeTimes;
  location: string;
  items: PracticeItemInput[];
  notes: string;
}

export function toPracticeInput(practice: Partial<Practice> & { date: LocalDate }): PracticeInput {
  const { date, location = '', items = [], notes = '' } = practice;
  return {
    date,
    times: toPracticeTimes(practice),
    location,
    items: items.map(({ categoryKey, minutes }) => ({
      categoryKey,
      minutesText: minutes ? String(minutes) : '',
    })),
    notes,
  };
}

export function createInputFromPlan(plan: PlannedEvent): PracticeInput {
  const { date, time, durationMin, location, notes } = plan;
  return toPracticeInput({ date, startTime: time, durationMin, location, notes });
}

/** Takes everything from `practice` but the date and the notes, which belong to one session. */
export function repeatPractice(input: PracticeInput, practice: Practice): PracticeInput {
  // Without a stored end, a new start moves the end and keeps the duration.
  return {
    ...toPracticeInput({ ...practice, endTime: undefined }),
    date: input.date,
    notes: input.notes,
  };
}

export function addItem(items: PracticeItemInput[], categoryKey: string): PracticeItemInput[] {
  return items.some((item) => item.categoryKey === categoryKey)
    ? items
    : [...items, { categoryKey, minutesText: '' }];
}

export function removeItem(items: PracticeItemInput[], categoryKey: string): PracticeItemInput[] {
  return items.filter((item) => item.categoryKey !== categoryKey);
}
