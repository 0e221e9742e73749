import { screen } from '@testing-library/react-native';

import {
  enterText,
  openTab,
  pressButton,
  requestRowDeletion,
  selectOption,
} from '../../support/interactions';
import { buildMatch, buildPlayer, buildTeamMatch } from '../../support/records';
import { renderApp } from '../../support/renderApp';

function listRowTitles(): string[] {
  return screen.queryAllByText(/^vs /).map(({ props }) => props.children);
}

beforeEach(async () => {
  const player = buildPlayer();
  await renderApp({
    Player: [player],
    Match: [buildMatch({ kind: 'practice', opponentIds: [player.id] })],
    TeamMatch: [buildTeamMatch({ date: '2026-12-19' })],
  });
  await openTab('Log');
});

test('groups the matches by day, newest first', () => {
  expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual([
    'Log',
    'Thursday 21 January',
    'Saturday 19 December 2026',
  ]);
});

test('the Official filter hides practice matches', async () => {
  await selectOption('Official');

  expect(listRowTitles()).toEqual(['vs Riverside TTC']);
});

test('the format filter keeps one format', async () => {
  await pressButton('Format: All formats');
  await selectOption('Singles');

  expect(listRowTitles()).toEqual(['vs Jonas Weber']);
});

test('the search finds a team', async () => {
  await pressButton('Search');
  await enterText('Player, team or note', 'river');

  expect(listRowTitles()).toEqual(['vs Riverside TTC']);
});

test('"Show everything" ends a search without results', async () => {
  await pressButton('Search');
  await enterText('Player, team or note', 'Waldner');

  await pressButton('Show everything');

  expect(listRowTitles()).toEqual(['vs Jonas Weber', 'vs Riverside TTC']);
});

test.each([
  ['Delete', ['vs Riverside TTC']],
  ['Cancel', ['vs Jonas Weber', 'vs Riverside TTC']],
])('answering "%s" to a row’s deletion leaves %j', async (answer, expectedTitles) => {
  await requestRowDeletion('vs Jonas Weber');

  await pressButton(answer);

  expect(listRowTitles()).toEqual(expectedTitles);
});
