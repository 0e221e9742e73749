import { z } from 'zod';
import { MAX_DURATION_MIN, MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '../limits.js';

// zod's max() counts code points, and the app's text fields count UTF-16 code units.
function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .refine((text) => text.length <= maxLength, `must have at most ${maxLength} characters`)
    .meta({ maxLength });
}

export const idSchema = z.guid();
export const dateSchema = z.iso.date();
export const timeSchema = z.iso.time({ precision: -1 });
export const nameSchema = createTextSchema(MAX_NAME_LENGTH);
export const notesSchema = createTextSchema(MAX_NOTES_LENGTH);
export const countSchema = z.int().min(0);
export const durationSchema = countSchema.max(MAX_DURATION_MIN);

export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine((timestamp) => Date.parse(timestamp) >= 0, 'must not be before 1970');
