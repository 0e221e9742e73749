import type { Category, Practice, Unsaved } from '../records';
import { hasSameName, normalizeSearchText } from '../text';
import { findValidationCode, requiredNameSchema, type ValidationCode } from '../validation';
import {
  BUILT_IN_CATEGORY_KEYS,
  CATEGORY_KEYS_BY_GROUP,
  type BuiltInCategoryKey,
  type CategoryGroup,
} from './builtInCategories';
import { RECENT_PRACTICE_COUNT } from './practices';

type Categories = ReadonlyMap<string, Category>;

export interface CategorySection {
  group: CategoryGroup | 'custom';
  keys: string[];
}

const BUILT_IN_GROUPS = Object.keys(CATEGORY_KEYS_BY_GROUP) as CategoryGroup[];

/** Suggested until the user's own practices replace them. */
const DEFAULT_SUGGESTED_KEYS: readonly BuiltInCategoryKey[] = [
  'forehandDrive',
  'backhandDrive',
  'forehandLoop',
  'serve',
  'receive',
  'footwork',
  'multiball',
  'matchPlay',
];

export function createCustomCategory(id: string, name: string): Unsaved<Category> {
  return { id, key: id, labelKey: '', custom: true, name };
}

/** The custom categories by name, the archived ones after the others, and then the built-in ones. */
export function listCategoryKeys(categories: Categories): string[] {
  const getSortKey = ({ name = '' }: Category): string => normalizeSearchText(name);
  const customCategories = [...categories.values()].sort(
    (first, second) =>
      Number(first.archived ?? false) - Number(second.archived ?? false) ||
      (getSortKey(first) < getSortKey(second) ? -1 : 1),
  );
  return [...customCategories.map(({ key }) => key), ...BUILT_IN_CATEGORY_KEYS];
}

export function getCategoryGroup(key: string): CategorySection['group'] {
  const hasKey = (group: CategoryGroup): boolean =>
    CATEGORY_KEYS_BY_GROUP[group].some((groupKey) => groupKey === key);
  return BUILT_IN_GROUPS.find(hasKey) ?? 'custom';
}

export function countPracticesByCategory(practices: readonly Practice[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const practice of practices) {
    for (const { categoryKey } of practice.items) {
      counts.set(categoryKey, (counts.get(categoryKey) ?? 0) + 1);
    }
  }
  return counts;
}

export interface CategoryChoices {
  /** Every category that is not archived, most used first. */
  activeKeys: string[];
  /** The few that the form shows before it is expanded. */
  suggestedKeys: string[];
}

/** Counts only recent practices, so that the order follows what the user works on now. */
export function listCategoryChoices(
  practices: readonly Practice[],
  categories: Categories,
): CategoryChoices {
  const counts = countPracticesByCategory(practices.slice(0, RECENT_PRACTICE_COUNT));
  const activeKeys = listCategoryKeys(categories)
    .filter((key) => !categories.get(key)?.archived)
    .sort((first, second) => (counts.get(second) ?? 0) - (counts.get(first) ?? 0));
  const ownKeys = activeKeys.filter((key) => counts.has(key) || categories.has(key));
  const candidateKeys = [...new Set([...ownKeys, ...DEFAULT_SUGGESTED_KEYS])];
  return { activeKeys, suggestedKeys: candidateKeys.slice(0, DEFAULT_SUGGESTED_KEYS.length) };
}

/** Keeps the order of `keys` within each group, and omits empty groups. */
export function groupCategoryKeys(keys: readonly string[]): CategorySection[] {
  return (['custom', ...BUILT_IN_GROUPS] as const)
    .map((group) => ({ group, keys: keys.filter((key) => getCategoryGroup(key) === group) }))
    .filter((section) => section.keys.length > 0);
}

export function findCategoryNameError(
  name: string,
  takenNames: readonly string[],
): ValidationCode | undefined {
  const isTaken = takenNames.some((takenName) => hasSameName(takenName, name));
  return isTaken ? 'duplicateCategoryName' : findValidationCode(requiredNameSchema, name);
}
