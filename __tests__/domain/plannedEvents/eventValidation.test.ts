import type { EventInput } from '@/domain/plannedEvents/eventInput';

import { buildEventValues } from '../../support/plannedEvents';

test.each<[string, Partial<EventInput>]>([
  ['required', { type: 'tournament', title: ' ' }],
  ['nameTooLong', { title: 'x'.repeat(101) }],
  ['endDateBeforeStart', { type: 'tournament', title: 'Cup', endDate: '2027-01-20' }],
  ['durationInvalid', { durationMin: '1h' }],
  ['durationTooLong', { durationMin: '1441' }],
  ['weekdayRequired', { repeat: 'weekly', weekdays: [] }],
  ['endDateBeforeStart', { repeat: 'weekly', repeatEndDate: '2027-01-20' }],
  ['repeatTooLong', { repeat: 'weekly', repeatEndDate: '2028-01-22' }],
  ['repeatHasNoOccurrence', { repeat: 'weekly', weekdays: [1], repeatEndDate: '2027-01-24' }],
])('reports %s', (code, fields) => {
  expect(() => buildEventValues(fields)).toThrow(code);
});

test('accepts a repeat of exactly one year', () => {
  expect(buildEventValues({ repeat: 'weekly', repeatEndDate: '2028-01-21' }).repeatEndDate).toBe(
    '2028-01-21',
  );
});

test('gives a training with a blank title the default title', () => {
  expect(buildEventValues({ title: '  ' }).title).toBe('Training');
});

test('reads a duration in full-width digits', () => {
  expect(buildEventValues({ durationMin: '９０' }).durationMin).toBe(90);
});

test('keeps a reminder at the start apart from no reminder', () => {
  expect(buildEventValues({ reminderOffsetMin: 0 }).reminderOffsetMin).toBe(0);
  expect(buildEventValues({ reminderOffsetMin: null }).reminderOffsetMin).toBeUndefined();
});

test('ignores invalid training fields once the type is tournament', () => {
  const values = buildEventValues({
    type: 'tournament',
    title: 'Cup',
    durationMin: '1h',
    repeat: 'weekly',
    weekdays: [],
  });

  expect(values.durationMin).toBeUndefined();
});
