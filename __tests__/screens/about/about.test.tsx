import { screen } from '@testing-library/react-native';

import { openTab, pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

beforeEach(async () => {
  await renderApp();
  await openTab('More');
  await pressButton('About Rallybook');
});

test('shows the version of the app', () => {
  expect(screen.getByText('Version 1.0.0')).toBeOnTheScreen();
});

test('opens the licence text of a font', async () => {
  await pressButton('Licences');
  await pressButton('Yusei Magic');

  expect(screen.getByText(/^Copyright 2020 The Yusei Magic Project Authors/)).toBeOnTheScreen();
});
