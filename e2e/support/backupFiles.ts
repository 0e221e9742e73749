import { readFile } from 'node:fs/promises';

import type { AppDriver } from './appDriver';

export async function openBackupScreen(app: AppDriver): Promise<void> {
  await app.openTab('More');
  await app.pressRow(app.t('backup.title'));
}

/** Exports from the open backup screen, and returns the text of the file. */
export async function exportFile(app: AppDriver): Promise<string> {
  const download = app.page.waitForEvent('download');
  await app.pressButton(app.t('backup.export.action'));
  return readFile(await (await download).path(), 'utf8');
}

/** Picks a file with the content `text` on the open backup screen. */
export async function chooseFile(app: AppDriver, text: string): Promise<void> {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton(app.t('backup.restore.chooseFile'));
  const file = { name: 'rallybook.json', mimeType: 'application/json', buffer: Buffer.from(text) };
  await (await fileChooser).setFiles(file);
}
