import { json, Router } from 'express';
import type { Dependencies } from '../dependencies.js';
import { ApiError, InvalidTokenError } from '../http/errors.js';
import { getClientNetwork } from '../http/getClientNetwork.js';
import { parseInput } from '../http/parseInput.js';
import { MAX_AUTH_BODY_BYTES } from '../limits.js';
import {
  refreshTokenRequestSchema,
  requestCodeRequestSchema,
  verifyRequestSchema,
  type TokenResponse,
} from '../schemas/auth.js';
import { signAccessToken } from './accessTokens.js';
import { deleteAccount, signIn } from './accounts.js';
import { authenticateRequest } from './authenticateRequest.js';
import { sendSignInCode } from './sendSignInCode.js';
import { revokeSession, rotateRefreshToken, type SessionGrant } from './sessions.js';

export function createAuthRouter(dependencies: Dependencies): Router {
  const { accessTokenKey, config, database, rateLimits } = dependencies;
  const router = Router();

  async function createTokenResponse({
    session,
    refreshToken,
  }: SessionGrant): Promise<TokenResponse> {
    const accessToken = await signAccessToken(accessTokenKey, session);
    return { accessToken, refreshToken, subject: session.accountId };
  }

  router.use('/auth', json({ limit: MAX_AUTH_BODY_BYTES }), async (request, _response, next) => {
    await rateLimits.authRequestsPerIp.consumeRequest(getClientNetwork(request));
    next();
  });

  router.post('/auth/request-code', async (request, response) => {
    const { email, language = 'en' } = parseInput(requestCodeRequestSchema, request.body);
    await rateLimits.codesPerIp.consumeRequest(getClientNetwork(request));
    await sendSignInCode(dependencies, email, language);
    response.status(204).end();
  });

  router.post('/auth/verify', async (request, response) => {
    const credentials = parseInput(verifyRequestSchema, request.body);
    const grant = await signIn(database, config.AUTH_SECRET, credentials);
    if (!grant) {
      throw new ApiError('invalid_code', 'The code is wrong, expired or already used.');
    }
    response.json(await createTokenResponse(grant));
  });

  router.post('/auth/refresh', async (request, response) => {
    const { refreshToken } = parseInput(refreshTokenRequestSchema, request.body);
    const grant = await rotateRefreshToken(database, refreshToken);
    if (!grant) {
      throw new InvalidTokenError();
    }
    response.json(await createTokenResponse(grant));
  });

  router.post('/auth/sign-out', async (request, response) => {
    const { refreshToken } = parseInput(refreshTokenRequestSchema, request.body);
    await revokeSession(database, refreshToken);
    response.status(204).end();
  });

  router.delete('/account', async (request, response) => {
    const { accountId } = await authenticateRequest(dependencies, request);
    await deleteAccount(database, config.AUTH_SECRET, accountId);
    response.status(204).end();
  });

  return router;
}
