import type { z } from 'zod';
import { describeIssue } from '../schemas/describeIssue.js';
import { ApiError } from './errors.js';

export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  if (input === undefined) {
    throw new ApiError('invalid_request', 'A body of type application/json is required.');
  }
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const { issues } = result.error;
  // The user can correct an email address, so the app needs a distinct code for it.
  const code = issues.some(({ path }) => path[0] === 'email') ? 'invalid_email' : 'invalid_request';
  throw new ApiError(code, issues.map(describeIssue).join('; '));
}
