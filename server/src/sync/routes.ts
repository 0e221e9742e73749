import { json, Router, type NextFunction, type Request, type Response } from 'express';
import { authenticateRequest } from '../auth/authenticateRequest.js';
import type { Dependencies } from '../dependencies.js';
import { parseInput } from '../http/parseInput.js';
import { MAX_PUSH_BODY_BYTES } from '../limits.js';
import { pullQuerySchema, pushEnvelopeSchema, type PushResponse } from '../schemas/sync.js';
import { readPage } from './readPage.js';
import { storeChanges } from './storeChanges.js';
import { validateChanges } from './validateChanges.js';

type SyncResponse<Body = unknown> = Response<Body, { accountId: string }>;

export function createSyncRouter(dependencies: Dependencies): Router {
  const { pool, rateLimits } = dependencies;
  const router = Router();
  const parseBody = json({ limit: MAX_PUSH_BODY_BYTES });

  async function authorizeSync(
    request: Request,
    response: SyncResponse,
    next: NextFunction,
  ): Promise<void> {
    const { accountId } = await authenticateRequest(dependencies, request);
    await rateLimits.syncRequestsPerAccount.consumeRequest(accountId);
    response.locals.accountId = accountId;
    next();
  }

  async function pushChanges(
    request: Request,
    response: SyncResponse<PushResponse>,
  ): Promise<void> {
    const { changes } = parseInput(pushEnvelopeSchema, request.body);
    const { validChanges, rejected } = validateChanges(changes);
    await storeChanges(pool, response.locals.accountId, validChanges);
    response.json({ accepted: validChanges.map((change) => change.id), rejected });
  }

  async function pullChanges(request: Request, response: SyncResponse<string>): Promise<void> {
    const { since } = parseInput(pullQuerySchema, request.query);
    const pageJson = await readPage(pool, response.locals.accountId, new Date(since ?? 0));
    response.type('json').send(pageJson);
  }

  router.post('/sync/push', authorizeSync, parseBody, pushChanges);
  router.get('/sync/pull', authorizeSync, pullChanges);
  return router;
}
