import type { Tour } from './tour';
import { SEASON_RECORD_COUNT } from '../../dev/sampleJournal';
import type { AppDriver } from '../support/appDriver';

const FAKE_SERVER = { server: 'fake' };

async function requestCode(app: AppDriver, email: string): Promise<void> {
  await app.enterText(app.t('sync.signIn.email.label'), email);
  await app.pressButton(app.t('sync.signIn.email.submit'));
}

async function enterReceivedCode(app: AppDriver): Promise<void> {
  const field = app.findByRole('textbox', app.t('sync.signIn.code.label'));
  await field.waitFor();
  await field.fill(await app.controls.getByLabel('Last sign-in code').innerText());
}

async function verifyEmail(app: AppDriver, email: string): Promise<void> {
  await app.pressButton(app.t('sync.signIn.title'));
  await requestCode(app, email);
  await enterReceivedCode(app);
}

async function openSyncScreen(app: AppDriver): Promise<void> {
  await app.openTab('More');
  await app.pressRow(app.t('sync.title'));
}

export const SYNC_TOURS: Tour[] = [
  {
    name: 'sign-in',
    recordCount: SEASON_RECORD_COUNT,
    searchParams: FAKE_SERVER,
    async visitStates(app, inspectState) {
      const { t } = app;
      await openSyncScreen(app);
      await app.pressButton(t('sync.signIn.title'));
      await requestCode(app, 'alex@example');
      await inspectState('invalid-email');
      await app.toggleControl('Offline');
      await requestCode(app, 'alex@example.com');
      await inspectState('unreachable');
      await app.toggleControl('Offline');
      await app.pressButton(t('sync.signIn.email.submit'));
      await inspectState('code');
      await app.enterText(t('sync.signIn.code.label'), '123');
      await app.pressButton(t('sync.signIn.title'));
      await inspectState('invalid-code');
      await enterReceivedCode(app);
      await inspectState('journal-choice');
      await app.selectOption(new RegExp(`^${t('sync.choice.keepCloud.title')}`));
      await app.pressButton(t('sync.choice.submit'));
      await inspectState('empty-cloud');
    },
  },
  {
    name: 'sync',
    recordCount: SEASON_RECORD_COUNT,
    searchParams: FAKE_SERVER,
    async visitStates(app, inspectState) {
      const { t } = app;
      await openSyncScreen(app);
      await verifyEmail(app, 'alex@example.com');
      await app.pressButton(t('sync.choice.submit'));
      await app.findByRole('heading', t('sync.state.synced')).waitFor();
      await inspectState('up-to-date');
      await app.toggleControl('Offline');
      await app.pressButton(t('sync.syncNow'));
      await inspectState('failed');
      await app.pressButton(t('sync.deleteAccount.label'));
      await inspectState('delete-account');
      await app.pressButton(t('common.cancel'));
      await app.pressButton(t('common.back'));
      await app.openTab('Home');
      await inspectState('offline-banner');
      await app.toggleControl('Answer 401');
      await app.toggleControl('Offline');
      await app.findByRole('button', t('sync.signInAgain')).waitFor();
      await inspectState('expired-banner');
      await app.toggleControl('Answer 401');
      await openSyncScreen(app);
      await app.pressButton(t('sync.signOut.label'));
      await inspectState('sign-out');
      await app.page.getByRole('dialog').getByRole('button').first().click();
      await verifyEmail(app, 'yui@example.com');
      await inspectState('other-account');
    },
  },
];
