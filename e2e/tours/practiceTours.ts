import type { Tour } from './tour';
import { SEASON_RECORD_COUNT } from '../../dev/sampleJournal';
import type { AppDriver } from '../support/appDriver';

async function pickTime(app: AppDriver, label: string, hour: string): Promise<void> {
  await app.pressRow(label);
  await app.selectOption(hour);
  await app.selectOption(':00');
}

async function openPracticeLog(app: AppDriver): Promise<void> {
  await app.openTab('Log');
  await app.selectOption(app.t('log.segments.practice'));
}

async function submitCategoryName(app: AppDriver, name: string): Promise<void> {
  await app.enterText(app.t('common.name'), name);
  await app.pressButton(app.t('common.save'));
}

export const PRACTICE_TOURS: Tour[] = [
  {
    name: 'practice-first',
    recordCount: 0,
    async visitStates(app, inspectState) {
      const { t } = app;
      const name = t('categories.builtIn.footwork');
      await openPracticeLog(app);
      await inspectState('empty-log');
      await app.pressButton(t('practice.empty.action'));
      await inspectState('form');
      await pickTime(app, t('practice.startTime'), '19');
      await pickTime(app, t('practice.endTime'), '18');
      await inspectState('end-before-start');
      await app.selectOption(t('format.minutes', { minutes: 30 }));
      await app.findByRole('checkbox', name).click();
      await app.pressButton(t('categories.new'));
      await submitCategoryName(app, 'Falkenberg');
      await app.enterText(t('practice.form.minutesOf', { name }), '45');
      await app.pressButton(t('common.save'));
      await inspectState('minutes-above-duration');
      await app.selectOption(t('practice.otherDuration'));
      await app.enterText(t('practice.durationInMinutes'), '760');
      await inspectState('other-duration');
      await app.pressButton(t('common.save'));
      await inspectState('long-duration-dialog');
      await app.pressButton(t('practice.longDuration.confirm'));
      await app.pressButton(/Falkenberg/);
      await inspectState('detail');
    },
  },
  {
    name: 'practice-log',
    recordCount: SEASON_RECORD_COUNT,
    async visitStates(app, inspectState) {
      const { t } = app;
      await openPracticeLog(app);
      await inspectState('list');
      await app.pressButton(/Northside hall/);
      await inspectState('detail');
      await app.pressButton(t('common.delete'));
      await inspectState('delete-dialog');
      await app.pressButton(t('common.cancel'));
      await app.pressButton(t('common.back'));
      await app.pressButton(t('log.search'));
      await app.enterText(t('log.searchLabel.practice'), 'Waldner');
      await inspectState('no-results');
      await app.pressButton(t('common.addPractice'));
      await inspectState('form');
      await app.pressRow(t('practice.form.repeatLast'));
      await inspectState('repeated');
      await app.pressRow(t('practice.startTime'));
      await inspectState('time-picker');
      await app.pressButton(t('common.done'));
      await app.pressButton(t('practice.form.showAll'));
      await app.scrollDown();
      await inspectState('all-activities');
    },
  },
  {
    name: 'practice-categories',
    recordCount: SEASON_RECORD_COUNT,
    async visitStates(app, inspectState) {
      const { t } = app;
      await app.openTab('More');
      await app.pressRow(t('categories.title'));
      await inspectState('list');
      await app.pressButton(t('categories.new'));
      await submitCategoryName(app, t('categories.builtIn.serve'));
      await inspectState('duplicate-name');
      await submitCategoryName(app, 'Falkenberg');
      await app.pressButton(/^Falkenberg/);
      await inspectState('menu');
      await app.pressRow(t('categories.archive.label'));
      await inspectState('archived');
      await app.pressButton(/^Falkenberg/);
      await app.pressButton(t('common.delete'));
      await inspectState('delete-dialog');
    },
  },
];
