import { render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import type { Journal } from '@/domain/journal';
import type { DeviceLocale } from '@/services/types';
import { openDatabase } from '@/storage/database';
import { loadJournal } from '@/storage/journalRepository';
import { upsertChanges } from '@/storage/recordTables';

import { flushUpdates } from './interactions';
import { toChanges, type RecordsByType } from './records';
import { createTestServices, type TestServices } from './services';

interface RenderOptions {
  locale?: Partial<DeviceLocale>;
  /** Runs before the app starts. */
  prepareServices?: (services: TestServices) => void | Promise<void>;
}

export interface RenderedApp {
  services: TestServices;
  /** Reads the database, not the app's state. */
  loadStoredJournal: () => Promise<Journal>;
  restartApp: () => Promise<void>;
}

/** Starts the whole app on Home, with `records` in its database. */
export async function renderApp(
  records: RecordsByType = {},
  options: RenderOptions = {},
): Promise<RenderedApp> {
  const services = await createTestServices(options.locale);
  const database = await openDatabase(await services.openSqlConnection());
  await database.runTransaction((connection) =>
    upsertChanges(connection, toChanges(records), { pending: true }),
  );
  await options.prepareServices?.(services);

  async function startApp(): Promise<void> {
    render(<App services={services} />);
    await flushUpdates();
  }

  await startApp();
  return {
    services,
    loadStoredJournal: () => loadJournal(database),
    restartApp: async () => {
      screen.unmount();
      await startApp();
    },
  };
}
