import { expect, test } from '@playwright/test';

import { openApp, type AppDriver } from './support/appDriver';
import { addInPicker, addOpponent, enterWithKeypad } from './support/matchForm';

const KEYS_OF_WIN = [11, 8, 9, 11, 5, 12, 10];
const KEYS_OF_LOSS = [5, 6, 10];

async function startLeagueMatch(app: AppDriver, theirTeam: string, total: number): Promise<void> {
  const { t } = app;
  await app.pressButton(t('common.addMatch'));
  await app.selectOption(t('matches.format.team'));
  await app.enterText(t('matches.opposingTeam'), theirTeam);
  await app.pressRow(t('matchForm.team.system'));
  await app.findText(t('matchForm.team.presets.league', { total })).click();
}

async function addOwnSingles(app: AppDriver, opponent: string, keys: number[]): Promise<void> {
  await app.pressButton(app.t('matchForm.team.addOwn.singles'));
  await addOpponent(app, opponent);
  await enterWithKeypad(app, keys);
}

async function countTeammateResults(app: AppDriver, wins: number, losses: number): Promise<void> {
  await app.enterText(app.t('matchForm.team.unlistedWins'), String(wins));
  await app.enterText(app.t('matchForm.team.unlistedLosses'), String(losses));
}

test.describe('in German', () => {
  test.use({ locale: 'de-DE' });

  test('a league evening that ends 5:5 is a draw with its doubles after a restart', async ({
    page,
  }) => {
    const app = await openApp(page, { language: 'de' });
    const { t } = app;
    await startLeagueMatch(app, 'TSV Grünwald II', 10);
    await app.pressButton(t('matchForm.team.addOwn.doubles'));
    await addInPicker(app, t('matchForm.players.partner'), 'Jörg Weiß');
    await addInPicker(app, t('matchForm.players.firstOpponent'), 'Müller');
    await addInPicker(app, t('matchForm.players.secondOpponent'), 'Özdemir');
    await enterWithKeypad(app, KEYS_OF_WIN);
    await addOwnSingles(app, 'Schröder', KEYS_OF_LOSS);
    await addOwnSingles(app, 'Kowalczyk', KEYS_OF_WIN);
    await countTeammateResults(app, 3, 4);
    await app.pressButton(t('common.save'));
    await app.findText(t('matchForm.saved')).waitFor();

    await page.reload();
    await app.openTab('Log');

    const row = app.findByRole('button', /^Unentschieden gegen TSV Grünwald II 5:5/);
    await expect(row).toContainText('gegen Müller / Özdemir');
    await expect(row).toContainText('mit Jörg Weiß');
  });
});

test.describe('in French', () => {
  test.use({ locale: 'fr-FR' });

  test('a team match of 14 is saved unfinished and continued to 8-6', async ({ page }) => {
    const app = await openApp(page, { language: 'fr' });
    const { t } = app;
    await startLeagueMatch(app, 'AS Évry 3', 14);
    await addOwnSingles(app, 'Léa Lefèvre', KEYS_OF_WIN);
    await countTeammateResults(app, 3, 3);
    await app.pressButton(t('common.save'));
    await app.openTab('Log');
    await app.pressButton(/AS Évry 3 4–3/);

    await app.pressButton(t('matches.detail.continueEntry'));
    await addOwnSingles(app, 'Noël D’Arc', KEYS_OF_LOSS);
    await countTeammateResults(app, 7, 5);
    await app.pressButton(t('common.save'));

    await expect(app.findText('8–6')).toBeVisible();
    await expect(app.findText('Victoire')).toBeVisible();
  });
});

test.describe('in Japanese', () => {
  test.use({ locale: 'ja-JP' });

  test('six matches in a row all belong to the tournament of the first', async ({ page }) => {
    const app = await openApp(page, { language: 'ja' });
    const { t } = app;
    await app.pressButton(t('common.addMatch'));
    await addInPicker(app, t('matches.tournament'), '市民卓球大会');
    for (const opponent of ['佐藤', '鈴木', '高橋', '田中', '伊藤']) {
      await addOpponent(app, opponent);
      await enterWithKeypad(app, KEYS_OF_WIN);
      await app.pressButton(t('matchForm.saveAndAddNext'));
      await app.findText(t('matchForm.result.empty')).waitFor();
    }
    await addOpponent(app, '渡辺');
    await enterWithKeypad(app, KEYS_OF_LOSS);
    await app.pressButton(t('common.save'));

    await app.pressRow('市民卓球大会');

    await expect(app.findByRole('heading', '市民卓球大会')).toBeVisible();
    await expect(app.findText('5勝1敗')).toBeVisible();
  });
});

test('a training every Tuesday and Thursday fills the next month', async ({ page }) => {
  const app = await openApp(page);
  await app.openTab('Calendar');
  await app.pressButton('Schedule');
  await app.pressButton('Start');
  await app.selectOption('19');
  await app.selectOption(':00');
  await app.selectOption('2 h');
  await app.selectOption('Every week');
  await app.findByRole('checkbox', 'Tuesday').click();
  await app.pressButton('Save');

  await app.pressButton('Next month');

  await expect(app.findByRole('radio', /February 2027 · 1 planned training/)).toHaveCount(8);
});
