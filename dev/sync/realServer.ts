import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { createStore } from 'zustand';

import type { Mailbox } from './mailbox';

const SERVER_DIRECTORY = path.join(__dirname, '../../server');

export interface RealServer {
  apiBaseUrl: string;
  mailbox: Mailbox;
  /** Also drops the database. */
  stopServer: () => Promise<void>;
}

/**
 * Starts the real server for tests and benchmarks, with a new database on the PostgreSQL server of
 * DATABASE_URL. It listens on TEST_SERVER_PORT, or on any free port.
 */
export async function startRealServer(corsOrigin = ''): Promise<RealServer> {
  const child = fork('dev/temporaryServer.ts', {
    cwd: SERVER_DIRECTORY,
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, CORS_ORIGINS: corsOrigin },
  });
  const exit = once(child, 'exit');
  const { port } = await new Promise<{ port: number }>((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', (exitCode) => reject(new Error(`The server exited with code ${exitCode}`)));
  });

  const mailbox: Mailbox = createStore(() => ({}));
  child.on('message', ({ to, text }: { to: string; text: string }) =>
    mailbox.setState({ email: to, code: /\d{6}/.exec(text)?.[0] }),
  );
  return {
    apiBaseUrl: `http://127.0.0.1:${port}`,
    mailbox,
    stopServer: async () => {
      child.disconnect();
      await exit;
    },
  };
}
