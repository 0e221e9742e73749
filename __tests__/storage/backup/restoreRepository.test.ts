import type { Change, Player, JournalEntry } from '@/domain/records';
import { previewRestore, restoreEntries } from '@/storage/backup/restoreRepository';
import { openDatabase, type Database } from '@/storage/database';
import { loadJournal } from '@/storage/journalRepository';
import { upsertChanges } from '@/storage/recordTables';

import { buildGoal, buildPlayer } from '../../support/records';
import { openMemoryConnection } from '../../support/sqlConnection';

const OPTIONS = { includesDeleted: false, nowMs: Date.parse('2027-01-21T12:00:00Z') };
const PLAYER = buildPlayer({ name: 'On the phone', updatedAt: '2027-01-10T12:00:00.000Z' });

function buildEntry(fields: Partial<Player> = {}): JournalEntry {
  return { type: 'Player', record: { ...PLAYER, ...fields } };
}

function buildTombstone(updatedAt: string): Change {
  return { type: 'Player', record: { id: PLAYER.id, updatedAt, deleted: true } };
}

async function createSyncedDatabase(...changes: Change[]): Promise<Database> {
  const database = await openDatabase(await openMemoryConnection());
  await database.runTransaction((connection) =>
    upsertChanges(connection, changes, { pending: false }),
  );
  return database;
}

async function loadPlayers(database: Database): Promise<Player[]> {
  return [...(await loadJournal(database)).players.values()];
}

test.each([
  ['2027-01-10T12:00:00.001Z', 'In the file'],
  ['2027-01-10T12:00:00.000Z', 'On the phone'],
  ['2027-01-09T12:00:00.000Z', 'On the phone'],
  ['2027-01-10T20:00:00+09:00', 'On the phone'],
])('keeps the newer version when the file has one from %s', async (updatedAt, expectedName) => {
  const database = await createSyncedDatabase(buildEntry());

  await restoreEntries(database, [buildEntry({ name: 'In the file', updatedAt })], OPTIONS);

  expect(await loadPlayers(database)).toMatchObject([{ name: expectedName }]);
});

test('keeps the newest of two versions in one file', async () => {
  const database = await createSyncedDatabase();
  const entries = [buildEntry({ name: 'Newest', updatedAt: '2027-01-11T00:00:00Z' }), buildEntry()];

  await restoreEntries(database, entries, OPTIONS);

  expect(await loadPlayers(database)).toMatchObject([{ name: 'Newest' }]);
});

test('keeps the records that the file lacks', async () => {
  const database = await createSyncedDatabase(buildEntry());

  await restoreEntries(database, [{ type: 'Goal', record: buildGoal() }], OPTIONS);

  expect(await loadPlayers(database)).toEqual([PLAYER]);
});

test('restoring twice writes nothing the second time', async () => {
  const database = await createSyncedDatabase();
  await restoreEntries(database, [buildEntry()], OPTIONS);

  expect(await restoreEntries(database, [buildEntry()], OPTIONS)).toEqual([]);
});

test('marks a restored record for the next sync', async () => {
  const database = await createSyncedDatabase();

  await restoreEntries(database, [buildEntry()], OPTIONS);

  const rows = await database.runExclusive((connection) =>
    connection.getAllAsync('SELECT pending FROM players', []),
  );
  expect(rows).toEqual([{ pending: 1 }]);
});

test('leaves a record deleted unless the user asks for it', async () => {
  const database = await createSyncedDatabase(buildTombstone('2027-01-15T00:00:00.000Z'));

  await restoreEntries(database, [buildEntry()], OPTIONS);

  expect(await loadPlayers(database)).toEqual([]);
});

test('dates a record that comes back after its tombstone, even one from a fast clock', async () => {
  const database = await createSyncedDatabase(buildTombstone('2030-01-01T00:00:00.000Z'));

  await restoreEntries(database, [buildEntry()], { ...OPTIONS, includesDeleted: true });

  expect(await loadPlayers(database)).toEqual([
    { ...PLAYER, updatedAt: '2030-01-01T00:00:00.001Z' },
  ]);
});

test('previews a record that was edited after its deletion as added', async () => {
  const database = await createSyncedDatabase(buildTombstone('2027-01-05T00:00:00.000Z'));

  expect(await previewRestore(database, [buildEntry()])).toMatchObject({
    added: [buildEntry()],
    deleted: [],
  });
});

test('a write that fails in a later batch rolls back the earlier ones', async () => {
  const database = await createSyncedDatabase();
  await database.runExclusive((connection) =>
    connection.execAsync(
      "CREATE TRIGGER fail BEFORE INSERT ON goals BEGIN SELECT RAISE(ABORT, 'disk is full'); END",
    ),
  );
  const entries: JournalEntry[] = [
    ...Array.from({ length: 1000 }, () => buildEntry(buildPlayer())),
    { type: 'Goal', record: buildGoal() },
  ];

  await expect(restoreEntries(database, entries, OPTIONS)).rejects.toThrow('disk is full');
  expect(await loadPlayers(database)).toEqual([]);
});
