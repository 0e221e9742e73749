import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const PROJECT_ROOT = path.join(__dirname, '../..');
export const PLATFORMS = ['android', 'ios'] as const;

export type Platform = (typeof PLATFORMS)[number];

/** Runs an executable of node_modules/.bin without network requests and returns its stdout. */
export function runTool(
  name: string,
  args: string[],
  environment: Record<string, string> = {},
): string {
  return execFileSync(path.join(PROJECT_ROOT, 'node_modules/.bin', name), args, {
    cwd: PROJECT_ROOT,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

export function runInTemporaryDirectory<Result>(operation: (directory: string) => Result): Result {
  const directory = mkdtempSync(path.join(tmpdir(), 'rallybook-'));
  try {
    return operation(directory);
  } finally {
    rmSync(directory, { recursive: true, force: true });
  }
}
