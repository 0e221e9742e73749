import type { Tour } from './tour';
import { SEASON_RECORD_COUNT } from '../../dev/sampleJournal';
import type { AppDriver } from '../support/appDriver';

const TEN_YEAR_RECORD_COUNT = 5000;

function scrollToHeading(app: AppDriver, name: string): Promise<void> {
  return app.findByRole('heading', name).evaluate((heading) => {
    heading.style.scrollMarginTop = '24px';
    heading.scrollIntoView();
  });
}

export const STATS_TOURS: Tour[] = [
  {
    name: 'stats-first-use',
    recordCount: 0,
    async visitStates(app, inspectState) {
      await app.openTab('Stats');
      await inspectState('empty');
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
