import type { Journal } from '../journal';
import type { Practice } from '../records';
import { createSearchTextCache, normalizeSearchText, splitSearchTerms } from '../text';
import { listCategoryKeys } from './categories';

const getPracticeSearchText = createSearchTextCache((practice: Practice) => [
  practice.location,
  practice.notes,
]);

/** Every term of `query` must occur in a category name, the location or the notes. */
export function searchPractices(
  journal: Pick<Journal, 'practices' | 'categories'>,
  query: string,
  getCategoryName: (categoryKey: string) => string,
): readonly Practice[] {
  let { practices } = journal;
  for (const term of splitSearchTerms(query)) {
    const matchingKeys = new Set(
      listCategoryKeys(journal.categories).filter((key) =>
        normalizeSearchText(getCategoryName(key)).includes(term),
      ),
    );
    practices = practices.filter(
      (practice) =>
        practice.items.some(({ categoryKey }) => matchingKeys.has(categoryKey)) ||
        getPracticeSearchText(practice).includes(term),
    );
  }
  return practices;
}
