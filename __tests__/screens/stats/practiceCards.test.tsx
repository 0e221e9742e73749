import { fireEvent, screen } from '@testing-library/react-native';

import { BUILT_IN_CATEGORY_KEYS } from '@/domain/practice/builtInCategories';

import { openTab, pressButton } from '../../support/interactions';
import { buildCategory, buildMatch, buildPractice } from '../../support/records';
import { renderApp } from '../../support/renderApp';

test('with practice but no match, the practice chart shows below the empty match card', async () => {
  await renderApp({ Practice: [buildPractice({ date: '2027-01-12', durationMin: 90 })] });

  await openTab('Stats');

  expect(screen.getByRole('heading', { name: 'No matches yet' })).toBeOnTheScreen();
  expect(
    screen.getByRole('img', {
      name: 'Practice hours per week. 1–3 Jan: 0 h, 4–10 Jan: 0 h, 11–17 Jan: 1.5 h, 18–24 Jan: 0 h',
    }),
  ).toBeOnTheScreen();
});

test('a tap on a bar shows its dates and hours', async () => {
  await renderApp({ Practice: [buildPractice({ date: '2027-01-12', durationMin: 90 })] });
  await openTab('Stats');
  const chart = screen.getByRole('img', { name: /^Practice hours per week/ });
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });

  fireEvent(chart, 'responderRelease', { nativeEvent: { locationX: 150 } });

  expect(screen.getByText('11–17 Jan: 1.5 h')).toBeOnTheScreen();
});

test('a period without practice offers to add one', async () => {
  await renderApp({ Match: [buildMatch()] });

  await openTab('Stats');

  expect(screen.getByRole('heading', { name: 'No practice in this period' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add practice' })).toBeOnTheScreen();
});

test('the pie names a custom category and shows the rest of the time as "Other"', async () => {
  const category = buildCategory({ name: 'Falkenberg' });
  const items = [{ categoryKey: category.key, minutes: 30 }];
  await renderApp({ Category: [category], Practice: [buildPractice({ durationMin: 120, items })] });

  await openTab('Stats');

  expect(
    screen.getByRole('img', { name: 'Hours by activity. Falkenberg: 0.5 h, Other: 1.5 h' }),
  ).toBeOnTheScreen();
});

describe('with 30 categories', () => {
  beforeEach(async () => {
    const items = BUILT_IN_CATEGORY_KEYS.map((categoryKey) => ({ categoryKey }));
    await renderApp({ Practice: [buildPractice({ durationMin: 900, items })] });
    await openTab('Stats');
  });

  test('the categories after the sixth share one slice', () => {
    expect(screen.getByLabelText('24 more activities · 12 h · 80%')).toBeOnTheScreen();
  });

  test('"Show all activities" lists every category', async () => {
    await pressButton('Show all activities');

    expect(screen.getAllByLabelText(/ · 0\.5 h · 3%$/)).toHaveLength(30);
  });
});
