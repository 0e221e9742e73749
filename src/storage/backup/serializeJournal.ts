import type { Journal } from '@/domain/journal';
import { getMatchRecordType, type RecordType } from '@/domain/records';

import { BACKUP_FORMAT, BACKUP_VERSION } from './backupFormat';
import { mapInBatches, type ProgressListener } from './mapInBatches';

interface BackupEntry {
  type: RecordType;
  record: object;
}

function toEntries(type: RecordType, records: Iterable<object>): BackupEntry[] {
  return Array.from(records, (record) => ({ type, record }));
}

function listEntries(journal: Journal): BackupEntry[] {
  return [
    ...toEntries('Player', journal.players.values()),
    ...toEntries('Tournament', journal.tournaments.values()),
    ...toEntries('Category', journal.categories.values()),
    ...journal.matches.map((record) => ({ type: getMatchRecordType(record), record })),
    ...toEntries('Practice', journal.practices),
    ...toEntries('PlannedEvent', journal.plannedEvents),
    ...toEntries('Goal', journal.goals.values()),
  ];
}

/** Returns the JSON text of an export file, with one record on each line. */
export async function serializeJournal(
  journal: Journal,
  nowMs: number,
  onProgress?: ProgressListener,
): Promise<string> {
  const lines = await mapInBatches(
    listEntries(journal),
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
