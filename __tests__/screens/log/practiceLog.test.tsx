import { screen } from '@testing-library/react-native';

import { enterText, pressButton, requestRowDeletion } from '../../support/interactions';
import { openPracticeLog } from '../../support/practice';
import { buildPractice } from '../../support/records';

const SERVE_PRACTICE = buildPractice({
  startTime: '19:00',
  endTime: '20:00',
  location: 'City arena',
  items: [{ categoryKey: 'serve', minutes: 25 }],
  notes: 'Toss higher',
});
const PIVOT_PRACTICE = buildPractice({ items: [{ categoryKey: 'pivot' }] });

test('the search finds a category by its translated name', async () => {
  await openPracticeLog({ Practice: [SERVE_PRACTICE, PIVOT_PRACTICE] });

  await pressButton('Search');
  await enterText('Activity, location or note', 'step');

  expect(screen.getByRole('button', { name: /Serve|Step/ })).toHaveTextContent('Step-around1 h');
});

test('a swiped practice is deleted after a confirmation', async () => {
  const app = await openPracticeLog({ Practice: [SERVE_PRACTICE, PIVOT_PRACTICE] });

  await requestRowDeletion('Serve');
  await pressButton('Delete');

  expect((await app.loadStoredJournal()).practices).toEqual([PIVOT_PRACTICE]);
});

test('a row opens a detail with the times, location, item minutes and notes', async () => {
  await openPracticeLog({ Practice: [SERVE_PRACTICE] });

  await pressButton('Serve');

  for (const text of ['19:00 – 20:00', 'City arena', '25 min', 'Toss higher']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('deleting the only practice from its detail returns to the empty Log', async () => {
  await openPracticeLog({ Practice: [SERVE_PRACTICE] });
  await pressButton('Serve');

  await pressButton('Delete');
  await pressButton('Delete');

  expect(screen.getByText('No practice yet')).toBeOnTheScreen();
});
