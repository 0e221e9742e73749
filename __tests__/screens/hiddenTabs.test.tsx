import { screen } from '@testing-library/react-native';

import * as monthMarkers from '@/domain/calendar/monthMarkers';
import * as matchFilter from '@/domain/matches/matchFilter';
import * as matchStatistics from '@/domain/statistics/matchStatistics';

import { openTab, pressButton, selectOption } from '../support/interactions';
import { enterWithKeypad } from '../support/matchForm';
import { buildMatch, buildPlayer } from '../support/records';
import { renderApp } from '../support/renderApp';

beforeEach(async () => {
  await renderApp({ Player: [buildPlayer({ name: 'Jonas Weber' })], Match: [buildMatch()] });
  for (const tabName of ['Calendar', 'Log', 'Stats', 'Home']) {
    await openTab(tabName);
  }
  await pressButton('Add match');
  await selectOption('Jonas Weber');
  await enterWithKeypad(5, 6, 7);
});

test('a save recomputes nothing in the hidden tabs', async () => {
  const computations = [
    jest.spyOn(monthMarkers, 'buildMonthMarkers'),
    jest.spyOn(matchFilter, 'filterMatches'),
    jest.spyOn(matchStatistics, 'computeMatchStatistics'),
  ];
  const listCallCounts = () => computations.map(({ mock }) => mock.calls.length);

  await pressButton('Save');
  expect(listCallCounts()).toEqual([0, 0, 0]);
  await openTab('Log');

  expect(listCallCounts()).toEqual([0, 1, 0]);
});

test('a hidden tab shows the saved match once it is opened', async () => {
  await pressButton('Save');

  await openTab('Stats');

  expect(screen.getByRole('img', { name: 'win rate: 50% · 1–1' })).toBeOnTheScreen();
});
