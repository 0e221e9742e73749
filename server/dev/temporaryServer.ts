import { once } from 'node:events';
import { parseServerConfig } from '../src/config.js';
import { migrateDatabase } from '../src/database/migrator.js';
import { runCommand, waitForShutdownSignal } from '../src/lifecycle.js';
import { createLogger } from '../src/logger.js';
import type { MailTransport } from '../src/mail/transport.js';
import { startServer } from '../src/server.js';
import { defineTestDatabase } from '../tests/support/database.js';
import { TEST_ENVIRONMENT } from '../tests/support/environment.js';

// The app's tests and benchmarks fork this script. It reports its port and each email over IPC,
// and drops its database when the parent process disconnects or exits.

const ipcMailTransport: MailTransport = {
  sendMail({ to, text }) {
    process.send?.({ to, text });
    return Promise.resolve();
  },
};

await runCommand(async () => {
  const shutdownRequest = Promise.race([once(process, 'disconnect'), waitForShutdownSignal()]);
  // The IPC channel alone must not keep the process alive after a failed start.
  process.channel?.unref();
  const database = defineTestDatabase();
  const logger = createLogger().child({}, { level: 'error' });
  const config = parseServerConfig({
    ...TEST_ENVIRONMENT,
    PORT: process.env.TEST_SERVER_PORT ?? TEST_ENVIRONMENT.PORT,
    CORS_ORIGINS: process.env.CORS_ORIGINS,
    DATABASE_URL: database.url,
  });

  await database.create();
  try {
    await migrateDatabase(database.url, logger);
    const server = await startServer({ config, logger, mailTransport: ipcMailTransport });
    process.send?.({ port: server.port });
    await shutdownRequest;
    await server.close();
  } finally {
    await database.drop();
  }
});
