import { screen } from '@testing-library/react-native';

import * as monthSummary from '@/domain/statistics/monthSummary';

import { pressButton, silenceNextErrorLog } from '../../support/interactions';
import { buildMatch } from '../../support/records';
import { renderApp } from '../../support/renderApp';

beforeEach(silenceNextErrorLog);

test('a database that failed to open can be retried, with its records intact', async () => {
  await renderApp(
    { Match: [buildMatch()] },
    {
      prepareServices: (services) =>
        void jest
          .spyOn(services, 'openSqlConnection')
          .mockRejectedValueOnce(new Error('SQLITE_CANTOPEN')),
    },
  );

  await pressButton('Try again');

  expect(screen.getByText('1–0')).toBeOnTheScreen();
});

test('a database from a newer version asks for an update', async () => {
  await renderApp(
    {},
    {
      prepareServices: async (services) =>
        (await services.openSqlConnection()).execAsync('PRAGMA user_version = 999'),
    },
  );

  expect(screen.getByText('Please update Rallybook')).toBeOnTheScreen();
});

test('the app recovers from a render error', async () => {
  const failingSummary = jest.spyOn(monthSummary, 'summarizeMonth').mockImplementation(() => {
    throw new Error('render failed');
  });
  await renderApp();
  failingSummary.mockRestore();

  await pressButton('Try again');

  expect(screen.getByText('Welcome to Rallybook')).toBeOnTheScreen();
});
