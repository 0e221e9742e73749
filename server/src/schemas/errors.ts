import { z } from 'zod';

const errorCodeSchema = z
  .enum([
    'invalid_request',
    'invalid_email',
    'invalid_code',
    'invalid_token',
    'not_found',
    'payload_too_large',
    'rate_limited',
    'internal_error',
    'mail_unavailable',
    'database_unavailable',
  ])
  .meta({ id: 'ErrorCode' });

export const errorResponseSchema = z
  .object({ code: errorCodeSchema, message: z.string() })
  .meta({ id: 'ErrorResponse' });

export type ErrorCode = z.infer<typeof errorCodeSchema>;
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
