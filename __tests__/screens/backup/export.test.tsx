import { screen } from '@testing-library/react-native';

import { ONE_RECORD_OF_EACH_TYPE } from '../../support/backupFiles';
import { openTab, pressButton, silenceNextErrorLog } from '../../support/interactions';
import { toChanges } from '../../support/records';
import { renderApp } from '../../support/renderApp';
import type { TestServices } from '../../support/services';

async function openBackupScreen(): Promise<TestServices> {
  const { services } = await renderApp(ONE_RECORD_OF_EACH_TYPE);
  await openTab('More');
  await pressButton('Export and restore');
  return services;
}

test('lists what an export will hold', async () => {
  await openBackupScreen();

  expect(
    screen.getByText(
      '2 matches, 1 practice, 1 player, 1 tournament, 1 planned event, 1 goal, 1 activity',
    ),
  ).toBeOnTheScreen();
});

test('shares a dated file with every record and no token', async () => {
  const { files, tokenStorage } = await openBackupScreen();
  await tokenStorage.saveTokens({ accessToken: 'access', refreshToken: 'refresh' });

  await pressButton('Export journal');

  const [fileName, json] = files.shareJson.mock.lastCall!;
  expect(fileName).toBe('rallybook-2027-01-21.json');
  expect(JSON.parse(json)).toEqual({
    format: 'rallybook-journal',
    version: 1,
    exportedAt: expect.any(String),
    records: toChanges(ONE_RECORD_OF_EACH_TYPE),
  });
});

test('More shows the date of the last export', async () => {
  await openBackupScreen();

  await pressButton('Export journal');
  await pressButton('Back');

  expect(screen.getByText('Last export: 21 January')).toBeOnTheScreen();
});

test('a dismissed share sheet does not count as an export', async () => {
  const { files } = await openBackupScreen();
  files.shareJson.mockResolvedValue(false);

  await pressButton('Export journal');

  expect(screen.getByText('No export yet')).toBeOnTheScreen();
});

test('reports a file that could not be written', async () => {
  const { files } = await openBackupScreen();
  files.shareJson.mockRejectedValue(new Error('ENOSPC'));
  silenceNextErrorLog();

  await pressButton('Export journal');

  expect(screen.getByText('Could not export')).toBeOnTheScreen();
});
