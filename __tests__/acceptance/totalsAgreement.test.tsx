import { screen } from '@testing-library/react-native';

import { openTab, pressButton } from '../support/interactions';
import { openProfile } from '../support/players';
import {
  buildGames,
  buildGoal,
  buildMatch,
  buildOwnSubMatch,
  buildPlayer,
  buildTeamMatch,
  buildTournament,
  LOST_GAMES,
} from '../support/records';
import { renderApp } from '../support/renderApp';
import { openTournament } from '../support/tournaments';

const JONAS = buildPlayer({ name: 'Jonas Weber', style: 'defender' });
const LENA = buildPlayer({ name: 'Lena Koch', style: 'attacker' });
const YUI = buildPlayer({ name: 'Yui Sato' });
const DELETED_PLAYER_ID = buildPlayer().id;
const TOURNAMENT = buildTournament({ name: 'Winter Open' });
const tournamentId = TOURNAMENT.id;

/*
 * Match                          Overall  Own  Jonas  Lena  With Yui  Goal "matches"
 * Singles, Jonas                 W        W    W                      1
 * Singles, deleted player        L        L                           1
 * Singles, Jonas, incomplete                                          1
 * Singles, Lena, walkover
 * Team match 5-5                 D                                    1
 *   Doubles, Jonas and Lena               W    W      W     W
 *   Singles, Jonas                        L    L
 * Team match 3-1                 W                                    1
 *   Singles, Lena                         W           W
 * Total                          2-1      3-2  2-1    2-0   1-0       5
 */
beforeEach(() =>
  renderApp({
    Player: [JONAS, LENA, YUI],
    Tournament: [TOURNAMENT],
    Match: [
      buildMatch({ tournamentId, opponentIds: [JONAS.id] }),
      buildMatch({ tournamentId, opponentIds: [DELETED_PLAYER_ID], games: LOST_GAMES }),
      buildMatch({ tournamentId, opponentIds: [JONAS.id], games: buildGames('11-5 11-6') }),
      buildMatch({
        tournamentId,
        opponentIds: [LENA.id],
        games: [],
        termination: { reason: 'walkover', result: 'win' },
      }),
    ],
    TeamMatch: [
      buildTeamMatch({
        tournamentId,
        scheduledSubMatchCount: 10,
        rubbers: [
          buildOwnSubMatch({
            format: 'doubles',
            partnerId: YUI.id,
            opponentIds: [JONAS.id, LENA.id],
          }),
          buildOwnSubMatch({ opponentIds: [JONAS.id], games: LOST_GAMES }),
        ],
        unlistedWinCount: 4,
        unlistedLossCount: 4,
      }),
      buildTeamMatch({
        tournamentId,
        scheduledSubMatchCount: 5,
        rubbers: [buildOwnSubMatch({ opponentIds: [LENA.id] })],
        unlistedWinCount: 2,
        unlistedLossCount: 1,
      }),
    ],
    Goal: [buildGoal({ metric: 'matches', target: 10 }), buildGoal({ metric: 'wins', target: 8 })],
  }),
);

test('Home shows 2-1 and one draw', () => {
  expect(screen.getByText('Matches won – lost · 1 draw')).toBeOnTheScreen();
  expect(screen.getByText('2–1')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'win rate: 67%' })).toBeOnTheScreen();
});

test('Stats shows 2-1 overall and 3-2 in own matches', async () => {
  await openTab('Stats');

  expect(screen.getByRole('img', { name: 'win rate: 67% · 2–1' })).toBeOnTheScreen();
  expect(screen.getByText('1 team match drawn')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your own matches · 3–2 · 60%')).toBeOnTheScreen();
});

test('Stats counts the doubles for both styles, and the deleted player as unknown', async () => {
  await openTab('Stats');

  expect(screen.getByLabelText('Defender · 2–1 · 67%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Attacker · 2–0 · 100%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Unknown · 0–1 · 0%')).toBeOnTheScreen();
});

test.each([
  { name: 'Jonas Weber', record: '2–1' },
  { name: 'Lena Koch', record: '2–0' },
  { name: 'Yui Sato', record: '1–0' },
])('Stats and the profile of $name both show $record', async ({ name, record }) => {
  await openTab('Stats');
  expect(screen.getByRole('button', { name })).toHaveTextContent(record, { exact: false });

  await pressButton(name);

  expect(screen.getByText(record)).toBeOnTheScreen();
});

test('a profile splits its head-to-head into singles and doubles', async () => {
  await openProfile('Jonas Weber');

  expect(screen.getByLabelText('Singles: 1 won, 1 lost')).toBeOnTheScreen();
  expect(screen.getByLabelText('Doubles: 1 won, 0 lost')).toBeOnTheScreen();
});

test('the tournament shows 2-1 with one draw, and 3-2 in own matches', async () => {
  await openTournament('Winter Open');

  expect(screen.getByText('Matches won – lost · 1 draw')).toBeOnTheScreen();
  expect(screen.getByText('2–1')).toBeOnTheScreen();
  expect(screen.getByText('3–2')).toBeOnTheScreen();
});

test('the goals count 5 matches and 2 wins', () => {
  expect(screen.getByText('5 / 10 · 50%')).toBeOnTheScreen();
  expect(screen.getByText('2 / 8 · 25%')).toBeOnTheScreen();
});
