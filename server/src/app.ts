import { constants as zlibConstants } from 'node:zlib';
import compression from 'compression';
import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import { sql } from 'kysely';
import { createAuthRouter } from './auth/routes.js';
import type { Dependencies } from './dependencies.js';
import { ApiError } from './http/errors.js';
import { handleError } from './http/handleError.js';
import { createRequestLogger } from './logger.js';
import { createSyncRouter } from './sync/routes.js';

// The fastest levels already reduce a page to a fifth, and that fits in one output chunk.
const COMPRESSION_OPTIONS = {
  level: 1,
  chunkSize: 64 * 1024,
  brotli: { params: { [zlibConstants.BROTLI_PARAM_QUALITY]: 1 } },
};

export function createApp(dependencies: Dependencies): Express {
  const { config, database, logger } = dependencies;
  const app = express();
  app.set('trust proxy', config.TRUST_PROXY);
  app.set('etag', false);

  app.use(createRequestLogger(logger));
  app.use(helmet());
  app.use(cors({ origin: config.CORS_ORIGINS, exposedHeaders: ['Retry-After'] }));
  app.use(compression(COMPRESSION_OPTIONS));
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });

  app.get('/health', async (_request, response) => {
    await sql`select 1`.execute(database);
    response.json({ status: 'ok' });
  });
  app.use(createAuthRouter(dependencies));
  app.use(createSyncRouter(dependencies));

  app.use((request) => {
    throw new ApiError('not_found', `No route matches ${request.method} ${request.path}.`);
  });
  app.use(handleError);
  return app;
}
