import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { isBuiltInCategoryKey } from '@/domain/practice/builtInCategories';
import { useJournal } from '@/stores/hooks';

/** Returns a function that gives the translated or user-given name of a practice category. */
export function useCategoryNames(): (categoryKey: string) => string {
  const { t } = useTranslation();
  const categories = useJournal('categories');
  return useCallback(
    (key) =>
      isBuiltInCategoryKey(key)
        ? t(`categories.builtIn.${key}`)
        : (categories.get(key)?.name ?? t('categories.deleted')),
    [categories, t],
  );
}
