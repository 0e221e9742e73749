import { toLocalDate } from '@/domain/dates';
import { openSqlConnection } from '@/native/sqlConnection';
import { openDatabase } from '@/storage/database';
import { eraseJournal } from '@/storage/journalOwnership';
import { upsertChanges } from '@/storage/recordTables';

import { generateSampleJournal } from '../sampleJournal';

const PARAMETER_NAME = 'sample';

/** Restarts the preview as a fresh install that holds `recordCount` sample records. */
export function requestSampleJournal(recordCount: number): void {
  const url = new URL(location.href);
  url.searchParams.set(PARAMETER_NAME, String(recordCount));
  location.replace(url);
}

/** Carries out `?sample=<recordCount>` once, before the app starts. */
export async function loadRequestedSampleJournal(): Promise<void> {
  const url = new URL(location.href);
  const recordCountText = url.searchParams.get(PARAMETER_NAME);
  if (recordCountText === null) {
    return;
  }
  const changes = generateSampleJournal({
    recordCount: Number(recordCountText),
    today: toLocalDate(Date.now()),
  });
  const database = await openDatabase(await openSqlConnection());
  await eraseJournal(database);
  await database.runTransaction((connection) =>
    upsertChanges(connection, changes, { pending: true }),
  );
  localStorage.clear();
  url.searchParams.delete(PARAMETER_NAME);
  history.replaceState(null, '', url);
}
