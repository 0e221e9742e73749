import {
  addDays,
  addMonths,
  DAYS_PER_WEEK,
  getMonthRange,
  getWeekStart,
  type LocalDate,
} from '@/domain/dates';
import type { Edit, Goal } from '@/domain/records';

import type { Random } from './random';
import { CLUB_HALL, CLUB_START_TIME } from './weeks';

const SATURDAY = 6;
const PLANNED_WEEK_COUNT = 8;

/** A training today, a weekly one from tomorrow, and a tournament on a coming weekend. */
export function generatePlans(random: Random, today: LocalDate): Edit[] {
  const seriesId = random.createId();
  const startDate = addDays(getWeekStart(today, SATURDAY), 2 * DAYS_PER_WEEK);
  const tournament = {
    id: random.createId(),
    name: 'Northside Open',
    startDate,
    endDate: addDays(startDate, 1),
    location: 'City arena',
    level: 'Regional',
  };
  const weeklyTrainings = Array.from({ length: PLANNED_WEEK_COUNT }, (_, weekIndex): Edit => ({
    type: 'PlannedEvent',
    record: {
      id: random.createId(),
      type: 'training',
      title: 'Club training',
      date: addDays(today, 1 + weekIndex * DAYS_PER_WEEK),
      time: CLUB_START_TIME,
      durationMin: 90,
      location: CLUB_HALL,
      seriesId,
      reminderOffsetMin: 60,
    },
  }));
  return [
    ...weeklyTrainings,
    {
      type: 'PlannedEvent',
      record: {
        id: random.createId(),
        type: 'training',
        title: 'Serve practice',
        date: today,
        time: '07:30',
        durationMin: 45,
        location: 'Home',
        notes: 'One box of short backspin, one of long fast serves.',
      },
    },
    { type: 'Tournament', record: tournament },
    {
      type: 'PlannedEvent',
      record: {
        id: random.createId(),
        type: 'tournament',
        title: tournament.name,
        date: startDate,
        time: '09:00',
        tournamentId: tournament.id,
        reminderOffsetMin: 24 * 60,
      },
    },
  ];
}

export function generateGoals(random: Random, today: LocalDate): Edit[] {
  function createMonthGoal(metric: Goal['metric'], target: number, monthOffset: number): Edit {
    const range = getMonthRange(addMonths(today, monthOffset));
    return {
      type: 'Goal',
      record: {
        id: random.createId(),
        metric,
        target,
        period: 'month',
        ...range,
        status: 'active',
      },
    };
  }
  return [
    createMonthGoal('wins', 15, 0),
    createMonthGoal('practiceHours', 20, 0),
    createMonthGoal('practiceSessions', 8, -1),
    createMonthGoal('officialMatches', 10, -2),
  ];
}
