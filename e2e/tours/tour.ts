import type { AppDriver, AppOptions } from '../support/appDriver';

/** A walk through screens and states, in any language. Screenshots and scans both follow it. */
export interface Tour extends Pick<AppOptions, 'recordCount' | 'searchParams'> {
  name: string;
  visitStates: (
    app: AppDriver,
    inspectState: (stateName: string) => Promise<void>,
  ) => Promise<void>;
}
