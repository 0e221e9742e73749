import { screen } from '@testing-library/react-native';

import { enterText, pressButton, selectOption } from '../../support/interactions';
import { openPracticeLog, pickTime, startPractice, toggleCategory } from '../../support/practice';
import { buildPractice } from '../../support/records';

const LAST_PRACTICE = buildPractice({
  date: '2027-01-19',
  startTime: '19:00',
  endTime: '20:15',
  durationMin: 75,
  location: 'Northside hall',
  items: [{ categoryKey: 'lob', minutes: 20 }],
  notes: 'Stay low',
  plannedEventId: '11111111-1111-4111-8111-111111111111',
  createdAt: '2027-01-19T20:00:00.000Z',
});

async function typeDuration(minutes: string): Promise<void> {
  await selectOption('Other');
  await enterText('Duration in minutes', minutes);
}

test('every field of the form is stored', async () => {
  const app = await startPractice();

  await pressButton('Date: Today');
  await pressButton('Yesterday');
  await pickTime('Start', '19:00');
  await pickTime('End', '20:45');
  await enterText('Location', ' City arena ');
  await toggleCategory('Serve');
  await pressButton('Show all activities');
  await toggleCategory('Chop');
  await enterText('Serve, minutes', '40');
  await enterText('Notes', 'Short serves');
  await pressButton('Save');

  expect((await app.loadStoredJournal()).practices).toMatchObject([
    {
      date: '2027-01-20',
      startTime: '19:00',
      endTime: '20:45',
      durationMin: 105,
      location: 'City arena',
      items: [{ categoryKey: 'serve', minutes: 40 }, { categoryKey: 'chop' }],
      notes: 'Short serves',
    },
  ]);
});

test('a missing duration is reported', async () => {
  await startPractice();

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Choose a duration/);
});

test('an end before the start names the cause, blocks the save and keeps the input', async () => {
  const app = await startPractice();

  await pickTime('Start', '19:00');
  await pickTime('End', '18:30');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/^The end must be after the start/);
  expect(screen.getByRole('button', { name: 'End: 18:30' })).toBeOnTheScreen();
  expect((await app.loadStoredJournal()).practices).toEqual([]);
});

describe('with item minutes above the duration', () => {
  beforeEach(async () => {
    await startPractice();
    await selectOption('30 min');
    await toggleCategory('Serve');
    await enterText('Serve, minutes', '45');
    await pressButton('Save');
  });

  test('the form names the cause and keeps the input', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(/add up to more than the duration/);
    expect(screen.getByText('45 of 30 min')).toBeOnTheScreen();
  });

  test('a longer duration removes the error', async () => {
    await selectOption('1 h');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

test('12 hours are saved without a confirmation', async () => {
  const app = await startPractice();

  await typeDuration('720');
  await pressButton('Save');

  expect((await app.loadStoredJournal()).practices).toMatchObject([{ durationMin: 720 }]);
});

test.each([
  ['Save anyway', [{ durationMin: 721 }]],
  ['Keep editing', []],
])('"%s" above 12 hours stores %j', async (buttonLabel, expectedPractices) => {
  const app = await startPractice();

  await typeDuration('721');
  await pressButton('Save');
  await pressButton(buttonLabel);

  expect((await app.loadStoredJournal()).practices).toMatchObject(expectedPractices);
});

test('the minutes field stays open when the typed text equals a quick duration', async () => {
  await startPractice();

  await typeDuration('30');

  expect(screen.getByLabelText('Duration in minutes')).toBeOnTheScreen();
});

test('one tap enters a recent location', async () => {
  await startPractice({ Practice: [LAST_PRACTICE] });

  await pressButton('Northside hall');

  expect(screen.getByDisplayValue('Northside hall')).toBeOnTheScreen();
});

test('"Repeat last practice" copies all but the date, the notes and the plan', async () => {
  const app = await startPractice({ Practice: [LAST_PRACTICE] });

  await pressButton('Repeat last practice');
  await pressButton('Save');

  expect((await app.loadStoredJournal()).practices).toEqual([
    {
      ...LAST_PRACTICE,
      id: expect.any(String),
      createdAt: expect.any(String),
      updatedAt: expect.any(String),
      date: '2027-01-21',
      notes: undefined,
      plannedEventId: undefined,
    },
    LAST_PRACTICE,
  ]);
});

test('leaving after "Repeat last practice" asks first', async () => {
  await startPractice({ Practice: [LAST_PRACTICE] });

  await pressButton('Repeat last practice');
  await pressButton('Cancel');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('an edit keeps the plan, createdAt and fields of a later version', async () => {
  const practice = { ...LAST_PRACTICE, intensity: 'high' };
  const app = await openPracticeLog({ Practice: [practice] });
  await pressButton('Lob');
  await pressButton('Edit');

  await selectOption('2 h');
  await pressButton('Save');

  expect((await app.loadStoredJournal()).practices).toEqual([
    { ...practice, durationMin: 120, endTime: '21:00', updatedAt: expect.any(String) },
  ]);
});

test('an edit removes a cleared field', async () => {
  const app = await openPracticeLog({ Practice: [LAST_PRACTICE] });
  await pressButton('Lob');
  await pressButton('Edit');

  await enterText('Location', '');
  await pressButton('Save');

  expect((await app.loadStoredJournal()).practices[0]).not.toHaveProperty('location');
});
