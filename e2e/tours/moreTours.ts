import { randomUUID } from 'node:crypto';

import type { JournalEntry } from '@/domain/records';

import type { Tour } from './tour';
import { SEASON_RECORD_COUNT } from '../../dev/sampleJournal';
import type { AppDriver } from '../support/appDriver';
import { chooseFile, exportFile, openBackupScreen } from '../support/backupFiles';

/** Gives the practices new ids and the players a later version, as another phone's export has. */
function divergeExport(json: string): string {
  const content: { records: JournalEntry[] } = JSON.parse(json);
  for (const { type, record } of content.records) {
    if (type === 'Practice') {
      record.id = randomUUID();
    } else if (type === 'Player') {
      record.updatedAt = '2027-01-21T10:00:00.000Z';
    }
  }
  return JSON.stringify(content);
}

async function deleteMatch(app: AppDriver): Promise<void> {
  const name = app.t('common.delete');
  await app.openTab('Log');
  await app.pressButton(/Yui Sato/);
  await app.pressButton(name);
  await app.page.getByRole('dialog').getByRole('button', { name }).click();
}

export const MORE_TOURS: Tour[] = [
  {
    name: 'settings',
    recordCount: 0,
    async visitStates(app, inspectState) {
      const { t } = app;
      await app.pressButton(t('home.welcome.restore'));
      await inspectState('empty-backup');
      await app.pressButton(t('common.back'));
      await app.openTab('More');
      await inspectState('empty-more');
      for (const setting of ['language', 'theme'] as const) {
        await app.pressRow(t(`more.${setting}.title`));
        await inspectState(setting);
        await app.pressButton(t('common.close'));
      }
      await app.pressRow(t('more.about.title'));
      await inspectState('about');
      await app.scrollDown();
      await inspectState('privacy');
      await app.pressRow(t('more.licenses.title'));
      await inspectState('licenses');
      await app.pressRow('Yusei Magic');
      await inspectState('license-text');
    },
  },
  {
    name: 'backup',
    recordCount: SEASON_RECORD_COUNT,
    async visitStates(app, inspectState) {
      const { t } = app;
      await app.openTab('More');
      await inspectState('more');
      await app.scrollDown();
      await inspectState('more-end');
      await app.pressButton(t('sync.deleteAll.label'));
      await inspectState('delete-all-dialog');
      await app.pressButton(t('common.cancel'));
      await app.pressRow(t('sync.title'));
      await inspectState('sync-introduction');
      await app.pressButton(t('common.back'));
      await openBackupScreen(app);
      const json = await exportFile(app);
      await inspectState('exported');
      await chooseFile(app, json);
      await app.findText(t('backup.preview.upToDateTitle')).waitFor();
      await inspectState('up-to-date');
      await app.pressButton(t('common.done'));
      await chooseFile(app, json.replace(/"my":11,"their":\d+/, '"my":11,"their":10'));
      await app.findText(t('backup.failures.invalidEntry.title')).waitFor();
      await inspectState('invalid-entry');
      await app.pressButton(t('common.close'));
      await app.pressButton(t('common.back'));
      await deleteMatch(app);
      await openBackupScreen(app);
      await chooseFile(app, divergeExport(json));
      const sheet = app.findByRole('dialog', t('backup.preview.title'));
      await sheet.getByRole('checkbox').click();
      await inspectState('preview');
      await app.toggleControl('Storage is full');
      await sheet.getByRole('button').last().click();
      await app.findText(t('backup.restore.failed')).waitFor();
      await inspectState('failed-restore');
    },
  },
];
