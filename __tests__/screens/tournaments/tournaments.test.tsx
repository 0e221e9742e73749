import { screen } from '@testing-library/react-native';

import {
  enterText,
  openTab,
  pressButton,
  requestRowDeletion,
  selectOption,
} from '../../support/interactions';
import {
  buildMatch,
  buildOwnSubMatch,
  buildPlannedEvent,
  buildTeamMatch,
  buildTournament,
  LOST_GAMES,
} from '../../support/records';
import { renderApp } from '../../support/renderApp';
import { openTournament, openTournamentList } from '../../support/tournaments';

const PAST_TOURNAMENT = buildTournament({
  name: 'New Year Cup',
  startDate: '2027-01-09',
  endDate: '2027-01-10',
  location: 'City arena',
  level: 'Regional',
});
const UPCOMING_TOURNAMENT = buildTournament({ name: 'Winter Open', startDate: '2027-01-30' });
const LINKED_FIELDS = { tournamentId: PAST_TOURNAMENT.id, date: '2027-01-09' };
const RECORDS = {
  Tournament: [PAST_TOURNAMENT, UPCOMING_TOURNAMENT],
  Match: [
    buildMatch(LINKED_FIELDS),
    buildMatch({ ...LINKED_FIELDS, kind: 'practice', games: LOST_GAMES }),
    buildMatch(),
  ],
};

test('the More tab names the next tournament', async () => {
  await renderApp(RECORDS);

  await openTab('More');

  expect(screen.getByText('Next: Winter Open, 30 Jan')).toBeOnTheScreen();
});

describe('the list', () => {
  test('shows the dates, location and record of a tournament', async () => {
    await renderApp(RECORDS);

    await openTournamentList();

    expect(screen.getByRole('button', { name: 'New Year Cup' })).toHaveTextContent(
      'New Year Cup9–10 Jan · City arena1–1',
    );
  });

  test('searches locations', async () => {
    await renderApp(RECORDS);
    await openTournamentList();

    await enterText('Name or location', 'ARENA');

    expect(screen.getByText('New Year Cup')).toBeOnTheScreen();
    expect(screen.queryByText('Winter Open')).toBeNull();
  });

  test('deletes a tournament with its plan, and keeps its matches and other plans', async () => {
    const training = buildPlannedEvent();
    const plan = buildPlannedEvent({ ...LINKED_FIELDS, type: 'tournament' });
    const app = await renderApp({ ...RECORDS, PlannedEvent: [training, plan] });
    await openTournamentList();

    await requestRowDeletion('New Year Cup');
    expect(screen.getByText(/^Its 2 matches stay in your journal/)).toBeOnTheScreen();
    await pressButton('Delete');

    const journal = await app.loadStoredJournal();
    expect([...journal.tournaments.values()]).toEqual([UPCOMING_TOURNAMENT]);
    expect(journal.plannedEvents).toEqual([training]);
    expect(journal.matches).toEqual(expect.arrayContaining(RECORDS.Match));
  });
});

describe('the form', () => {
  test('saves a trimmed name, the chosen day and a suggested level', async () => {
    const app = await renderApp();
    await openTournamentList();
    await pressButton('Add your first tournament');

    await enterText('Name', ' Spring Cup ');
    await pressButton('First day: Today');
    await selectOption(/30 January/);
    await selectOption('National');
    await pressButton('Save');

    expect([...(await app.loadStoredJournal()).tournaments.values()]).toMatchObject([
      { name: 'Spring Cup', startDate: '2027-01-30', endDate: '2027-01-30', level: 'National' },
    ]);
  });

  test('reports a missing name and a last day before the first', async () => {
    await renderApp();
    await openTournamentList();
    await pressButton('Add tournament');

    await pressButton('Last day: Today');
    await pressButton('Yesterday');
    await pressButton('Save');

    expect(screen.getByText('Please fill this in.')).toBeOnTheScreen();
    expect(screen.getByText('The end date is before the start date.')).toBeOnTheScreen();
  });

  test('removes a cleared location and level from the stored record', async () => {
    const app = await renderApp(RECORDS);
    await openTournament('New Year Cup');
    await pressButton('Edit');

    await enterText('Location', ' ');
    await selectOption('Regional');
    await pressButton('Save');

    const tournament = (await app.loadStoredJournal()).tournaments.get(PAST_TOURNAMENT.id);
    expect(tournament).not.toHaveProperty('location');
    expect(tournament).not.toHaveProperty('level');
  });
});

describe('the detail', () => {
  test('applies the kind filter to the record and the matches', async () => {
    await renderApp(RECORDS);
    await openTournament('New Year Cup');

    await selectOption('Official');

    expect(screen.getByText('1–0')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /^vs / })).toHaveLength(1);
  });

  test('shows the user’s own record beside that of the team', async () => {
    const rubbers = [buildOwnSubMatch(), buildOwnSubMatch()];
    await renderApp({
      Tournament: [PAST_TOURNAMENT],
      TeamMatch: [buildTeamMatch({ ...LINKED_FIELDS, rubbers, unlistedLossCount: 8 })],
    });

    await openTournament('New Year Cup');

    expect(screen.getByText('0–1')).toBeOnTheScreen();
    expect(screen.getByText('2–0')).toBeOnTheScreen();
  });

  test('dates a new match of a past tournament on its last day', async () => {
    await renderApp(RECORDS);
    await openTournament('New Year Cup');

    await pressButton('Add match');

    expect(screen.getByRole('button', { name: 'Date: 10 Jan' })).toBeOnTheScreen();
  });

  test('offers no reminder for a past tournament', async () => {
    await renderApp(RECORDS);

    await openTournament('New Year Cup');

    expect(screen.queryByText('Add a start time and reminder')).toBeNull();
  });
});
