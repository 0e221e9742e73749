import { z } from 'zod';
import { describeIssue } from './schemas/describeIssue.js';

const MIN_AUTH_SECRET_LENGTH = 32;

const requiredSchema = z.string('is required').trim().min(1, { error: 'is required', abort: true });

const originListSchema = z
  .string()
  .transform((list) => list.split(/[\s,]+/).filter(Boolean))
  .pipe(z.array(z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// origin' })))
  .transform((urls) => urls.map((url) => new URL(url).origin));

const environmentSchema = z.object({
  DATABASE_URL: requiredSchema.check(
    z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
  ),
  SMTP_URL: requiredSchema.check(
    z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  ),
  MAIL_FROM: requiredSchema.includes('@', { error: 'must contain an email address' }),
  AUTH_SECRET: requiredSchema.refine(
    (secret) => secret.length >= MIN_AUTH_SECRET_LENGTH,
    `must have at least ${MIN_AUTH_SECRET_LENGTH} characters`,
  ),
  PORT: requiredSchema
    .transform(Number)
    .pipe(z.int('must be an integer from 0 to 65535').min(0).max(65535)),
  LISTEN_HOST: z.string().trim().optional(),
  CORS_ORIGINS: originListSchema.default([]),
  TRUST_PROXY: z.coerce.number('must be the number of proxies').int().min(0).default(0),
});

const serverEnvironmentSchema = environmentSchema.omit({ SMTP_URL: true });

export type Config = z.infer<typeof environmentSchema>;

/** The mail transport is injected, so the server itself does not need SMTP_URL. */
export type ServerConfig = z.infer<typeof serverEnvironmentSchema>;

function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: NodeJS.ProcessEnv,
): Output {
  const result = schema.safeParse(environment);
  if (!result.success) {
    throw new Error(
      ['Invalid configuration:', ...result.error.issues.map(describeIssue)].join('\n  '),
    );
  }
  return result.data;
}

export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  return parseEnvironment(environmentSchema, environment);
}

export function parseServerConfig(environment: NodeJS.ProcessEnv): ServerConfig {
  return parseEnvironment(serverEnvironmentSchema, environment);
}

export function parseDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(environmentSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}
