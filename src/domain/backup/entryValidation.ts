import Joi from 'joi';

import { RECORD_TYPES, type JournalEntry } from '../records';
import { RECORD_SCHEMAS } from './recordSchemas';
import { findMatchScoringError, findTeamScoringError, type ScoringError } from './scoringErrors';
import { exceedsByteLength, exceedsDepth } from './sizes';
import { recomputeMatch, recomputeTeamMatch } from '../scoring/computedFields';

// The sync server's limits. Only unknown fields can exceed them.
export const MAX_RECORD_KILOBYTES = 64;
export const MAX_RECORD_DEPTH = 10;

/** `field` is a path within the record, such as `games[1].my`. */
export type EntryError =
  | { code: 'missingField' | 'invalidField'; field: string }
  | { code: 'textTooLong' | 'aboveLimit'; field: string; limit: number }
  | { code: 'recordTooLarge' }
  | ScoringError;

type ValidationResult = { entry: JournalEntry } | { error: EntryError };

/** Unknown fields are valid: a newer version of the app may have added them. */
export const VALIDATION_OPTIONS: Joi.ValidationOptions = {
  presence: 'required',
  allowUnknown: true,
  convert: false,
};

const entrySchema = Joi.object({ type: Joi.valid(...RECORD_TYPES), record: Joi.object() }).label(
  'record',
);

function findFieldError(schema: Joi.Schema, value: unknown): EntryError | undefined {
  const detail = schema.validate(value, VALIDATION_OPTIONS).error?.details[0];
  if (!detail) {
    return undefined;
  }
  const { label: field = '', limit } = detail.context ?? {};
  switch (detail.type) {
    case 'any.required':
      return { code: 'missingField', field };
    case 'string.max':
      return { code: 'textTooLong', field, limit };
    case 'array.max':
    case 'number.max':
      return { code: 'aboveLimit', field, limit };
    default:
      return { code: 'invalidField', field };
  }
}

function findRecordError({ type, record }: JournalEntry): EntryError | undefined {
  // The depth comes first, because JSON.stringify overflows the stack on deep nesting.
  const isTooLarge =
    exceedsDepth(record, MAX_RECORD_DEPTH) ||
    exceedsByteLength(JSON.stringify(record), MAX_RECORD_KILOBYTES * 1024);
  return isTooLarge ? { code: 'recordTooLarge' } : findFieldError(RECORD_SCHEMAS[type], record);
}

function validateScores(entry: JournalEntry): ValidationResult {
  if (entry.type === 'Match') {
    const error = findMatchScoringError(entry.record);
    return error ? { error } : { entry: { type: 'Match', record: recomputeMatch(entry.record) } };
  }
  if (entry.type === 'TeamMatch') {
    const record = recomputeTeamMatch(entry.record);
    const error = findTeamScoringError(record);
    return error ? { error } : { entry: { type: 'TeamMatch', record } };
  }
  return { entry };
}

/** Validates one element of an export file's `records`, and recomputes its results. */
export function validateEntry(value: unknown): ValidationResult {
  const entry = value as JournalEntry;
  const error = findFieldError(entrySchema, value) ?? findRecordError(entry);
  return error ? { error } : validateScores(entry);
}
