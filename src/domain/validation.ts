import Joi from 'joi';

import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from './limits';

/** Why a form field is invalid. The screens show the translation `validation.<code>`. */
export type ValidationCode =
  | 'required'
  | 'nameTooLong'
  | 'notesTooLong'
  | 'endDateBeforeStart'
  // Matches
  | 'opponentRequired'
  | 'twoOpponentsRequired'
  | 'partnerRequired'
  | 'duplicatePlayer'
  | 'gameTotalsInvalid'
  | 'terminationResultRequired'
  | 'tooManySubMatches'
  | 'scheduledCountInvalid'
  | 'moreResultsThanScheduled'
  // Practice
  | 'endTimeBeforeStart'
  | 'durationRequired'
  | 'durationInvalid'
  | 'durationTooLong'
  | 'itemMinutesInvalid'
  | 'itemMinutesAboveDuration'
  | 'duplicateCategoryName'
  // Planned events
  | 'weekdayRequired'
  | 'repeatTooLong'
  | 'repeatHasNoOccurrence'
  // Goals
  | 'targetInvalid'
  | 'targetNotInteger'
  | 'targetTooLarge'
  // Account
  | 'emailInvalid'
  | 'codeInvalid';

/** Maps joi error types to validation codes, for `schema.messages`. */
export function defineMessages(codes: Record<string, ValidationCode>): Joi.LanguageMessages {
  return codes;
}

/** Blank text converts to `undefined`. */
const optionalTextSchema = Joi.string().trim().empty('');

export const optionalNameSchema = optionalTextSchema
  .max(MAX_NAME_LENGTH)
  .messages(defineMessages({ 'string.max': 'nameTooLong' }));

export const requiredNameSchema = optionalNameSchema
  .required()
  .messages(defineMessages({ 'any.required': 'required' }));

export const notesSchema = optionalTextSchema
  .max(MAX_NOTES_LENGTH)
  .messages(defineMessages({ 'string.max': 'notesTooLong' }));

/** `schema` must define a validation code for each error that it can report. */
export function findValidationCode(schema: Joi.Schema, value: unknown): ValidationCode | undefined {
  return schema.validate(value).error?.message as ValidationCode | undefined;
}

/** For a date that must not be before the date in the sibling field `startFieldName`. */
export function createEndDateSchema(startFieldName: string): Joi.StringSchema {
  return Joi.string()
    .custom((endDate: string, helpers) =>
      endDate < helpers.state.ancestors[0][startFieldName] ? helpers.error('date.min') : endDate,
    )
    .messages(defineMessages({ 'date.min': 'endDateBeforeStart' }));
}
