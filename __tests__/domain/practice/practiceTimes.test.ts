import {
  findDurationError,
  findTimeOrderError,
  setDuration,
  setEndTime,
  setStartTime,
  toPracticeTimes,
  toStoredTimes,
  type PracticeTimes,
} from '@/domain/practice/practiceTimes';

const SETTERS = { start: setStartTime, end: setEndTime, duration: setDuration };

/** `entries` is written as `start=19:00 duration=90`, in the order of entry. */
function applyEntries(entries: string, initialTimes = toPracticeTimes({})): PracticeTimes {
  return entries.split(' ').reduce((times, entry) => {
    const [field, value] = entry.split('=') as [keyof typeof SETTERS, string];
    return SETTERS[field](times, value);
  }, initialTimes);
}

const EVENING_TIMES = { startTime: '19:00', endTime: '20:30', durationMin: 90 };

test.each([
  'start=19:00 end=20:30',
  'end=20:30 start=19:00',
  'start=19:00 duration=90',
  'duration=90 start=19:00',
  'end=20:30 duration=90',
  'duration=90 end=20:30',
])('"%s" derives the third field', (entries) => {
  expect(toStoredTimes(applyEntries(entries))).toEqual(EVENING_TIMES);
});

test.each([
  'start=18:00 end=20:30 start=19:00',
  'start=18:00 duration=90 start=19:00',
  'end=20:30 duration=9 duration=90',
  'duration=90 end=20:00 end=20:30',
  'start=19:00 end=18:00 end=20:30',
])('the correction in "%s" changes only the derived field', (entries) => {
  expect(toStoredTimes(applyEntries(entries))).toEqual(EVENING_TIMES);
});

test.each([
  'start=19:00 end=21:00 duration=90',
  'start=19:00 duration=60 end=20:30',
  'end=20:30 duration=60 start=19:00',
])('setting the derived field in "%s" keeps the start', (entries) => {
  expect(toStoredTimes(applyEntries(entries))).toEqual(EVENING_TIMES);
});

test('correcting the start of a stored practice keeps its end', () => {
  const storedTimes = toPracticeTimes({ startTime: '18:00', endTime: '20:30', durationMin: 150 });

  expect(toStoredTimes(applyEntries('start=19:00', storedTimes))).toEqual(EVENING_TIMES);
});

test.each([60, 120])('a duration of %i minutes from 23:00 omits the end', (durationMin) => {
  expect(toStoredTimes(applyEntries(`start=23:00 duration=${durationMin}`))).toEqual({
    startTime: '23:00',
    durationMin,
  });
});

test('clearing the start clears the end that was derived from it', () => {
  expect(toStoredTimes(applyEntries('start=19:00 duration=90 start='))).toEqual({
    durationMin: 90,
  });
});

test('clearing the end keeps the start and the duration', () => {
  expect(toStoredTimes(applyEntries('start=19:00 end=20:30 end='))).toEqual({
    startTime: '19:00',
    durationMin: 90,
  });
});

test.each([
  ['start=19:00 end=18:00', 'endTimeBeforeStart'],
  ['end=19:00 start=19:00', 'endTimeBeforeStart'],
  ['start=23:00 end=01:00 duration=120', undefined],
])('"%s" has the order error %s', (entries, expectedCode) => {
  expect(findTimeOrderError(applyEntries(entries))).toBe(expectedCode);
});

test.each([
  ['1440', undefined],
  [' ７５ ', undefined],
  [' ', 'durationRequired'],
  ['0', 'durationInvalid'],
  ['1,5', 'durationInvalid'],
  ['-30', 'durationInvalid'],
  ['1441', 'durationTooLong'],
])('the duration "%s" has the error %s', (durationText, expectedCode) => {
  expect(findDurationError(durationText)).toBe(expectedCode);
});
