import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { TextButton } from '@/components/controls/TextButton';
import { CategoryNameSheet } from '@/components/practice/CategoryNameSheet';
import { useCategoryNames } from '@/components/practice/useCategoryNames';
import { createCustomCategory, listCategoryKeys } from '@/domain/practice/categories';
import { hasSameName } from '@/domain/text';
import { useJournal, useSaveEdits } from '@/stores/hooks';

export function NewCategoryButton({ onAdd }: { onAdd: (categoryKey: string) => void }): ReactNode {
  const { t } = useTranslation();
  const saveEdits = useSaveEdits();
  const categories = useJournal('categories');
  const getCategoryName = useCategoryNames();
  const [isOpen, setIsOpen] = useState(false);

  /** A name that exists selects that category, so its hours are never split between two. */
  async function addCategory(name: string): Promise<void> {
    const existingKey = listCategoryKeys(categories).find((key) =>
      hasSameName(getCategoryName(key), name),
    );
    if (existingKey) {
      onAdd(existingKey);
      return;
    }
    const record = createCustomCategory(createUuid(), name);
    await saveEdits([{ type: 'Category', record }]);
    onAdd(record.key);
  }

  return (
    <>
      <TextButton label={t('categories.new')} onPress={() => setIsOpen(true)} />
      {isOpen && <CategoryNameSheet saveName={addCategory} onClose={() => setIsOpen(false)} />}
    </>
  );
}
