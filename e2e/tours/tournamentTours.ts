import type { Tour } from './tour';
import { SEASON_RECORD_COUNT } from '../../dev/sampleJournal';
import type { AppDriver } from '../support/appDriver';

const LONG_NAME = 'Internationale Stadtmeisterschaften der Seniorinnen und Senioren';

async function openTournamentList(app: AppDriver): Promise<void> {
  await app.openTab('More');
  await app.pressRow(app.t('tournaments.title'));
}

export const TOURNAMENT_TOURS: Tour[] = [
  {
    name: 'tournament-entry',
    recordCount: 0,
    async visitStates(app, inspectState) {
      const { t } = app;
      await openTournamentList(app);
      await inspectState('empty');
      await app.pressButton(t('tournaments.empty.action'));
      await app.pressRow(t('tournaments.form.endDate'));
      await app.pressButton(t('common.yesterday'));
      await app.pressButton(t('common.save'));
      await inspectState('errors');
      await app.enterText(t('tournaments.form.name'), LONG_NAME);
      await app.pressRow(t('tournaments.form.startDate'));
      await app.pressButton(t('common.tomorrow'));
      await app.selectOption(t('tournaments.form.levels.international'));
      await app.pressButton(t('common.save'));
      await app.pressButton(new RegExp(LONG_NAME));
      await inspectState('without-plan');
    },
  },
  {
    name: 'tournament-list',
    recordCount: SEASON_RECORD_COUNT,
    async visitStates(app, inspectState) {
      const { t } = app;
      await openTournamentList(app);
      await inspectState('all');
      await app.enterText(t('tournaments.search'), 'zzz');
      await inspectState('no-results');
      await app.pressButton(t('common.noResults.reset'));
      await app.pressButton(/^Northside Open/);
      await inspectState('upcoming');
      await app.pressButton(t('common.back'));
      await app.pressButton(/^County League/);
      await inspectState('league');
      await app.selectOption(t('matches.kind.practice'));
      await inspectState('no-practice-matches');
      await app.pressButton(t('common.back'));
      await app.pressButton(/Cup/);
      await inspectState('past');
      await app.pressButton(t('common.edit'));
      await inspectState('form');
      await app.pressButton(t('common.cancel'));
      await app.pressButton(t('common.delete'));
      await inspectState('delete-dialog');
    },
  },
];
