import { NewerSchemaError, openDatabase } from '@/storage/database';
import { loadJournal, writeEdits } from '@/storage/journalRepository';
import { MIGRATIONS } from '@/storage/migrations';

import { buildPlayer } from '../support/records';
import { openMemoryConnection } from '../support/sqlConnection';

const NEXT_MIGRATIONS = [...MIGRATIONS, 'CREATE TABLE venues (id TEXT)'];

test('an upgrade keeps the stored records', async () => {
  const connection = await openMemoryConnection();
  await writeEdits(await openDatabase(connection), [{ type: 'Player', record: buildPlayer() }], 0);

  const journal = await loadJournal(await openDatabase(connection, NEXT_MIGRATIONS));

  expect(journal.players.size).toBe(1);
});

test('an upgrade resets the sync cursor', async () => {
  const connection = await openMemoryConnection();
  await openDatabase(connection);
  await connection.execAsync("INSERT INTO sync_state VALUES ('cursor', '2027')");

  await openDatabase(connection, NEXT_MIGRATIONS);

  expect(await connection.getAllAsync('SELECT * FROM sync_state', [])).toEqual([]);
});

test('a failed upgrade is rolled back whole', async () => {
  const connection = await openMemoryConnection();
  await openDatabase(connection);

  await expect(openDatabase(connection, [...NEXT_MIGRATIONS, 'NOT SQL'])).rejects.toThrow(
    'syntax error',
  );

  expect(
    await connection.getAllAsync("SELECT name FROM sqlite_master WHERE name = 'venues'", []),
  ).toEqual([]);
});

test('refuses a database that a newer version wrote', async () => {
  const connection = await openMemoryConnection();
  await openDatabase(connection, NEXT_MIGRATIONS);

  await expect(openDatabase(connection)).rejects.toBeInstanceOf(NewerSchemaError);
});

test('a rollback does not discard a concurrent write', async () => {
  const database = await openDatabase(await openMemoryConnection());

  await Promise.allSettled([
    database.runTransaction((connection) => connection.execAsync('NOT SQL')),
    writeEdits(database, [{ type: 'Player', record: buildPlayer() }], 0),
  ]);

  expect((await loadJournal(database)).players.size).toBe(1);
});
