import type { Stores } from './stores';

/** Keeps the preferences, such as the language. Reminders follow the emptied journal. */
export async function deleteAllData({ sync, drafts, settings }: Stores): Promise<void> {
  await sync.deleteLocalJournal();
  drafts.setState({}, true);
  settings.setState({ lastExportDate: undefined });
}
