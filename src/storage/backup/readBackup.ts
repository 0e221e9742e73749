import Joi from 'joi';

import { identifyEntry, type EntryIdentity } from '@/domain/backup/entryIdentity';
import {
  validateEntry,
  VALIDATION_OPTIONS,
  type EntryError,
} from '@/domain/backup/entryValidation';
import { timestampSchema } from '@/domain/backup/fieldSchemas';
import type { JournalEntry } from '@/domain/records';
import type { PickedFile } from '@/services/types';

import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  MAX_BACKUP_BYTES,
  MAX_BACKUP_RECORD_COUNT,
} from './backupFormat';
import { mapInBatches, type ProgressListener } from './batches';

export interface Backup {
  exportedAt: string;
  entries: JournalEntry[];
}

export interface EntryFailure {
  code: 'invalidEntry';
  /** Position in the file's `records`. */
  index: number;
  identity: EntryIdentity;
  error: EntryError;
}

export type BackupFailure =
  | {
      code:
        'unreadable' | 'tooLarge' | 'tooManyRecords' | 'empty' | 'foreign' | 'damaged' | 'newer';
    }
  | EntryFailure;

export class BackupError extends Error {
  readonly failure: BackupFailure;

  constructor(failure: BackupFailure, options?: ErrorOptions) {
    super(`file cannot be restored: ${failure.code}`, options);
    this.failure = failure;
  }
}

interface Envelope {
  version: number;
  exportedAt: string;
  records: unknown[];
}

const formatSchema = Joi.object({ format: Joi.valid(BACKUP_FORMAT) });
const newerVersionSchema = Joi.object({ version: Joi.number().greater(BACKUP_VERSION) });
const envelopeSchema = Joi.object<Envelope>({
  version: Joi.valid(BACKUP_VERSION),
  exportedAt: timestampSchema,
  records: Joi.array(),
});

function matchesSchema(schema: Joi.Schema, value: unknown): boolean {
  return !schema.validate(value, VALIDATION_OPTIONS).error;
}

async function readFileText(file: PickedFile): Promise<string> {
  if (file.sizeBytes > MAX_BACKUP_BYTES) {
    throw new BackupError({ code: 'tooLarge' });
  }
  const text = await file.readText().catch((cause: unknown) => {
    throw new BackupError({ code: 'unreadable' }, { cause });
  });
  // `sizeBytes` is 0 when an Android document provider does not report it.
  if (text.length > MAX_BACKUP_BYTES) {
    throw new BackupError({ code: 'tooLarge' });
  }
  return text;
}

function parseJson(text: string): unknown {
  // trim() also removes a byte order mark.
  const json = text.trim();
  if (json === '') {
    throw new BackupError({ code: 'empty' });
  }
  try {
    return JSON.parse(json);
  } catch (cause) {
    throw new BackupError({ code: json.startsWith('{') ? 'damaged' : 'foreign' }, { cause });
  }
}

function validateEnvelope(content: unknown): Envelope {
  if (!matchesSchema(formatSchema, content)) {
    throw new BackupError({ code: 'foreign' });
  }
  if (!matchesSchema(envelopeSchema, content)) {
    throw new BackupError({
      code: matchesSchema(newerVersionSchema, content) ? 'newer' : 'damaged',
    });
  }
  const envelope = content as Envelope;
  if (envelope.records.length === 0) {
    throw new BackupError({ code: 'empty' });
  }
  if (envelope.records.length > MAX_BACKUP_RECORD_COUNT) {
    throw new BackupError({ code: 'tooManyRecords' });
  }
  return envelope;
}

function toValidEntry(value: unknown, index: number): JournalEntry {
  const result = validateEntry(value);
  if ('error' in result) {
    const identity = identifyEntry(value);
    throw new BackupError({ code: 'invalidEntry', index, identity, error: result.error });
  }
  return result.entry;
}

/** Validates the whole of `file`. Rejects with a `BackupError` for the first fault that it finds. */
export async function readBackup(file: PickedFile, onProgress?: ProgressListener): Promise<Backup> {
  const { exportedAt, records } = validateEnvelope(parseJson(await readFileText(file)));
  return { exportedAt, entries: await mapInBatches(records, toValidEntry, onProgress) };
}
