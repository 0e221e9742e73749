import { screen } from '@testing-library/react-native';

import { flushUpdates, pressButton, selectOption } from '../../support/interactions';
import { buildMatch, LOST_GAMES } from '../../support/records';
import { renderApp } from '../../support/renderApp';

const MATCHES = [buildMatch(), buildMatch(), buildMatch({ kind: 'practice', games: LOST_GAMES })];
const ELEVEN_DAYS_MS = 11 * 24 * 60 * 60 * 1000;

test('shows this month’s record and win rate', async () => {
  await renderApp({ Match: MATCHES });

  expect(screen.getByText('2–1')).toBeOnTheScreen();
  expect(screen.getByText('67%')).toBeOnTheScreen();
});

test('the kind filter counts practice matches apart', async () => {
  await renderApp({ Match: MATCHES });

  await pressButton('Kind of match: All matches');
  await selectOption('Practice');

  expect(screen.getByText('0–1')).toBeOnTheScreen();
});

test('starts a new month while the app is open', async () => {
  await renderApp({ Match: MATCHES });

  await flushUpdates(ELEVEN_DAYS_MS);

  expect(screen.getByText('Your February')).toBeOnTheScreen();
  expect(screen.getByText('No result yet this month')).toBeOnTheScreen();
});

test('follows the phone’s language', async () => {
  await renderApp({ Match: MATCHES }, { locale: { languageCodes: ['ja'] } });

  expect(screen.getByText('2勝1敗')).toBeOnTheScreen();
});
