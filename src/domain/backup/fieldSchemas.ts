import Joi from 'joi';

import { MAX_DURATION_MIN, MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '../limits';

const DATE_PATTERN = '\\d{4}-(0[1-9]|1[0-2])-\\d{2}';
const TIME_PATTERN = '([01]\\d|2[0-3]):[0-5]\\d';

/** `text` starts with `YYYY-MM-DD`. `Date` rolls a day such as 30 February into the next month. */
function checkCalendarDate(text: string, helpers: Joi.CustomHelpers): string | Joi.ErrorReport {
  const dayOfMonth = new Date(text.slice(0, 10)).getUTCDate();
  return dayOfMonth === Number(text.slice(8, 10)) ? text : helpers.error('any.invalid');
}

// Joi.string().guid() also accepts brackets, which the sync server rejects.
export const idSchema = Joi.string().pattern(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i);

export const dateSchema = Joi.string()
  .pattern(new RegExp(`^${DATE_PATTERN}$`))
  .custom(checkCalendarDate);

export const timeSchema = Joi.string().pattern(new RegExp(`^${TIME_PATTERN}$`));

export const timestampSchema = Joi.string()
  .pattern(
    new RegExp(`^${DATE_PATTERN}T${TIME_PATTERN}:[0-5]\\d(\\.\\d+)?(Z|[+-]${TIME_PATTERN})$`),
  )
  .custom(checkCalendarDate)
  .custom((text: string, helpers) => (Date.parse(text) >= 0 ? text : helpers.error('any.invalid')));

export const shortTextSchema = Joi.string().allow('').max(MAX_NAME_LENGTH);
export const longTextSchema = Joi.string().allow('').max(MAX_NOTES_LENGTH);
export const countSchema = Joi.number().integer().min(0);
export const durationSchema = countSchema.max(MAX_DURATION_MIN);
