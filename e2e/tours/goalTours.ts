import type { Tour } from './tour';
import { SEASON_RECORD_COUNT } from '../../dev/sampleJournal';

export const GOAL_TOURS: Tour[] = [
  {
    name: 'goal-entry',
    recordCount: 0,
    async visitStates(app, inspectState) {
      const { t } = app;
      await app.openTab('More');
      await app.pressRow(t('goals.title'));
      await inspectState('empty');
      await app.pressButton(t('goals.invitation.title'));
      await app.selectOption(t('goals.form.periods.custom'));
      await app.enterText(t('goals.form.target'), '2.5');
      await app.pressButton(t('common.save'));
      await inspectState('invalid-target');
    },
  },
  {
    name: 'goal-list',
    recordCount: SEASON_RECORD_COUNT,
    async visitStates(app, inspectState) {
      const { t } = app;
      await app.scrollDown();
      await inspectState('home');
      await app.pressButton(t('goals.seeAll'));
      await inspectState('all');
      await app.pressButton(new RegExp(t('goals.metrics.practiceHours')));
      await inspectState('active');
      await app.pressButton(t('common.edit'));
      await inspectState('form');
      await app.pressButton(t('common.cancel'));
      await app.pressButton(t('common.back'));
      await app.findText(t('goals.metrics.practiceSessions')).click();
      await inspectState('achieved');
      await app.pressButton(t('common.edit'));
      await app.enterText(t('goals.form.target'), '25');
      await app.pressButton(t('common.save'));
      // An accessible name has plain spaces in place of no-break spaces.
      const repeatPattern = t('goals.repetition.action', { period: '.+' }).replace(/\s/g, ' ');
      await app.pressButton(new RegExp(repeatPattern));
      await inspectState('missed-and-repeated');
      await app.pressButton(t('common.delete'));
      await inspectState('delete-dialog');
    },
  },
];
