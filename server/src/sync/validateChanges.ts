import { z } from 'zod';
import { MAX_RECORD_BYTES, MAX_RECORD_DEPTH } from '../limits.js';
import { describeIssue } from '../schemas/describeIssue.js';
import type { RecordType } from '../schemas/records.js';
import { changeSchema, type Change, type PushResponse } from '../schemas/sync.js';

const MAX_ISSUES_PER_REASON = 3;
// A 2 MB batch can hold two million issues, and listing them would block the process for seconds.
const MAX_ISSUES_PER_BATCH = 10_000;

const compiledChangeSchema = z.compile(changeSchema);

export interface ValidChange {
  type: RecordType;
  id: string;
  updatedAtMs: number;
  deleted: boolean;
  recordJson: string;
}

interface InvalidChange {
  reason: string;
  issueCount?: number;
}

interface ValidationResult {
  validChanges: ValidChange[];
  rejected: PushResponse['rejected'];
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function exceedsDepth(value: unknown, maxDepth: number): boolean {
  if (!isObject(value)) {
    return false;
  }
  return maxDepth === 0 || Object.values(value).some((child) => exceedsDepth(child, maxDepth - 1));
}

function describeSchemaMismatch(change: unknown): InvalidChange {
  const issues = compiledChangeSchema.safeParse(change).error?.issues ?? [];
  const reason = issues.slice(0, MAX_ISSUES_PER_REASON).map(describeIssue).join('; ');
  return { reason, issueCount: issues.length };
}

function createValidChange({ type, record }: Change, inputJson: string): ValidChange {
  const { id, updatedAt, deleted } = record;
  const recordJson = deleted ? JSON.stringify({ id, updatedAt, deleted }) : inputJson;
  return { type, id, updatedAtMs: Date.parse(updatedAt), deleted, recordJson };
}

function validateChange(change: unknown, shouldListIssues: boolean): ValidChange | InvalidChange {
  if (!isObject(change) || !isObject(change.record)) {
    return { reason: 'record: must be an object' };
  }
  // The depth comes first, because JSON.stringify overflows the stack on deep nesting.
  if (exceedsDepth(change.record, MAX_RECORD_DEPTH)) {
    return { reason: `record: must have at most ${MAX_RECORD_DEPTH} levels of nesting` };
  }
  // The input is stored instead of zod's output, to keep the fields that a newer app added.
  const inputJson = JSON.stringify(change.record);
  if (Buffer.byteLength(inputJson) > MAX_RECORD_BYTES) {
    return { reason: `record: must be at most ${MAX_RECORD_BYTES} bytes` };
  }
  if (z.validate(compiledChangeSchema, change)) {
    return createValidChange(change, inputJson);
  }
  return shouldListIssues
    ? describeSchemaMismatch(change)
    : { reason: 'record: must match the schema of its type' };
}

export function validateChanges(changes: unknown[]): ValidationResult {
  const result: ValidationResult = { validChanges: [], rejected: [] };
  let issueCount = 0;
  for (const [index, change] of changes.entries()) {
    const outcome = validateChange(change, issueCount < MAX_ISSUES_PER_BATCH);
    if ('reason' in outcome) {
      result.rejected.push({ index, reason: outcome.reason });
      issueCount += outcome.issueCount ?? 0;
    } else {
      result.validChanges.push(outcome);
    }
  }
  return result;
}
