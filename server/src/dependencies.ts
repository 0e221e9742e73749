import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { AccessTokenKey } from './auth/accessTokens.js';
import type { ServerConfig } from './config.js';
import type { Database } from './database/tables.js';
import type { MailTransport } from './mail/transport.js';
import type { RateLimits } from './rateLimits.js';

export interface Dependencies {
  accessTokenKey: AccessTokenKey;
  config: ServerConfig;
  database: Database;
  logger: Logger;
  mailTransport: MailTransport;
  /** The connections of `database`. Sync uses them for prepared statements, which Kysely lacks. */
  pool: Pool;
  rateLimits: RateLimits;
}
