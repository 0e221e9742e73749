import { screen } from '@testing-library/react-native';

import { pressButton, selectOption } from '../../support/interactions';
import { enterWithKeypad } from '../../support/matchForm';
import { openProfile } from '../../support/players';
import {
  buildMatch,
  buildOwnSubMatch,
  buildPlayer,
  buildTeamMatch,
  LOST_GAMES,
  type RecordsByType,
} from '../../support/records';
import { renderApp } from '../../support/renderApp';

const KENJI = buildPlayer({ name: 'Kenji Mori', bhRubber: 'Curl P1V', bhRubberType: 'longPips' });
const TOM = buildPlayer({ name: 'Tom Baker' });
const YUI = buildPlayer({ name: 'Yui Sato' });
const SINGLES = { opponentIds: [KENJI.id] };
const DOUBLES = { format: 'doubles' as const, partnerId: YUI.id, opponentIds: [TOM.id, KENJI.id] };

async function renderProfile(playerName: string, records: RecordsByType = {}): Promise<void> {
  await renderApp({ Player: [KENJI, TOM, YUI], ...records });
  await openProfile(playerName);
}

test('a rubber shows its name and its type', async () => {
  await renderProfile('Kenji Mori');

  expect(screen.getByText('Curl P1V')).toBeOnTheScreen();
  expect(screen.getByText('Long pips')).toBeOnTheScreen();
});

test('the kind filter applies to the record and the matches', async () => {
  await renderProfile('Kenji Mori', {
    Match: [buildMatch(SINGLES), buildMatch({ ...SINGLES, kind: 'practice', games: LOST_GAMES })],
  });

  await selectOption('Practice');

  expect(screen.getByLabelText('Singles: 0 won, 1 lost')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'vs Kenji Mori' })).toHaveTextContent(/^L/);
});

test('a doubles inside a team match is listed with its own result and every player', async () => {
  const rubbers = [buildOwnSubMatch({ ...DOUBLES, games: LOST_GAMES })];

  await renderProfile('Kenji Mori', { TeamMatch: [buildTeamMatch({ rubbers })] });

  expect(screen.getByRole('button', { name: /Team match/ })).toHaveTextContent(
    /^Lvs Tom Baker \/ Kenji Moriwith Yui Sato0–3/,
  );
});

test('a partner who was never an opponent shows only the record together', async () => {
  await renderProfile('Yui Sato', { Match: [buildMatch(DOUBLES)] });

  expect(screen.getByText(/Head-to-head|Together/)).toHaveTextContent('Together in doubles');
  expect(screen.getByText('1–0')).toBeOnTheScreen();
});

test('a partner who was also an opponent shows both records', async () => {
  await renderProfile('Yui Sato', {
    Match: [buildMatch(DOUBLES), buildMatch({ opponentIds: [YUI.id], games: LOST_GAMES })],
  });

  expect(screen.getByLabelText('Singles: 0 won, 1 lost')).toBeOnTheScreen();
  expect(screen.getByLabelText('Together in doubles: 1 won, 0 lost')).toBeOnTheScreen();
});

test('"See all" extends the five recent matches to every match', async () => {
  await renderProfile('Kenji Mori', {
    Match: Array.from({ length: 6 }, () => buildMatch(SINGLES)),
  });
  expect(screen.getAllByRole('button', { name: 'vs Kenji Mori' })).toHaveLength(5);

  await pressButton('See all');

  expect(screen.getAllByRole('button', { name: 'vs Kenji Mori' })).toHaveLength(6);
});

test('"Add match" logs a match against the player and updates the profile', async () => {
  await renderProfile('Kenji Mori');

  await pressButton('Add match');
  await enterWithKeypad(3, 4, 5);
  await pressButton('Save');

  expect(screen.getByLabelText('Singles: 0 won, 1 lost')).toBeOnTheScreen();
});
