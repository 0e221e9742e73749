import { normalizeSearchText, searchByName } from '@/domain/text';

test('a search lists the exact name first, then prefixes, then other matches', () => {
  const records = ['Anna Müller', 'Müller-Roy', 'Müller', 'Weber'].map((name) => ({ name }));

  const matches = searchByName(records, 'muller', ({ name }) => normalizeSearchText(name));

  expect(matches.map(({ name }) => name)).toEqual(['Müller', 'Müller-Roy', 'Anna Müller']);
});
