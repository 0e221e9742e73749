import { screen } from '@testing-library/react-native';

import { openTab, pressButton, selectOption } from '../support/interactions';
import { buildCategory, buildJournal, buildPractice } from '../support/records';
import { renderApp } from '../support/renderApp';

test('check 11: Japanese changes the labels and category names, and leaves the data unchanged', async () => {
  const category = buildCategory({ name: 'Falkenberg' });
  const items = [{ categoryKey: 'serve' }, { categoryKey: category.key }];
  const records = { Category: [category], Practice: [buildPractice({ items })] };
  const app = await renderApp(records);

  await openTab('More');
  await pressButton('Language');
  await selectOption('日本語');

  expect(screen.getByRole('button', { name: '書き出しと復元' })).toBeOnTheScreen();
  await openTab('記録');
  await selectOption('練習');
  expect(screen.getByText('サーブ、Falkenberg')).toBeOnTheScreen();
  expect(await app.loadStoredJournal()).toEqual(buildJournal(records));
});
