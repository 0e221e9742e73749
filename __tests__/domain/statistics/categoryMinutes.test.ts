import { sumMinutesByCategory } from '@/domain/statistics/categoryMinutes';

import { buildPractice } from '../../support/records';

test('items without minutes share the rest of the duration equally', () => {
  const practice = buildPractice({
    durationMin: 90,
    items: [{ categoryKey: 'serve', minutes: 20 }, { categoryKey: 'push' }, { categoryKey: 'lob' }],
  });

  expect(sumMinutesByCategory([practice])).toEqual({
    categories: [
      { categoryKey: 'push', minutes: 35 },
      { categoryKey: 'lob', minutes: 35 },
      { categoryKey: 'serve', minutes: 20 },
    ],
    unassignedMinutes: 0,
  });
});

test('time that no item accounts for is unassigned', () => {
  const practices = [
    buildPractice({ durationMin: 90, items: [{ categoryKey: 'serve', minutes: 20 }] }),
    buildPractice({ durationMin: 45, items: [] }),
  ];

  expect(sumMinutesByCategory(practices).unassignedMinutes).toBe(115);
});

test('a category is summed across practices', () => {
  const practice = buildPractice({ durationMin: 60, items: [{ categoryKey: 'serve' }] });

  expect(sumMinutesByCategory([practice, practice]).categories).toEqual([
    { categoryKey: 'serve', minutes: 120 },
  ]);
});

test('an item that is left no minutes is not listed', () => {
  const practice = buildPractice({
    durationMin: 60,
    items: [{ categoryKey: 'serve', minutes: 60 }, { categoryKey: 'push' }],
  });

  expect(sumMinutesByCategory([practice]).categories).toEqual([
    { categoryKey: 'serve', minutes: 60 },
  ]);
});
