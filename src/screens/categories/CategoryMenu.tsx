import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuSheet } from '@/components/overlays/MenuSheet';
import { useOverlays } from '@/components/overlays/OverlayContext';
import { useConfirmedDeletion } from '@/components/overlays/useConfirmedDeletion';
import { useCategoryNames } from '@/components/practice/useCategoryNames';
import type { Category } from '@/domain/records';
import { useSaveEdits } from '@/stores/hooks';

interface CategoryMenuProps {
  category: Category;
  /** A used category cannot be deleted, so that its practices keep the name. */
  isUsed: boolean;
  onRename: () => void;
  onClose: () => void;
}

export function CategoryMenu({
  category,
  isUsed,
  onRename,
  onClose,
}: CategoryMenuProps): ReactNode {
  const { t } = useTranslation();
  const { showSnackbar } = useOverlays();
  const saveEdits = useSaveEdits();
  const confirmDeletion = useConfirmedDeletion();
  const getCategoryName = useCategoryNames();
  const name = getCategoryName(category.key);
  const archiveAction = category.archived ? 'restore' : 'archive';

  async function toggleArchived(): Promise<void> {
    const record = { ...category, archived: category.archived ? undefined : true };
    try {
      await saveEdits([{ type: 'Category', record }]);
      showSnackbar(t(`categories.${archiveAction}.done`));
    } catch (error) {
      console.error(`Failed to ${archiveAction} a category`, error);
      showSnackbar(t('categories.changeFailed'));
    }
  }

  function deleteCategory(): Promise<void> {
    return confirmDeletion({
      title: t('categories.deletion.title', { name }),
      message: t('categories.deletion.message'),
      deletedMessage: t('categories.deletion.done'),
      edits: [{ type: 'Category', deletedId: category.id }],
    });
  }

  return (
    <MenuSheet
      title={name}
      onClose={onClose}
      actions={[
        { label: t('categories.rename'), icon: Pencil, onPress: onRename },
        {
          label: t(`categories.${archiveAction}.label`),
          description: t(`categories.${archiveAction}.description`),
          icon: category.archived ? ArchiveRestore : Archive,
          onPress: toggleArchived,
        },
        !isUsed && {
          label: t('common.delete'),
          icon: Trash,
          tone: 'error',
          onPress: deleteCategory,
        },
      ]}
    />
  );
}
