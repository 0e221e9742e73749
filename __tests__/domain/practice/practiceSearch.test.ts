import { searchPractices } from '@/domain/practice/practiceSearch';

import { buildCategory, buildJournal, buildPractice } from '../../support/records';

const CATEGORY_NAMES: Record<string, string> = { serve: 'サーブ', custom: 'Falkenberg' };

const journal = buildJournal({
  Category: [buildCategory({ id: 'custom', archived: true })],
  Practice: [
    buildPractice({ id: 'c', items: [{ categoryKey: 'serve' }], location: 'Salle Léo Lagrange' }),
    buildPractice({ id: 'b', items: [{ categoryKey: 'custom' }], location: 'Salle Bleue' }),
    buildPractice({ id: 'a', notes: 'Stay low' }),
  ],
});

test.each([
  ['', ['c', 'b', 'a']],
  ['さーぶ', ['c']],
  ['LEO', ['c']],
  ['low', ['a']],
  ['salle falken', ['b']],
  ['salle low', []],
])('the query "%s" finds %j', (query, expectedIds) => {
  const practices = searchPractices(journal, query, (key) => CATEGORY_NAMES[key] ?? '');

  expect(practices.map(({ id }) => id)).toEqual(expectedIds);
});
