import type { SqlConnection } from '@/services/types';

export interface StorageFaults {
  failsWrites: boolean;
}

/** While `faults.failsWrites` is set, every write fails as it does on a full disk. */
export function injectWriteFailures(
  connection: SqlConnection,
  faults: StorageFaults,
): SqlConnection {
  return {
    execAsync: (source) => connection.execAsync(source),
    getAllAsync: (source, params) => connection.getAllAsync(source, params),
    runAsync: (source, params) =>
      faults.failsWrites
        ? Promise.reject(new Error('SQLITE_FULL: database or disk is full'))
        : connection.runAsync(source, params),
  };
}
