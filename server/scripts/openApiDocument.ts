import { z } from 'zod';
import { createDocument, type ZodOpenApiPathsObject } from 'zod-openapi';
import {
  refreshTokenRequestSchema,
  requestCodeRequestSchema,
  tokenResponseSchema,
  verifyRequestSchema,
} from '../src/schemas/auth.js';
import { errorResponseSchema } from '../src/schemas/errors.js';
import { recordTypeSchema } from '../src/schemas/records.js';
import {
  pullQuerySchema,
  pullResponseSchema,
  pushRequestSchema,
  pushResponseSchema,
} from '../src/schemas/sync.js';

function describeRequest(schema: z.ZodType) {
  return { required: true, content: { 'application/json': { schema } } };
}

function describeResponse(description: string, schema: z.ZodType) {
  return { description, content: { 'application/json': { schema } } };
}

function describeError(description: string) {
  return describeResponse(description, errorResponseSchema);
}

const security = [{ bearerAuth: [] }];
const invalidRequest = describeError('The request is malformed.');
const invalidToken = describeError('The token is missing, expired or revoked.');
const databaseUnavailable = describeError('The database is unavailable.');
const rateLimited = {
  ...describeError('A rate limit is exceeded.'),
  headers: z.object({ 'Retry-After': z.int().min(1).meta({ description: 'Seconds to wait.' }) }),
};
const postErrors = {
  400: invalidRequest,
  413: describeError('The body is too large.'),
  429: rateLimited,
  503: databaseUnavailable,
};

const paths: ZodOpenApiPathsObject = {
  '/auth/request-code': {
    post: {
      operationId: 'requestCode',
      summary: 'Mail a sign-in code',
      requestBody: describeRequest(requestCodeRequestSchema),
      responses: {
        ...postErrors,
        204: { description: 'Sent. The response is identical for known and unknown addresses.' },
        503: describeError('The mail server or the database is unavailable.'),
      },
    },
  },
  '/auth/verify': {
    post: {
      operationId: 'verifyCode',
      summary: 'Exchange a code for tokens, creating the account on first use',
      requestBody: describeRequest(verifyRequestSchema),
      responses: {
        ...postErrors,
        200: describeResponse('Signed in.', tokenResponseSchema),
        401: describeError('The code is wrong, expired or already used.'),
      },
    },
  },
  '/auth/refresh': {
    post: {
      operationId: 'refreshTokens',
      summary: 'Rotate a refresh token',
      requestBody: describeRequest(refreshTokenRequestSchema),
      responses: {
        ...postErrors,
        200: describeResponse('New tokens.', tokenResponseSchema),
        401: invalidToken,
      },
    },
  },
  '/auth/sign-out': {
    post: {
      operationId: 'signOut',
      summary: 'Revoke the tokens of one device',
      requestBody: describeRequest(refreshTokenRequestSchema),
      responses: { ...postErrors, 204: { description: 'Revoked, or already invalid.' } },
    },
  },
  '/account': {
    delete: {
      operationId: 'deleteAccount',
      summary: 'Delete the account with its tokens and records',
      security,
      responses: {
        204: { description: 'Deleted.' },
        401: invalidToken,
        503: databaseUnavailable,
      },
    },
  },
  '/sync/push': {
    post: {
      operationId: 'pushChanges',
      summary: 'Store changes; for each record, the latest updatedAt wins',
      security,
      requestBody: describeRequest(pushRequestSchema),
      responses: {
        ...postErrors,
        200: describeResponse('The outcome of each change.', pushResponseSchema),
        401: invalidToken,
      },
    },
  },
  '/sync/pull': {
    get: {
      operationId: 'pullChanges',
      summary: 'Read one page of changed records and tombstones',
      security,
      requestParams: { query: pullQuerySchema },
      responses: {
        200: describeResponse('One page, in the order of arrival.', pullResponseSchema),
        400: invalidRequest,
        401: invalidToken,
        429: rateLimited,
        503: databaseUnavailable,
      },
    },
  },
  '/health': {
    get: {
      operationId: 'checkHealth',
      summary: 'Check that the database answers',
      responses: {
        200: describeResponse('Healthy.', z.object({ status: z.literal('ok') })),
        503: databaseUnavailable,
      },
    },
  },
};

export const openApiDocument = createDocument(
  {
    openapi: '3.1.0',
    info: { title: 'Rallybook sync API', version: '1.0.0' },
    paths,
    components: {
      schemas: { RecordType: recordTypeSchema },
      securitySchemes: { bearerAuth: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
    },
  },
  {
    override: ({ jsonSchema }) => {
      // Records keep their unknown fields, so one component describes both request and response.
      delete jsonSchema.additionalProperties;
      // An OpenAPI discriminator must be a string, and `deleted` is a boolean.
      delete jsonSchema.discriminator;
    },
  },
);
