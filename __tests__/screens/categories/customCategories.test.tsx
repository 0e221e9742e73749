import { screen } from '@testing-library/react-native';

import { enterText, openTab, pressButton, silenceNextErrorLog } from '../../support/interactions';
import { openPracticeLog, startPractice } from '../../support/practice';
import { buildCategory, buildPractice, type RecordsByType } from '../../support/records';
import { renderApp, type RenderedApp } from '../../support/renderApp';

const CATEGORY = buildCategory({ name: 'Falkenberg' });
const ARCHIVED_CATEGORY = { ...CATEGORY, archived: true };
const PRACTICE = buildPractice({ items: [{ categoryKey: CATEGORY.key }] });

async function openCategories(records: RecordsByType = {}): Promise<RenderedApp> {
  const app = await renderApp(records);
  await openTab('More');
  await pressButton('Practice activities');
  return app;
}

async function addCategory(name: string): Promise<void> {
  await pressButton('New activity');
  await enterText('Name', name);
  await pressButton('Save');
}

describe('in the practice form', () => {
  test('a new category is selected', async () => {
    await startPractice();

    await addCategory('Falkenberg');

    expect(screen.getByRole('checkbox', { name: 'Falkenberg' })).toBeChecked();
  });

  test('an existing name selects that category and stores no second one', async () => {
    const app = await startPractice();

    await addCategory('banana FLICK');

    expect(screen.getByRole('checkbox', { name: 'Banana flick' })).toBeChecked();
    expect((await app.loadStoredJournal()).categories.size).toBe(0);
  });

  test('an edited practice keeps its archived category', async () => {
    await openPracticeLog({ Category: [ARCHIVED_CATEGORY], Practice: [PRACTICE] });

    await pressButton('Falkenberg');
    await pressButton('Edit');

    expect(screen.getByRole('checkbox', { name: 'Falkenberg' })).toBeChecked();
  });
});

describe('on the Categories screen', () => {
  test('a new category is stored with its id as its key', async () => {
    const app = await openCategories();

    await addCategory(' Falkenberg ');

    const [category] = (await app.loadStoredJournal()).categories.values();
    expect(category).toMatchObject({ name: 'Falkenberg', custom: true, key: category?.id });
  });

  test('an existing name is rejected', async () => {
    await openCategories();

    await addCategory('serve');

    expect(screen.getByRole('alert')).toHaveTextContent(/already exists/);
  });

  test('a failed write keeps the typed name', async () => {
    const app = await openCategories();
    app.services.storageFaults.failsWrites = true;
    silenceNextErrorLog();

    await addCategory('Falkenberg');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Could not save/);
    expect(screen.getByDisplayValue('Falkenberg')).toBeOnTheScreen();
  });

  test('a renamed category has its new name in past practices', async () => {
    await openCategories({ Category: [CATEGORY], Practice: [PRACTICE] });

    await pressButton('Falkenberg');
    await pressButton('Rename');
    await enterText('Name', 'Two-one drill');
    await pressButton('Save');
    await pressButton('Back');
    await openTab('Log');

    expect(screen.getByRole('button', { name: 'Two-one drill' })).toBeOnTheScreen();
  });

  test.each([
    ['Archive', 0, CATEGORY],
    ['Restore', 1, ARCHIVED_CATEGORY],
  ])('"%s" leaves %i chips for the category in the form', async (action, chipCount, category) => {
    await openCategories({ Category: [category], Practice: [PRACTICE] });

    await pressButton('Falkenberg');
    await pressButton(action);
    await pressButton('Back');
    await openTab('Home');
    await pressButton('Add practice');

    expect(screen.queryAllByRole('checkbox', { name: 'Falkenberg' })).toHaveLength(chipCount);
  });

  test('a used category cannot be deleted', async () => {
    await openCategories({ Category: [CATEGORY], Practice: [PRACTICE] });

    await pressButton('Falkenberg');

    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  });

  test('an unused category is deleted after a confirmation', async () => {
    const app = await openCategories({ Category: [CATEGORY] });

    await pressButton('Falkenberg');
    await pressButton('Delete');
    await pressButton('Delete');

    expect((await app.loadStoredJournal()).categories.size).toBe(0);
  });
});
