/** @jest-environment ./__tests__/support/timeZoneEnvironment.js */
import { toCalendarEvent } from '@/domain/calendar/calendarEvents';
import { buildMonthMarkers } from '@/domain/calendar/monthMarkers';
import { EMPTY_JOURNAL } from '@/domain/journal';
import { getReminderTimestamp } from '@/domain/plannedEvents/reminders';
import { listOccurrenceDates } from '@/domain/plannedEvents/series';
import type { PlannedEvent } from '@/domain/records';

import { buildPlannedEvent } from '../../support/records';

declare function setTimeZone(timeZone: string): void;

const SUNDAY = 0;
const MONDAY = 1;
const TUESDAY = 2;

function getReminderInstant(fields: Partial<PlannedEvent>): string {
  const event = toCalendarEvent(buildPlannedEvent(fields), new Map());
  return new Date(getReminderTimestamp(event)!).toISOString();
}

describe.each(['America/Los_Angeles', 'Europe/Berlin', 'Asia/Tokyo'])('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test.each([
    ['2027-03-01', MONDAY, '2027-03-01', '2027-04-11'],
    ['2027-03-01', SUNDAY, '2027-02-28', '2027-04-10'],
    ['2027-11-01', SUNDAY, '2027-10-31', '2027-12-11'],
    ['2027-10-01', MONDAY, '2027-09-27', '2027-11-07'],
    ['2028-02-01', MONDAY, '2028-01-31', '2028-03-12'],
    ['2028-02-01', SUNDAY, '2028-01-30', '2028-03-11'],
    ['2027-01-01', MONDAY, '2026-12-28', '2027-02-07'],
    ['2027-12-01', SUNDAY, '2027-11-28', '2028-01-08'],
  ])('the grid of %s from weekday %i has 42 days, %s to %s', (month, firstWeekday, start, end) => {
    const dates = [...buildMonthMarkers(EMPTY_JOURNAL, month, firstWeekday, 'all').keys()];

    expect([dates.length, dates[0], dates.at(-1)]).toEqual([42, start, end]);
  });

  test('a weekly repeat includes 29 February', () => {
    expect(
      listOccurrenceDates({ date: '2028-02-22', repeatEndDate: '2028-03-07', weekdays: [TUESDAY] }),
    ).toEqual(['2028-02-22', '2028-02-29', '2028-03-07']);
  });

  test('a weekly repeat continues into the next year', () => {
    expect(
      listOccurrenceDates({ date: '2027-12-27', repeatEndDate: '2028-01-04', weekdays: [TUESDAY] }),
    ).toEqual(['2027-12-28', '2028-01-04']);
  });
});

test.each([
  ['America/Los_Angeles', '2027-03-07', '2027-03-14', '2027-03-08T02', '2027-03-15T01'],
  ['America/Los_Angeles', '2027-10-31', '2027-11-07', '2027-11-01T01', '2027-11-08T02'],
  ['Europe/Berlin', '2027-03-21', '2027-03-28', '2027-03-21T17', '2027-03-28T16'],
  ['Europe/Berlin', '2027-10-24', '2027-10-31', '2027-10-24T16', '2027-10-31T17'],
  ['Asia/Tokyo', '2027-03-21', '2027-03-28', '2027-03-21T09', '2027-03-28T09'],
])(
  'in %s a weekly 19:00 training reminds at 18:00 local time on %s and %s',
  (timeZone, date, repeatEndDate, ...expectedUtcHours) => {
    setTimeZone(timeZone);

    const instants = listOccurrenceDates({ date, repeatEndDate, weekdays: [SUNDAY] }).map(
      (occurrenceDate) =>
        getReminderInstant({ date: occurrenceDate, time: '19:00', reminderOffsetMin: 60 }),
    );

    expect(instants).toEqual(expectedUtcHours.map((hour) => `${hour}:00:00.000Z`));
  },
);

test('a reminder one day before keeps the time of day when the clocks change overnight', () => {
  setTimeZone('Europe/Berlin');

  expect(getReminderInstant({ date: '2027-03-28', time: '19:00', reminderOffsetMin: 1440 })).toBe(
    '2027-03-27T18:00:00.000Z',
  );
});

test('an event without a time reminds relative to 09:00', () => {
  setTimeZone('Asia/Tokyo');

  expect(getReminderInstant({ date: '2028-01-01', reminderOffsetMin: 30 })).toBe(
    '2027-12-31T23:30:00.000Z',
  );
});
