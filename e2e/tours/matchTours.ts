import type { Tour } from './tour';
import { SEASON_RECORD_COUNT } from '../../dev/sampleJournal';
import type { AppDriver } from '../support/appDriver';
import { enterWithKeypad } from '../support/matchForm';

async function pickDoublesPlayers(app: AppDriver): Promise<void> {
  const names = { partner: /Yui Sato/, firstOpponent: /Tom Baker/, secondOpponent: /Schneider/ };
  for (const slot of ['partner', 'firstOpponent', 'secondOpponent'] as const) {
    await app.pressButton(app.t(`matchForm.players.${slot}`));
    await app.enterText(app.t('common.searchOrAdd'), names[slot].source);
    await app.selectOption(names[slot]);
  }
}

async function filterLogByFormat(
  app: AppDriver,
  format: 'singles' | 'doubles' | 'team',
): Promise<void> {
  await app.pressRow(app.t('matches.formatLabel'));
  await app.selectOption(app.t(`matches.format.${format}`));
}

export const MATCH_TOURS: Tour[] = [
  {
    name: 'first-use',
    recordCount: 0,
    async visitStates(app, inspectState) {
      const { t } = app;
      await inspectState('home');
      await app.openTab('Log');
      await inspectState('log');
      await app.pressButton(t('common.addMatch'));
      await inspectState('match-form');
      await app.pressButton(t('matchForm.players.addNew'));
      await inspectState('player-picker');
      await app.enterText(t('common.searchOrAdd'), 'Jonas Weber');
      await app.pressButton(t('common.addNamed', { name: 'Jonas Weber' }));
      await app.findByRole('radio', 'Jonas Weber').waitFor();
      await app.toggleControl('Storage is full');
      await app.pressButton(t('common.save'));
      await inspectState('failed-save');
      await app.pressButton(t('common.cancel'));
      await inspectState('discard-dialog');
      await app.page.goto('/?failOpen');
      await app.findByRole('button', t('common.tryAgain')).waitFor();
      await inspectState('database-failure');
    },
  },
  {
    name: 'match-log',
    recordCount: SEASON_RECORD_COUNT,
    async visitStates(app, inspectState) {
      const { t } = app;
      await inspectState('home');
      await app.openTab('Log');
      await inspectState('list');
      await app.pressButton(t('log.search'));
      await app.enterText(t('log.searchLabel.matches'), 'Waldner');
      await inspectState('no-results');
      await app.pressButton(t('common.noResults.reset'));
      for (const format of ['singles', 'doubles', 'team'] as const) {
        await filterLogByFormat(app, format);
        await app.pressButton(format === 'team' ? /County League/ : /City Cup/);
        await inspectState(`${format}-detail`);
        await app.pressButton(t('matches.detail.share'));
        await inspectState(`${format}-share`);
        await app.pressButton(t('common.close'));
        await app.pressButton(t('common.back'));
      }
      // Opens one match twice, the second time through its tournament.
      await app.pressButton(/County League/);
      await app.pressButton(/^County League/);
      await app.pressButton(new RegExp(t('matches.teamMatch')));
      await app.pressButton(t('common.delete'));
      await inspectState('delete-dialog');
      await app.pressButton(t('common.delete'));
      await app.findText(t('matches.deletion.done')).waitFor();
      await app.pressButton(t('common.back'));
      await inspectState('deleted-while-open');
    },
  },
  {
    name: 'match-form',
    recordCount: SEASON_RECORD_COUNT,
    async visitStates(app, inspectState) {
      const { t } = app;
      await app.pressButton(t('common.addMatch'));
      await inspectState('singles');
      await app.pressButton(t('matchForm.players.all'));
      await inspectState('player-picker');
      await app.enterText(t('common.searchOrAdd'), 'Kenji');
      await app.selectOption(/Kenji Mori/);
      await enterWithKeypad(app, [11, 8, 9, 11, 5]);
      await inspectState('keypad');
      await app.pressButton('12');
      await app.pressButton('10');
      await inspectState('decided');
      await app.selectOption(t('matches.format.doubles'));
      await app.pressButton(t('common.save'));
      await inspectState('doubles-errors');
      await app.pressButton(t('matches.tournament'));
      await inspectState('tournament-picker');
      await app.selectOption(/City Cup/);
      await app.pressButton(t('matchForm.round.label'));
      await inspectState('round-picker');
      await app.selectOption(t('matchForm.round.suggestions.semiFinal'));
      await app.pressRow(t('common.date'));
      await inspectState('date-picker');
      await app.pressButton(t('common.yesterday'));
      await enterWithKeypad(app, [11]);
      await app.pressButton('10');
      await app.pressButton(t('common.done'));
      await inspectState('invalid-game');
      await app.pressButton(t('matchForm.games.menu'));
      await inspectState('score-options');
      await app.pressButton(t('matchForm.games.enterText'));
      await app.enterText(t('matchForm.scoreText.label'), '11-8, 9');
      await app.pressButton(t('matchForm.scoreText.apply'));
      await inspectState('score-text');
      await app.pressButton(t('common.close'));
      for (const option of ['enterTotals', 'retired'] as const) {
        await app.pressButton(t('matchForm.games.menu'));
        await app.pressRow(t(`matchForm.games.${option}`));
      }
      await app.selectOption(t('matchForm.games.winnerOption.win'));
      await app.scrollDown();
      await inspectState('game-count-retired');
    },
  },
  {
    name: 'team-form',
    recordCount: SEASON_RECORD_COUNT,
    async visitStates(app, inspectState) {
      const { t } = app;
      await app.pressButton(t('common.addMatch'));
      await app.selectOption(t('matches.format.team'));
      await inspectState('blank');
      await app.enterText(t('matches.opposingTeam'), 'Riverside TTC');
      await app.pressRow(t('matchForm.team.system'));
      await inspectState('presets');
      await app.findText(t('matchForm.team.presets.olympic')).click();
      await app.pressButton(t('matchForm.team.played'));
      await pickDoublesPlayers(app);
      await inspectState('own-doubles');
      await enterWithKeypad(app, [11, 9, 7, 11, 8, 11, 6]);
      await app.pressButton(t('common.done'));
      await app.selectOption(t('matchForm.team.teammateResult.loss'));
      await inspectState('in-progress');
      await app.pressRow(t('matchForm.team.subMatchOptions', { number: 2 }));
      await inspectState('row-menu');
    },
  },
];
