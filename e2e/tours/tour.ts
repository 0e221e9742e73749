import type { AppDriver } from '../support/appDriver';

/** A walk through screens and states, in any language. Screenshots and scans both follow it. */
export interface Tour {
  name: string;
  /** The size of the sample journal. 0 is a fresh install. */
  recordCount: number;
  /** Only such a tour may make a request to the sync server. */
  usesSync?: boolean;
  visitStates: (
    app: AppDriver,
    inspectState: (stateName: string) => Promise<void>,
  ) => Promise<void>;
}
