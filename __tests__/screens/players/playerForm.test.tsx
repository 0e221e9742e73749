import { screen } from '@testing-library/react-native';

import { OWN_PLAYER_ID } from '@/domain/players/players';
import type { Player } from '@/domain/records';

import { enterText, openTab, pressButton, selectOption } from '../../support/interactions';
import { openPlayers, openProfile } from '../../support/players';
import { buildPlayer } from '../../support/records';
import { renderApp, type RenderedApp } from '../../support/renderApp';

const PLAYER = buildPlayer({
  name: 'Anna Müller',
  club: 'Harbour TTC',
  style: 'defender',
  bhRubberType: 'longPips',
});

async function startPlayer(players: Player[] = []): Promise<RenderedApp> {
  const app = await renderApp({ Player: players });
  await openPlayers();
  await pressButton('Add player');
  return app;
}

async function loadPlayers(app: RenderedApp): Promise<Player[]> {
  return [...(await app.loadStoredJournal()).players.values()];
}

test('every field of the form is stored', async () => {
  const app = await startPlayer();

  await enterText('Name', ' Kenji  Mori ');
  await enterText('Club', 'Harbour TTC');
  await selectOption('Defender');
  await selectOption('Left-handed');
  await selectOption('Penhold');
  await selectOption('Forehand rubber: Inverted');
  await enterText('Forehand rubber: Brand and model', 'Tenergy 05');
  await selectOption('Backhand rubber: Long pips');
  await enterText('Backhand rubber: Brand and model', 'Curl P1V');
  await enterText('Notes', 'Be patient');
  await pressButton('Save');

  expect(await loadPlayers(app)).toMatchObject([
    {
      name: 'Kenji Mori',
      club: 'Harbour TTC',
      style: 'defender',
      hand: 'left',
      grip: 'penhold',
      fhRubber: 'Tenergy 05',
      fhRubberType: 'inverted',
      bhRubber: 'Curl P1V',
      bhRubberType: 'longPips',
      notes: 'Be patient',
      isMe: false,
    },
  ]);
});

test('a blank name is rejected', async () => {
  await startPlayer();

  await enterText('Name', '  ');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Please fill this in.');
});

test('a name that exists in another spelling is reported with its club', async () => {
  await startPlayer([PLAYER]);

  await enterText('Name', 'anna muller');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Anna Müller \(Harbour TTC\) is already/);
});

test('a second player with the same name can be saved', async () => {
  const app = await startPlayer([PLAYER]);

  await enterText('Name', 'Anna Müller');
  await pressButton('Save');

  expect(await loadPlayers(app)).toHaveLength(2);
});

test('an edit removes cleared fields and keeps fields of a later version', async () => {
  const player = { ...PLAYER, rating: 1650 };
  const app = await renderApp({ Player: [player] });
  await openProfile('Anna Müller');
  await pressButton('Edit');

  await enterText('Club', '');
  await selectOption('Defender');
  await selectOption('Backhand rubber: Long pips');
  await pressButton('Save');

  expect(await loadPlayers(app)).toEqual([
    {
      ...player,
      club: undefined,
      style: 'unknown',
      bhRubberType: undefined,
      updatedAt: expect.any(String),
    },
  ]);
});

test('the first save of the own profile creates its record', async () => {
  const app = await renderApp();
  await openTab('More');
  await pressButton('My profile');

  await enterText('Name', 'Alex');
  await pressButton('Save');

  expect(await loadPlayers(app)).toMatchObject([{ id: OWN_PLAYER_ID, name: 'Alex', isMe: true }]);
});
