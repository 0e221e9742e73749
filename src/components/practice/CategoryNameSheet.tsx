import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { findCategoryNameError } from '@/domain/practice/categories';

import { Button } from '../controls/Button';
import { ErrorMessage } from '../forms/ErrorMessage';
import { TextField } from '../forms/TextField';
import { Sheet } from '../overlays/Sheet';

interface CategoryNameSheetProps {
  /** Set when the sheet renames a category. */
  currentName?: string;
  takenNames?: readonly string[];
  saveName: (name: string) => Promise<void>;
  onClose: () => void;
}

export function CategoryNameSheet(props: CategoryNameSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t(props.currentName ? 'categories.renameTitle' : 'categories.new')}
      onClose={props.onClose}
    >
      <CategoryNameForm {...props} />
    </Sheet>
  );
}

function CategoryNameForm({
  currentName = '',
  takenNames = [],
  saveName,
  onClose,
}: CategoryNameSheetProps): ReactNode {
  const { t } = useTranslation();
  const [name, setName] = useState(currentName);
  const [status, setStatus] = useState<'editing' | 'rejected' | 'failed'>('editing');
  // A ref, because a second tap can arrive before the state has rendered.
  const isSavingRef = useRef(false);
  const error = findCategoryNameError(name, takenNames);

  async function submitName(): Promise<void> {
    if (isSavingRef.current) {
      return;
    }
    setStatus(error ? 'rejected' : 'editing');
    if (error) {
      return;
    }
    isSavingRef.current = true;
    try {
      await saveName(name.trim());
      onClose();
    } catch (writeError) {
      console.error('Failed to save a category name', writeError);
      setStatus('failed');
      isSavingRef.current = false;
    }
  }

  return (
    <>
      <TextField
        label={t('common.name')}
        isLabelHidden
        placeholder={t('categories.namePlaceholder')}
        value={name}
        onChangeText={setName}
        onSubmitEditing={submitName}
        error={status === 'rejected' ? error : undefined}
        enterKeyHint="done"
        autoFocus
      />
      {status === 'failed' && <ErrorMessage message={t('common.saveFailed')} />}
      <Button label={t('common.save')} onPress={submitName} />
    </>
  );
}
