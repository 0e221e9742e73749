import { MINUTES_PER_DAY, toLocalTime, toMinuteOfDay, type LocalTime } from '../dates';
import { MAX_DURATION_MIN } from '../limits';
import { parseInteger } from '../numbers';
import type { Practice } from '../records';
import type { ValidationCode } from '../validation';

/** The form's three linked fields. An empty string is an unset field. */
export interface PracticeTimes {
  startTime: LocalTime;
  endTime: LocalTime;
  durationText: string;
  /** The field that follows from the other two, and so changes before one that the user set. */
  derivedField: 'startTime' | 'endTime' | 'durationText';
}

export type StoredTimes = Pick<Practice, 'startTime' | 'endTime' | 'durationMin'>;

/** Undefined unless `text` is a positive integer. */
export function parseMinutes(text: string): number | undefined {
  return parseInteger(text) || undefined;
}

/** Empty when an operand is missing or the result falls on another day. */
function shiftTime(time: LocalTime, durationText: string, direction: 1 | -1): LocalTime {
  const durationMin = parseMinutes(durationText);
  if (time === '' || durationMin === undefined) {
    return '';
  }
  const minuteOfDay = toMinuteOfDay(time) + direction * durationMin;
  return minuteOfDay >= 0 && minuteOfDay < MINUTES_PER_DAY ? toLocalTime(minuteOfDay) : '';
}

function deriveStartTime(times: PracticeTimes): PracticeTimes {
  const startTime = shiftTime(times.endTime, times.durationText, -1);
  return { ...times, startTime, derivedField: 'startTime' };
}

function deriveEndTime(times: PracticeTimes): PracticeTimes {
  const endTime = shiftTime(times.startTime, times.durationText, 1);
  return { ...times, endTime, derivedField: 'endTime' };
}

/** Clearing one of the two times keeps the duration. */
function deriveDuration(times: PracticeTimes): PracticeTimes {
  if (times.startTime === '' || times.endTime === '') {
    return times;
  }
  const durationMin = toMinuteOfDay(times.endTime) - toMinuteOfDay(times.startTime);
  const durationText = durationMin > 0 ? String(durationMin) : '';
  return { ...times, durationText, derivedField: 'durationText' };
}

function isSetByUser(times: PracticeTimes, field: 'startTime' | 'endTime'): boolean {
  return times[field] !== '' && times.derivedField !== field;
}

export function setStartTime(times: PracticeTimes, startTime: LocalTime): PracticeTimes {
  const changed = { ...times, startTime };
  return isSetByUser(times, 'endTime') ? deriveDuration(changed) : deriveEndTime(changed);
}

export function setEndTime(times: PracticeTimes, endTime: LocalTime): PracticeTimes {
  const changed = { ...times, endTime };
  return isSetByUser(times, 'startTime') ? deriveDuration(changed) : deriveStartTime(changed);
}

export function setDuration(times: PracticeTimes, durationText: string): PracticeTimes {
  const changed = { ...times, durationText };
  return isSetByUser(times, 'startTime') ? deriveEndTime(changed) : deriveStartTime(changed);
}

export function toPracticeTimes({
  startTime = '',
  endTime = '',
  durationMin,
}: Partial<StoredTimes>): PracticeTimes {
  const durationText = durationMin ? String(durationMin) : '';
  const times: PracticeTimes = { startTime, endTime, durationText, derivedField: 'startTime' };
  if (startTime === '') {
    return times;
  }
  return endTime === '' ? deriveEndTime(times) : { ...times, derivedField: 'durationText' };
}

/** `times` must be valid. */
export function toStoredTimes({ startTime, endTime, durationText }: PracticeTimes): StoredTimes {
  return {
    startTime: startTime || undefined,
    endTime: endTime || undefined,
    durationMin: parseMinutes(durationText)!,
  };
}

export function findTimeOrderError({
  startTime,
  endTime,
}: PracticeTimes): ValidationCode | undefined {
  return endTime !== '' && endTime <= startTime ? 'endTimeBeforeStart' : undefined;
}

export function findDurationError(durationText: string): ValidationCode | undefined {
  const durationMin = parseMinutes(durationText);
  if (durationMin === undefined) {
    return durationText.trim() === '' ? 'durationRequired' : 'durationInvalid';
  }
  return durationMin > MAX_DURATION_MIN ? 'durationTooLong' : undefined;
}
