import { z } from 'zod';
import { idSchema } from './fields.js';

const MAX_EMAIL_LENGTH = 254;

// NFKC maps the full-width characters of Japanese keyboards to ASCII.
const emailSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, { abort: true })
  .check(z.email());

const languageSchema = z.enum(['en', 'ja', 'fr', 'de']).meta({ id: 'Language' });

export const requestCodeRequestSchema = z
  .object({ email: emailSchema, language: languageSchema.optional() })
  .meta({ id: 'RequestCodeRequest' });

export const verifyRequestSchema = z
  .object({
    email: emailSchema,
    code: z
      .string()
      .normalize('NFKC')
      .overwrite((code) => code.replace(/[\s-]/g, ''))
      .regex(/^\d{6}$/, 'must be six digits'),
  })
  .meta({ id: 'VerifyRequest' });

export const refreshTokenRequestSchema = z
  .object({ refreshToken: z.string() })
  .meta({ id: 'RefreshTokenRequest' });

export const tokenResponseSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string(), subject: idSchema })
  .meta({ id: 'TokenResponse' });

export type Language = z.infer<typeof languageSchema>;
export type TokenResponse = z.infer<typeof tokenResponseSchema>;
