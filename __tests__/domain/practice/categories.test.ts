import {
  findCategoryNameError,
  groupCategoryKeys,
  listCategoryChoices,
  type CategoryChoices,
} from '@/domain/practice/categories';
import type { Category } from '@/domain/records';

import { buildCategory, buildJournal, buildPractice } from '../../support/records';

/** Each entry of `usedKeys` is one practice. */
function listChoices(usedKeys: string[], customCategories: Category[] = []): CategoryChoices {
  const { practices, categories } = buildJournal({
    Practice: usedKeys.map((categoryKey) => buildPractice({ items: [{ categoryKey }] })),
    Category: customCategories,
  });
  return listCategoryChoices(practices, categories);
}

test('a new journal offers 30 categories in six groups', () => {
  const sections = groupCategoryKeys(listChoices([]).activeKeys);

  expect(sections.map(({ keys }) => keys.length)).toEqual([4, 5, 6, 3, 6, 6]);
});

test('the most used categories are suggested before the default ones', () => {
  const { suggestedKeys } = listChoices(['lob', 'robot', 'robot']);

  expect(suggestedKeys.slice(0, 3)).toEqual(['robot', 'lob', 'forehandDrive']);
});

test('the most used category is first in its group', () => {
  expect(groupCategoryKeys(listChoices(['lob']).activeKeys)).toContainEqual({
    group: 'defence',
    keys: ['lob', 'block', 'chop'],
  });
});

test('an archived category is not offered, however often it was used', () => {
  const category = buildCategory({ archived: true });

  const { activeKeys, suggestedKeys } = listChoices([category.key], [category]);

  expect([...activeKeys, ...suggestedKeys]).not.toContain(category.key);
});

test.each([
  ['Falkenberg', undefined],
  [' SERVE ', 'duplicateCategoryName'],
  [' ', 'required'],
  ['a'.repeat(101), 'nameTooLong'],
])('the category name "%s" has the error %s', (name, expectedCode) => {
  expect(findCategoryNameError(name, ['Serve'])).toBe(expectedCode);
});
