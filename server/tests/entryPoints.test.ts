import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { describe, expect, onTestFinished, vi } from 'vitest';
import { createApiClient } from './support/apiClient.js';
import { defineTestDatabase, type TestDatabase } from './support/database.js';
import { TEST_ENVIRONMENT } from './support/environment.js';
import { it, POLL_OPTIONS, waitForBlockedQueries } from './support/fixtures.js';
import { createChange } from './support/records.js';

const DEV_URL_PATTERN = /http:\/\/127\.0\.0\.1:\d+/;

function spawnEntryPoint(path: string, environment: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, ['--import', 'tsx', path], {
    cwd: new URL('..', import.meta.url),
    env: environment,
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (chunk: string) => (output += chunk));
  }
  const result = once(child, 'close').then(() => ({ exitCode: child.exitCode, output }));
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await result;
  });

  return {
    child,
    result,
    waitForOutput: (pattern: RegExp) =>
      vi.waitUntil(() => output.match(pattern)?.[0], POLL_OPTIONS),
  };
}

function defineTemporaryDatabase(): TestDatabase {
  const database = defineTestDatabase();
  onTestFinished(database.drop);
  return database;
}

describe('production entry point', () => {
  it('exits naming the missing variables', async () => {
    const { result } = spawnEntryPoint('src/main.ts', TEST_ENVIRONMENT);

    expect(await result).toEqual({
      exitCode: 1,
      output: 'Invalid configuration:\n  DATABASE_URL: is required\n  SMTP_URL: is required\n',
    });
  });

  it('exits when migrations are pending', async ({ smtpListener }) => {
    const database = defineTemporaryDatabase();
    await database.create();
    const environment = {
      ...TEST_ENVIRONMENT,
      DATABASE_URL: database.url,
      SMTP_URL: smtpListener.url,
    };

    const { exitCode, output } = await spawnEntryPoint('src/main.ts', environment).result;

    expect(exitCode).toBe(1);
    expect(output).toContain('Run "npm run migrate"');
  });

  it('finishes a request in progress after SIGTERM', async ({ database, smtpListener }) => {
    const { child, result, waitForOutput } = spawnEntryPoint('src/main.ts', {
      ...TEST_ENVIRONMENT,
      DATABASE_URL: database.url,
      SMTP_URL: smtpListener.url,
    });
    const port = await waitForOutput(/(?<="port":)\d+/);
    const device = await createApiClient(`http://127.0.0.1:${port}`, smtpListener).signIn();
    const lock = await database.lockTable('matches');
    const pushResponse = device.pushChanges([createChange('Match')]);
    await waitForBlockedQueries(database, 1);

    child.kill('SIGTERM');
    await waitForOutput(/server stopping/);
    await lock.release();

    expect((await pushResponse).accepted).toHaveLength(1);
    expect((await result).exitCode).toBe(0);
  });
});

describe('migration entry point', () => {
  it('needs only DATABASE_URL', async () => {
    const database = defineTemporaryDatabase();
    await database.create();

    const { result } = spawnEntryPoint('src/migrate.ts', { DATABASE_URL: database.url });

    expect((await result).exitCode).toBe(0);
    expect(await database.runQuery('select * from team_matches')).toEqual([]);
  });
});

describe('development entry point', () => {
  it('creates its database and prints a valid code', async ({ smtpListener }) => {
    const { waitForOutput } = spawnEntryPoint('dev/main.ts', {
      DATABASE_URL: defineTemporaryDatabase().url,
      PORT: '0',
    });
    const client = createApiClient(await waitForOutput(DEV_URL_PATTERN), smtpListener);

    await client.requestCode('mika@example.test').expect(204);

    await client.verifyCode('mika@example.test', await waitForOutput(/^\d{6}$/m)).expect(200);
  });

  it('mails the code when SMTP_URL is set', async ({ database, smtpListener }) => {
    const { waitForOutput } = spawnEntryPoint('dev/main.ts', {
      DATABASE_URL: database.url,
      PORT: '0',
      SMTP_URL: smtpListener.url,
    });
    const client = createApiClient(await waitForOutput(DEV_URL_PATTERN), smtpListener);

    expect(await client.receiveCode('mika@example.test')).toHaveLength(6);
  });

  it('allows both origins of the preview', async ({ database, smtpListener }) => {
    const { waitForOutput } = spawnEntryPoint('dev/main.ts', {
      DATABASE_URL: database.url,
      PORT: '0',
    });
    const { http } = createApiClient(await waitForOutput(DEV_URL_PATTERN), smtpListener);

    for (const origin of ['http://localhost:8082', 'http://127.0.0.1:8082']) {
      await http
        .options('/sync/push')
        .set('Origin', origin)
        .expect('Access-Control-Allow-Origin', origin);
    }
  });

  it('names an unreachable database without its password', async () => {
    const resettingServer = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
    onTestFinished(() => void resettingServer.close());
    await once(resettingServer, 'listening');
    const address = `127.0.0.1:${(resettingServer.address() as AddressInfo).port}`;

    const { result } = spawnEntryPoint('dev/main.ts', {
      DATABASE_URL: `postgres://user:private-password@${address}/rallybook`,
    });

    const { exitCode, output } = await result;
    expect(exitCode).toBe(1);
    expect(output).toContain(
      `Cannot connect to PostgreSQL at postgres://user@${address}/rallybook`,
    );
    expect(output).not.toContain('private-password');
  });
});
