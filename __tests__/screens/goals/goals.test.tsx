import { fireEvent, screen } from '@testing-library/react-native';

import type { Goal } from '@/domain/records';

import {
  enterText,
  flushUpdates,
  openTab,
  pressButton,
  pressElement,
  requestRowDeletion,
  selectOption,
} from '../../support/interactions';
import { buildGoal, buildMatch, buildPractice, TODAY } from '../../support/records';
import { renderApp, type RenderedApp } from '../../support/renderApp';

const THIRTEEN_HOURS_MS = 13 * 60 * 60 * 1000;
const MATCHES = ['2027-01-05', '2027-01-18'].map((date) => buildMatch({ date }));

async function loadStoredGoals(app: RenderedApp): Promise<Goal[]> {
  return [...(await app.loadStoredJournal()).goals.values()];
}

async function openNewGoalForm(): Promise<RenderedApp> {
  const app = await renderApp({ Practice: [buildPractice({ durationMin: 90 })] });
  await pressButton('Set a goal');
  return app;
}

async function openGoalWithTwoMatches(target: number): Promise<RenderedApp> {
  const app = await renderApp({ Match: MATCHES, Goal: [buildGoal({ target })] });
  await pressButton('Matches this month');
  return app;
}

describe('Home', () => {
  test('has no goals section in an empty journal', async () => {
    await renderApp();

    expect(screen.queryByText('Goals')).toBeNull();
  });

  test('shows an active goal before the first match or practice', async () => {
    await renderApp({ Goal: [buildGoal()] });

    expect(screen.getByText('0 / 5 · 0%')).toBeOnTheScreen();
  });

  test('shows an achieved goal as active again after a match is deleted', async () => {
    await renderApp({
      Match: [buildMatch()],
      Goal: [buildGoal({ target: 1, status: 'achieved' })],
    });
    await openTab('Log');

    await requestRowDeletion(/^vs /);
    await pressButton('Delete');
    await openTab('Home');

    expect(screen.getByText('11 days left')).toBeOnTheScreen();
  });
});

describe('the list', () => {
  test('moves a goal to Missed when its last day ends, without a write', async () => {
    const goal = buildGoal({ period: 'custom', end: TODAY });
    const app = await renderApp({ Goal: [goal] });
    await pressButton('See all goals');
    expect(screen.getByRole('heading', { name: 'Active' })).toBeOnTheScreen();

    await flushUpdates(THIRTEEN_HOURS_MS);

    expect(screen.getByRole('heading', { name: 'Missed' })).toBeOnTheScreen();
    expect(await loadStoredGoals(app)).toEqual([goal]);
  });

  test('shows the empty state after the last goal is deleted', async () => {
    await renderApp({ Goal: [buildGoal()] });
    await openTab('More');
    await pressButton('1 active');

    await requestRowDeletion('Matches this month');
    await pressButton('Delete');

    expect(screen.getByText('Something to aim for')).toBeOnTheScreen();
  });
});

describe('the form', () => {
  test('saves the current week and a suggested target without typing', async () => {
    const app = await openNewGoalForm();

    await selectOption('Practice hours');
    await selectOption('Week');
    await pressButton('Save');

    expect(await loadStoredGoals(app)).toMatchObject([
      {
        metric: 'practiceHours',
        target: 3,
        period: 'week',
        start: '2027-01-18',
        end: '2027-01-24',
      },
    ]);
  });

  test('previews a typed target, which a change of metric keeps', async () => {
    await openNewGoalForm();

    await enterText('Target', '7,5');
    await selectOption('Practice hours');

    expect(screen.getByText('1.5 / 7.5 · 20%')).toBeOnTheScreen();
  });

  test('saves a custom period', async () => {
    const app = await openNewGoalForm();

    await selectOption('Custom');
    await pressButton('First day: 1 Jan');
    await selectOption(/11 January/);
    await pressButton('Last day: 31 Jan');
    await selectOption(/26 January/);
    await pressButton('Save');

    expect(await loadStoredGoals(app)).toMatchObject([
      { period: 'custom', start: '2027-01-11', end: '2027-01-26' },
    ]);
  });

  test('rejects a fractional target until the metric is hours', async () => {
    await openNewGoalForm();
    await enterText('Target', '2.5');
    await pressButton('Save');
    expect(screen.getByText('Enter a whole number.')).toBeOnTheScreen();

    await selectOption('Practice hours');

    expect(screen.queryByText('Enter a whole number.')).toBeNull();
  });

  test('stores the derived status with an edit', async () => {
    const app = await openGoalWithTwoMatches(5);
    await pressButton('Edit');

    await enterText('Target', '2');
    await pressButton('Save');

    expect(await loadStoredGoals(app)).toMatchObject([{ target: 2, status: 'achieved' }]);
  });
});

describe('the detail', () => {
  test('shows what remains of an active goal and the pace that it needs', async () => {
    await openGoalWithTwoMatches(8);

    expect(screen.getByText('6 matches')).toBeOnTheScreen();
    expect(screen.getByText('11 days')).toBeOnTheScreen();
    expect(screen.getByText('4 matches a week will get you there.')).toBeOnTheScreen();
  });

  test('names the day on which a goal was achieved', async () => {
    await openGoalWithTwoMatches(2);

    expect(screen.getByText('Reached on 18 January, with 13 days to spare.')).toBeOnTheScreen();
  });

  test('repeats a goal once for a double tap', async () => {
    const app = await openGoalWithTwoMatches(2);
    const button = screen.getByRole('button', { name: 'Repeat for February' });

    fireEvent.press(button);
    await pressElement(button);

    const repetitions = (await loadStoredGoals(app)).filter(({ start }) => start > TODAY);
    expect(repetitions).toMatchObject([
      { metric: 'matches', target: 2, start: '2027-02-01', end: '2027-02-28', status: 'active' },
    ]);
  });

  test('replaces the repeat button with a link to the repeated goal', async () => {
    await openGoalWithTwoMatches(2);
    await pressButton('Repeat for February');
    expect(screen.queryByText('Repeat for February')).toBeNull();

    await pressButton('Set again for February');

    expect(screen.getByText('Not started yet')).toBeOnTheScreen();
  });

  test('deletes its goal', async () => {
    const app = await openGoalWithTwoMatches(5);

    await pressButton('Delete');
    await pressButton('Delete');

    expect(await loadStoredGoals(app)).toEqual([]);
  });
});
