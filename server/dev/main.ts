import { parseServerConfig } from '../src/config.js';
import { migrateDatabase } from '../src/database/migrator.js';
import { runCommand, waitForShutdownSignal } from '../src/lifecycle.js';
import { createLogger } from '../src/logger.js';
import { createSmtpTransport } from '../src/mail/transport.js';
import { startServer } from '../src/server.js';
import { consoleMailTransport } from './consoleMailTransport.js';
import { createDatabaseIfMissing, DEFAULT_DATABASE_URL } from './databaseAdmin.js';

const DEFAULT_ENVIRONMENT = {
  DATABASE_URL: DEFAULT_DATABASE_URL,
  MAIL_FROM: 'Rallybook <sign-in@rallybook.test>',
  AUTH_SECRET: 'development-only-secret-not-for-production',
  LISTEN_HOST: '127.0.0.1',
  PORT: '3000',
  CORS_ORIGINS: 'http://localhost:8082,http://127.0.0.1:8082',
};

await runCommand(async () => {
  const config = parseServerConfig({ ...DEFAULT_ENVIRONMENT, ...process.env });
  const smtpUrl = process.env.SMTP_URL;
  const mailTransport = smtpUrl ? createSmtpTransport(smtpUrl) : consoleMailTransport;
  // Request logs would make the printed codes hard to find.
  const logger = createLogger().child({}, { level: 'warn' });

  await createDatabaseIfMissing(config.DATABASE_URL);
  await migrateDatabase(config.DATABASE_URL, logger);
  const server = await startServer({ config, logger, mailTransport });
  const codeDestination = smtpUrl ? 'sent to SMTP_URL' : 'printed here';
  console.log(
    `Sync server: http://${config.LISTEN_HOST}:${server.port} (sign-in codes are ${codeDestination})`,
  );

  await waitForShutdownSignal();
  await server.close();
});
