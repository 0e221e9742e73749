import { z } from 'zod';
import { MAX_DURATION_MIN, MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '../limits.js';

export const idSchema = z.guid();
export const dateSchema = z.iso.date();
export const timeSchema = z.iso.time({ precision: -1 });
export const nameSchema = z.string().max(MAX_NAME_LENGTH);
export const notesSchema = z.string().max(MAX_NOTES_LENGTH);
export const countSchema = z.int().min(0);
export const durationSchema = countSchema.max(MAX_DURATION_MIN);

export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine((timestamp) => Date.parse(timestamp) >= 0, 'must not be before 1970');
