import type { TFunction } from 'i18next';

import {
  MAX_RECORD_DEPTH,
  MAX_RECORD_KILOBYTES,
  type EntryError,
} from '@/domain/backup/entryValidation';
import type { Formatters } from '@/i18n/FormattersContext';
import { joinDetails } from '@/i18n/textFormatters';
import { MAX_BACKUP_MEGABYTES, MAX_BACKUP_RECORD_COUNT } from '@/storage/backup/backupFormat';
import type { BackupFailure, EntryFailure } from '@/storage/backup/readBackup';

function describeEntryError(t: TFunction, error: EntryError): string {
  switch (error.code) {
    case 'invalidGame':
      return t(`matchForm.gameErrors.${error.gameErrorCode}`);
    case 'gameTotalsInvalid':
    case 'moreResultsThanScheduled':
      return t(`validation.${error.code}`);
    case 'recordTooLarge':
      return t('backup.entryErrors.recordTooLarge', { MAX_RECORD_KILOBYTES, MAX_RECORD_DEPTH });
    case 'missingField':
    case 'invalidField':
      return t(`backup.entryErrors.${error.code}`, { field: error.field });
    case 'textTooLong':
    case 'aboveLimit':
      return t(`backup.entryErrors.${error.code}`, { field: error.field, limit: error.limit });
  }
}

/** Returns a text such as "Entry 12 · Team match · Riverside TTC · 9 Jan 2027 · Match 3 · Game 2". */
function describeLocation(
  t: TFunction,
  { formatDate }: Formatters,
  { index, identity, error }: EntryFailure,
): string {
  return joinDetails(
    t('backup.entryNumber', { number: index + 1 }),
    identity.type && t(`backup.recordTypes.${identity.type}`),
    identity.name,
    identity.date && formatDate(identity.date, 'short', 'always'),
    'subMatchIndex' in error &&
      error.subMatchIndex !== undefined &&
      t('matchForm.team.subMatch', { number: error.subMatchIndex + 1 }),
    'gameIndex' in error && t('matchForm.games.game', { number: error.gameIndex + 1 }),
  );
}

export function describeFailure(
  t: TFunction,
  formatters: Formatters,
  failure: BackupFailure,
): { title: string; message: string } {
  const paragraphs =
    failure.code === 'invalidEntry'
      ? [describeLocation(t, formatters, failure), describeEntryError(t, failure.error)]
      : [
          t(`backup.failures.${failure.code}.message`, {
            MAX_BACKUP_MEGABYTES,
            MAX_BACKUP_RECORD_COUNT,
          }),
        ];
  return {
    title: t(`backup.failures.${failure.code}.title`),
    message: [...paragraphs, t('backup.restore.nothingChanged')].join('\n\n'),
  };
}
