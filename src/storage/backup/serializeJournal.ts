import { listJournalEntries } from '@/domain/backup/journalEntries';
import type { Journal } from '@/domain/journal';

import { BACKUP_FORMAT, BACKUP_VERSION } from './backupFormat';
import { mapInBatches, type ProgressListener } from './batches';

/** Returns the JSON text of an export file, with one record on each line. */
export async function serializeJournal(
  journal: Journal,
  nowMs: number,
  onProgress?: ProgressListener,
): Promise<string> {
  const lines = await mapInBatches(
    listJournalEntries(journal),
    (entry) => JSON.stringify(entry),
    onProgress,
  );
  return `{
  "format": "${BACKUP_FORMAT}",
  "version": ${BACKUP_VERSION},
  "exportedAt": "${new Date(nowMs).toISOString()}",
  "records": [
    ${lines.join(',\n    ')}
  ]
}
`;
}
