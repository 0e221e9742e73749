import Joi from 'joi';

import { MINUTES_PER_HOUR } from '../dates';
import type { Practice, PracticeItem } from '../records';
import { notesSchema, optionalNameSchema, type ValidationCode } from '../validation';
import type { PracticeItemInput } from './practiceInput';
import {
  findDurationError,
  findTimeOrderError,
  parseMinutes,
  toStoredTimes,
  type PracticeTimes,
  type StoredTimes,
} from './practiceTimes';

/** A longer practice is probably a typing error, so saving it needs a confirmation. */
export const MAX_UNCONFIRMED_DURATION_MIN = 12 * MINUTES_PER_HOUR;

export interface PracticeValues extends Pick<Practice, 'date' | 'location' | 'items' | 'notes'> {
  times: StoredTimes;
}

export function findItemError({ minutesText }: PracticeItemInput): ValidationCode | undefined {
  const isValid = minutesText.trim() === '' || parseMinutes(minutesText) !== undefined;
  return isValid ? undefined : 'itemMinutesInvalid';
}

export function sumItemMinutes(items: readonly PracticeItemInput[]): number {
  return items.reduce((total, item) => total + (parseMinutes(item.minutesText) ?? 0), 0);
}

function reportError(helpers: Joi.CustomHelpers, code: ValidationCode): Joi.ErrorReport {
  return helpers.message({ custom: code });
}

function convertTimes(
  times: PracticeTimes,
  helpers: Joi.CustomHelpers,
): StoredTimes | Joi.ErrorReport {
  const code = findTimeOrderError(times) ?? findDurationError(times.durationText);
  return code ? reportError(helpers, code) : toStoredTimes(times);
}

function convertItems(
  items: PracticeItemInput[],
  helpers: Joi.CustomHelpers,
): PracticeItem[] | Joi.ErrorReport {
  if (items.some(findItemError)) {
    return reportError(helpers, 'itemMinutesInvalid');
  }
  // `times` precedes `items` in the schema, so it has a `durationMin` here if it is valid.
  const { durationMin = Infinity }: Partial<StoredTimes> = helpers.state.ancestors[0].times;
  if (sumItemMinutes(items) > durationMin) {
    return reportError(helpers, 'itemMinutesAboveDuration');
  }
  return items.map(({ categoryKey, minutesText }) => ({
    categoryKey,
    minutes: parseMinutes(minutesText),
  }));
}

export const practiceSchema = Joi.object<PracticeValues>({
  date: Joi.string(),
  times: Joi.any().custom(convertTimes),
  location: optionalNameSchema,
  items: Joi.any().custom(convertItems),
  notes: notesSchema,
});
