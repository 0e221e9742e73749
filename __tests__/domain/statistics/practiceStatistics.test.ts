import { addDays } from '@/domain/dates';
import type { PeriodUnit } from '@/domain/statistics/periods';
import {
  computePracticeStatistics,
  type PracticeStatistics,
} from '@/domain/statistics/practiceStatistics';

import { buildJournal, buildPractice, TODAY } from '../../support/records';

const SUNDAY = 0;
const MONDAY = 1;

/** Each of `dates` has one practice of 60 minutes. */
function computeStatistics(
  dates: string[],
  unit: PeriodUnit = 'month',
  firstWeekday = MONDAY,
): PracticeStatistics {
  const { practices } = buildJournal({ Practice: dates.map((date) => buildPractice({ date })) });
  const period = { unit, date: TODAY };
  return computePracticeStatistics(practices, { period, today: TODAY, firstWeekday });
}

test.each([
  ['Monday', MONDAY, [0, 60, 60, 0, undefined]],
  ['Sunday', SUNDAY, [0, 0, 120, 0, undefined, undefined]],
])('weeks can start on %s', (_name, firstWeekday, expectedMinutes) => {
  const { buckets } = computeStatistics(['2027-01-10', '2027-01-11'], 'month', firstWeekday);

  expect(buckets.map(({ minutesPerWeek }) => minutesPerWeek)).toEqual(expectedMinutes);
});

test('a week that starts in the month before counts only the days of the period', () => {
  expect(computeStatistics(['2026-12-31', '2027-01-01']).buckets[0]).toEqual({
    range: { start: '2027-01-01', end: '2027-01-03' },
    minutesPerWeek: 60,
  });
});

test('the weekly average leaves out the days after today', () => {
  const statistics = computeStatistics(['2026-06-01', '2027-01-05', '2027-01-12', '2027-01-19']);

  expect(statistics.averageMinutesPerWeek).toBe(60);
});

test('the weekly average leaves out the days before the first practice', () => {
  expect(computeStatistics(['2027-01-08']).averageMinutesPerWeek).toBe(30);
});

test('a first practice today is not scaled up to a whole week', () => {
  expect(computeStatistics([TODAY]).averageMinutesPerWeek).toBe(60);
});

test.each([
  [300, 'week'],
  [700, 'month'],
  [3650, 'year'],
])(
  '%d days of one hour a day give 7 hours a week in a bucket of a %s',
  (dayCount, expectedUnit) => {
    const dates = Array.from({ length: dayCount }, (_, index) => addDays(TODAY, -index));

    const { bucketUnit, buckets } = computeStatistics(dates, 'all');

    expect(bucketUnit).toBe(expectedUnit);
    expect(buckets[8]!.minutesPerWeek).toBeCloseTo(420);
  },
);
