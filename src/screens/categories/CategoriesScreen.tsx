import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { Button } from '@/components/controls/Button';
import { Icon } from '@/components/display/Icon';
import { Text } from '@/components/display/Text';
import { Card } from '@/components/layout/Card';
import { StackLayout } from '@/components/layout/StackLayout';
import { GroupedList } from '@/components/lists/GroupedList';
import { ListRow } from '@/components/lists/ListRow';
import { CategoryNameSheet } from '@/components/practice/CategoryNameSheet';
import { useCategoryNames } from '@/components/practice/useCategoryNames';
import {
  countPracticesByCategory,
  createCustomCategory,
  getCategoryGroup,
  listCategoryKeys,
} from '@/domain/practice/categories';
import { useJournal, useSaveEdits } from '@/stores/hooks';

import { CategoryMenu } from './CategoryMenu';

export function CategoriesScreen(): ReactNode {
  const { t } = useTranslation();
  const saveEdits = useSaveEdits();
  const getCategoryName = useCategoryNames();
  const categories = useJournal('categories');
  const practices = useJournal('practices');
  const practiceCounts = useMemo(() => countPracticesByCategory(practices), [practices]);
  const rows = useMemo(() => listCategoryKeys(categories).map((id) => ({ id })), [categories]);
  const [menuKey, setMenuKey] = useState<string>();
  /** The category in the name sheet. A key that is not stored yet adds a category. */
  const [editedKey, setEditedKey] = useState<string>();
  const menuCategory = categories.get(menuKey ?? '');

  async function saveName(key: string, name: string): Promise<void> {
    const stored = categories.get(key);
    const record = stored ? { ...stored, name } : createCustomCategory(key, name);
    await saveEdits([{ type: 'Category', record }]);
  }

  function renderRow({ id }: { id: string }): ReactNode {
    const count = practiceCounts.get(id);
    const isCustom = categories.has(id);
    return (
      <ListRow
        title={getCategoryName(id)}
        subtitle={count ? t('categories.practiceCount', { count }) : t('categories.unused')}
        trailing={isCustom && <Icon source={EllipsisVertical} color="onSurfaceVariant" />}
        onPress={isCustom ? () => setMenuKey(id) : undefined}
      />
    );
  }

  return (
    <StackLayout title={t('categories.title')}>
      <GroupedList
        items={rows}
        getHeading={({ id }) =>
          t(`categories.groups.${categories.get(id)?.archived ? 'archived' : getCategoryGroup(id)}`)
        }
        renderRow={renderRow}
        header={
          <Card hasTape>
            <Text>{t('categories.introduction')}</Text>
            <Button
              label={t('categories.new')}
              icon={Plus}
              onPress={() => setEditedKey(createUuid())}
            />
          </Card>
        }
      />
      {menuCategory && (
        <CategoryMenu
          category={menuCategory}
          isUsed={practiceCounts.has(menuCategory.key)}
          onRename={() => setEditedKey(menuCategory.key)}
          onClose={() => setMenuKey(undefined)}
        />
      )}
      {editedKey !== undefined && (
        <CategoryNameSheet
          currentName={categories.get(editedKey)?.name}
          takenNames={rows
            .filter(({ id }) => id !== editedKey)
            .map(({ id }) => getCategoryName(id))}
          saveName={(name) => saveName(editedKey, name)}
          onClose={() => setEditedKey(undefined)}
        />
      )}
    </StackLayout>
  );
}
