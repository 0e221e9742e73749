import { expect, test, type Page } from '@playwright/test';

import { openApp, type AppDriver } from './support/appDriver';
import { addOpponent, enterWithKeypad } from './support/matchForm';
import { receiveCode } from '../dev/sync/mailbox';
import { startRealServer, type RealServer } from '../dev/sync/realServer';

const EMAIL = 'alex@example.com';

let server: RealServer;

test.beforeEach(async ({ baseURL }) => {
  server = await startRealServer(baseURL);
});

test.afterEach(() => server.stopServer());

async function openSignedInApp(page: Page): Promise<AppDriver> {
  const app = await openApp(page, { searchParams: { server: server.apiBaseUrl } });
  await app.pressButton('Sign in');
  await app.enterText('Email address', EMAIL);
  const code = await receiveCode(server.mailbox, EMAIL, () => app.pressButton('Send code'));
  await app.enterText('Six-digit code', code);
  await expect(app.findByRole('heading', 'Welcome to Rallybook')).toBeVisible();
  return app;
}

async function addMatch(app: AppDriver): Promise<void> {
  await app.pressButton('Add match');
  await addOpponent(app, 'Yui Sato');
  await enterWithKeypad(app, [5, 6, 7]);
  await app.pressButton('Save');
}

test('check 10: a match added in airplane mode reaches a second device after a reconnect', async ({
  page,
  context,
  browser,
}) => {
  const secondContext = await browser.newContext();
  const firstPhone = await openSignedInApp(page);
  const secondPhone = await openSignedInApp(await secondContext.newPage());

  await context.setOffline(true);
  await addMatch(firstPhone);
  await expect(firstPhone.findText('0–1')).toBeVisible();
  await expect(firstPhone.findText('Not synced')).toBeVisible();

  await context.setOffline(false);
  await expect(firstPhone.findText('Not synced')).toBeHidden();

  await secondPhone.page.reload();
  await secondPhone.openTab('Log');
  await expect(secondPhone.findText('vs Yui Sato')).toBeVisible();
  await expect(secondPhone.findText('5–11 6–11 7–11')).toBeVisible();
  await secondContext.close();
});
