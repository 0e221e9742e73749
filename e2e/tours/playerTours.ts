import type { Tour } from './tour';
import { SEASON_RECORD_COUNT } from '../../dev/sampleJournal';
import type { AppDriver } from '../support/appDriver';

async function openPlayers(app: AppDriver): Promise<void> {
  await app.openTab('More');
  await app.pressRow(app.t('players.title'));
}

async function openProfile(app: AppDriver, name: string): Promise<void> {
  await app.enterText(app.t('players.search'), name);
  await app.pressButton(new RegExp(name));
}

export const PLAYER_TOURS: Tour[] = [
  {
    name: 'players-first',
    recordCount: 0,
    async visitStates(app, inspectState) {
      const { t } = app;
      await openPlayers(app);
      await inspectState('empty-list');
      await app.pressButton(t('players.add'));
      await app.pressButton(t('common.save'));
      await inspectState('missing-name');
      await app.enterText(t('common.name'), 'Maximiliane Schneider-Lindqvist');
      await app.pressButton(t('common.save'));
      await app.pressButton(/Maximiliane/);
      await inspectState('blank-profile');
    },
  },
  {
    name: 'players-list',
    recordCount: SEASON_RECORD_COUNT,
    async visitStates(app, inspectState) {
      const { t } = app;
      await openPlayers(app);
      await inspectState('list');
      await app.enterText(t('players.search'), 'Waldner');
      await inspectState('no-results');
      await openProfile(app, 'Yui Sato');
      await inspectState('partner');
      await app.pressButton(t('common.back'));
      await openProfile(app, 'Kenji Mori');
      await inspectState('opponent');
      await app.scrollDown();
      await inspectState('recent-matches');
      await app.pressButton(t('common.delete'));
      await inspectState('delete-dialog');
      await app.pressButton(t('common.cancel'));
      await app.pressButton(t('common.edit'));
      await app.enterText(t('common.name'), 'Luc Martin');
      await inspectState('duplicate-name');
      await app.scrollDown();
      await inspectState('rubber-fields');
    },
  },
];
