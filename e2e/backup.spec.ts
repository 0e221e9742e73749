import { expect, test } from '@playwright/test';

import { openApp } from './support/appDriver';
import { chooseFile, exportFile, openBackupScreen } from './support/backupFiles';

test('a journal moves to a new phone through its export file', async ({ page, browser }) => {
  const oldPhone = await openApp(page, { recordCount: 2000 });
  await openBackupScreen(oldPhone);
  const json = await exportFile(oldPhone);

  const newPhoneContext = await browser.newContext();
  const newPhone = await openApp(await newPhoneContext.newPage());
  await newPhone.pressButton('Restore your journal');
  await chooseFile(newPhone, json);
  await newPhone.pressButton('Restore 2,000 entries');

  await expect(newPhone.findByRole('heading', 'Your January')).toBeVisible();
  await openBackupScreen(newPhone);
  expect(JSON.parse(await exportFile(newPhone)).records).toEqual(JSON.parse(json).records);
  await newPhoneContext.close();
});
