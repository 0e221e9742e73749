import type { ReactNode } from 'react';

import { previewSyncServices } from './previewSync';

export function SyncControls(): ReactNode {
  return (
    <fieldset>
      <legend>Sync</legend>
      <p>Server: {previewSyncServices.apiBaseUrl}</p>
    </fieldset>
  );
}
