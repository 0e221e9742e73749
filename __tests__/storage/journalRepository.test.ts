import type { SqlConnection } from '@/services/types';
import { openDatabase, type Database } from '@/storage/database';
import { loadJournal, writeEdits } from '@/storage/journalRepository';

import { buildMatch, buildPlayer } from '../support/records';
import { openMemoryConnection } from '../support/sqlConnection';

const NOW_MS = Date.parse('2027-01-21T12:00:00.000Z');

let connection: SqlConnection;
let database: Database;

beforeEach(async () => {
  connection = await openMemoryConnection();
  database = await openDatabase(connection);
});

test('stores quotes, SQL, emoji and NUL as text', async () => {
  const record = buildPlayer({
    name: `O'Neill"); DROP TABLE players; --`,
    notes: '卓球🏓\0\ud800',
  });

  await writeEdits(database, [{ type: 'Player', record }], NOW_MS);

  expect((await loadJournal(database)).players.get(record.id)).toEqual({
    ...record,
    updatedAt: '2027-01-21T12:00:00.000Z',
  });
});

test('a deletion leaves a pending tombstone without the content', async () => {
  await writeEdits(database, [{ type: 'Match', record: buildMatch({ id: 'match' }) }], 0);

  await writeEdits(database, [{ type: 'Match', deletedId: 'match' }], NOW_MS);

  expect(await connection.getAllAsync('SELECT pending, record FROM matches', [])).toEqual([
    { pending: 1, record: '{"id":"match","updatedAt":"2027-01-21T12:00:00.000Z","deleted":true}' },
  ]);
});

test('an edit is later than the stored version even when the clock went back', async () => {
  const edit = { type: 'Player', record: buildPlayer() } as const;
  await writeEdits(database, [edit], NOW_MS);

  const [change] = await writeEdits(database, [edit], NOW_MS - 60_000);

  expect(change?.record.updatedAt).toBe('2027-01-21T12:00:00.001Z');
});

test('writes none of the edits when one fails', async () => {
  await connection.execAsync(
    "CREATE TRIGGER fail BEFORE INSERT ON matches BEGIN SELECT RAISE(ABORT, 'disk full'); END",
  );
  const edits = [
    { type: 'Player', record: buildPlayer() },
    { type: 'Match', record: buildMatch() },
  ] as const;

  await expect(writeEdits(database, edits, NOW_MS)).rejects.toThrow('disk full');

  expect((await loadJournal(database)).players.size).toBe(0);
});

test('loading computes a missing result without changing updatedAt', async () => {
  await writeEdits(database, [{ type: 'Match', record: buildMatch() }], NOW_MS);
  await connection.execAsync(
    "UPDATE matches SET record = json_remove(record, '$.result', '$.gamesWon')",
  );

  expect((await loadJournal(database)).matches).toMatchObject([
    { result: 'win', gamesWon: 3, updatedAt: '2027-01-21T12:00:00.000Z' },
  ]);
});
