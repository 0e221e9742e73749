import { screen } from '@testing-library/react-native';

import { pressButton, selectOption } from '../support/interactions';
import { renderApp } from '../support/renderApp';

test('check 1: a practice of 90 minutes replaces the empty Home with 1.5 h this month', async () => {
  await renderApp();
  expect(screen.getByText('Your first page is waiting')).toBeOnTheScreen();

  await pressButton('Add practice');
  await selectOption('1.5 h');
  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Your January' })).toBeOnTheScreen();
  expect(screen.getByText('1.5 h')).toBeOnTheScreen();
});
