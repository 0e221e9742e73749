import { parseConfig } from './config.js';
import { runCommand, waitForShutdownSignal } from './lifecycle.js';
import { createLogger } from './logger.js';
import { createSmtpTransport } from './mail/transport.js';
import { startServer } from './server.js';

await runCommand(async () => {
  const config = parseConfig(process.env);
  const mailTransport = createSmtpTransport(config.SMTP_URL);
  const server = await startServer({ config, logger: createLogger(), mailTransport });
  await waitForShutdownSignal();
  await server.close();
});
