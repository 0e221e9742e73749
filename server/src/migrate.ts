import { parseDatabaseUrl } from './config.js';
import { migrateDatabase } from './database/migrator.js';
import { runCommand } from './lifecycle.js';
import { createLogger } from './logger.js';

await runCommand(() => migrateDatabase(parseDatabaseUrl(process.env), createLogger()));
