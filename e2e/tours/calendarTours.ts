import type { Tour } from './tour';
import { SEASON_RECORD_COUNT } from '../../dev/sampleJournal';
import type { AppDriver } from '../support/appDriver';

/** `day` must be from 15 to 25; the other numbers can also occur in an adjacent month. */
function selectDay(app: AppDriver, day: number): Promise<void> {
  return app
    .findByRole('radio', /20\d\d/)
    .filter({ hasText: String(day) })
    .click();
}

export const CALENDAR_TOURS: Tour[] = [
  {
    name: 'calendar',
    recordCount: SEASON_RECORD_COUNT,
    async visitStates(app, inspectState) {
      const { t } = app;
      await inspectState('home');
      await app.openTab('Calendar');
      await inspectState('today');
      await app.pressRow(t('common.chooseMonth'));
      await inspectState('month-picker');
      await app.pressButton(t('common.close'));
      await selectDay(app, 16);
      await app.scrollDown();
      await inspectState('match-day');
      await app.pressButton(t('common.add'));
      await inspectState('add-menu');
      await app.findByRole('button', t('common.close')).last().click();
      await app.pressButton(t('calendar.upcoming.title'));
      await inspectState('upcoming');
      await app.pressButton(/^Northside Open/);
      await inspectState('tournament-plan');
      await app.pressButton(t('common.back'));
      await app.pressButton(/^Serve practice/);
      await inspectState('due-training');
      await app.pressButton(t('calendar.logIt'));
      await app.pressButton(t('common.save'));
      await app.findText(t('calendar.status.logged')).waitFor();
      await inspectState('logged-training');
    },
  },
  {
    name: 'planning',
    recordCount: 0,
    async visitStates(app, inspectState) {
      const { t } = app;
      await app.openTab('Calendar');
      await inspectState('empty-month');
      await app.pressButton(t('calendar.upcoming.title'));
      await inspectState('nothing-upcoming');
      await app.pressButton(t('calendar.scheduleEvent'));
      await app.selectOption(t('calendar.eventType.tournament'));
      await app.pressButton(t('common.save'));
      await inspectState('tournament-form-error');
      await app.selectOption(t('calendar.eventType.training'));
      await app.enterText(t('calendar.form.title'), 'Club night');
      await app.selectOption(t('calendar.repeat.weekly'));
      await app.findByRole('checkbox', /./).nth(1).click();
      await inspectState('weekly-form');
      await app.pressRow(t('reminders.label'));
      await inspectState('reminder-options');
      await app.selectOption(t('reminders.offset.days', { count: 1 }));
      await app.controls.getByLabel('Permission').selectOption('denied', { force: true });
      await app.pressButton(t('common.save'));
      await app.pressButton(/^Club night/);
      await inspectState('series-with-denied-permission');
      await app.pressButton(t('common.delete'));
      await inspectState('delete-scope');
      await app.pressButton(t('common.cancel'));
      await app.pressButton(t('common.edit'));
      await app.scrollDown();
      await inspectState('series-form');
      await app.pressButton(t('common.save'));
      await inspectState('edit-scope');
      await app.pressButton(t('calendar.series.scope.single'));
      await app.pressButton(t('common.back'));
      await app.pressButton(t('common.back'));
      await app.openTab('More');
      await app.pressRow(t('reminders.title'));
      await app.pressButton(t('reminders.permission.denied.action'));
      await inspectState('reminder-settings');
    },
  },
];
