import Joi from 'joi';

import type { LocalDate } from '../dates';
import { RECORD_TYPES, type RecordType } from '../records';
import { dateSchema, shortTextSchema } from './fieldSchemas';

/** What a user can recognize an entry by. */
export interface EntryIdentity {
  type?: RecordType;
  name?: string;
  date?: LocalDate;
}

function keepIfValid<Value>(schema: Joi.Schema, value: unknown): Value | undefined {
  return schema.validate(value).error ? undefined : (value as Value);
}

/** Reads the identifying fields that are still valid from an entry that failed validation. */
export function identifyEntry(value: unknown): EntryIdentity {
  const { type, record } = (value ?? {}) as { type?: unknown; record?: Record<string, unknown> };
  return {
    type: keepIfValid(Joi.valid(...RECORD_TYPES), type),
    name: keepIfValid(shortTextSchema, record?.name ?? record?.title ?? record?.theirTeam),
    date: keepIfValid(dateSchema, record?.date ?? record?.startDate ?? record?.start),
  };
}
