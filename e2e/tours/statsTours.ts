import type { Tour } from './tour';
import { SEASON_RECORD_COUNT } from '../../dev/sampleJournal';
import type { AppDriver } from '../support/appDriver';
import { addOpponent, enterWithKeypad } from '../support/matchForm';

const TEN_YEAR_RECORD_COUNT = 5000;

function scrollToHeading(app: AppDriver, name: string): Promise<void> {
  return app.findByRole('heading', name).evaluate((heading) => {
    heading.style.scrollMarginTop = '24px';
    heading.scrollIntoView();
  });
}

async function addWonSingles(app: AppDriver): Promise<void> {
  const { t } = app;
  await app.pressButton(t('common.addMatch'));
  await addOpponent(app, 'Emma Roy');
  await enterWithKeypad(app, [12, 10, 11, 5, 11, 6]);
  await app.pressButton(t('common.save'));
}

export const STATS_TOURS: Tour[] = [
  {
    name: 'stats-first-use',
    recordCount: 0,
    async visitStates(app, inspectState) {
      const { t } = app;
      await app.openTab('Stats');
      await inspectState('empty');
      await app.pressButton(t('common.addPractice'));
      await app.selectOption(t('format.hours', { hours: 2 }));
      await app.pressButton(t('common.save'));
      await app.findText(t('stats.noMatches.title')).waitFor();
      await inspectState('no-match');
      await scrollToHeading(app, t('stats.weeklyHours.title'));
      await inspectState('one-practice');
      await addWonSingles(app);
      await app.selectOption(t('stats.period.all'));
      await inspectState('one-match');
      await scrollToHeading(app, t('stats.trend.month'));
      await inspectState('one-value');
    },
  },
  {
    name: 'stats-month',
    recordCount: SEASON_RECORD_COUNT,
    async visitStates(app, inspectState) {
      const { t } = app;
      await app.openTab('Stats');
      await inspectState('overall');
      await scrollToHeading(app, t('stats.trend.month'));
      await inspectState('trend');
      await scrollToHeading(app, t('stats.weeklyHours.title'));
      await inspectState('practice');
      await scrollToHeading(app, t('stats.opponent.title'));
      await inspectState('players');
      await app.selectOption(t('stats.period.year'));
      await app.pressButton(t('common.previous.year'));
      await app.pressButton(t('common.previous.year'));
      await inspectState('empty-period');
    },
  },
  {
    name: 'stats-ten-years',
    recordCount: TEN_YEAR_RECORD_COUNT,
    async visitStates(app, inspectState) {
      const { t } = app;
      await app.openTab('Stats');
      await app.selectOption(t('stats.period.year'));
      await app.pressButton(t('common.previous.year'));
      await scrollToHeading(app, t('stats.trend.month'));
      await inspectState('year');
      await scrollToHeading(app, t('stats.weeklyHours.title'));
      await inspectState('year-weeks');
      await app.findByRole('img', new RegExp(`^${t('stats.weeklyHours.title')}`)).click();
      await inspectState('tooltip');
      await app.selectOption(t('stats.period.all'));
      await inspectState('overall');
      await scrollToHeading(app, t('stats.trend.year'));
      await inspectState('trend');
      await scrollToHeading(app, t('stats.weeklyHours.title'));
      await inspectState('practice');
      await app.pressButton(t('stats.categories.showAll'));
      await inspectState('all-activities');
      await app.pressButton(t('stats.opponent.seeAll'));
      await inspectState('all-opponents');
    },
  },
];
