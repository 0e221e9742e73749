import { domainToASCII } from 'node:url';
import { z } from 'zod';
import { idSchema } from './fields.js';

const MAX_EMAIL_LENGTH = 254;
const DOMAIN_PATTERN = /(?<=@)[\p{L}\p{N}.-]+$/u;
const TOP_LEVEL_DOMAIN_PATTERN = /\.[a-z][^.@]+$/;

// NFKC maps the full-width characters of Japanese keyboards to ASCII.
const emailSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .overwrite((email) => email.replace(DOMAIN_PATTERN, (domain) => domainToASCII(domain)))
  .max(MAX_EMAIL_LENGTH, { abort: true })
  // zod's default pattern rejects the consecutive dots of Japanese carrier addresses.
  .check(z.email({ pattern: z.regexes.html5Email }))
  .refine((email) => TOP_LEVEL_DOMAIN_PATTERN.test(email), 'must end with a top-level domain');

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
      .overwrite((code) => code.replace(/[\s-]/g, '')),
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
