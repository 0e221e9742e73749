import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { Text } from '@/components/display/Text';
import { ErrorMessage } from '@/components/forms/ErrorMessage';
import { DividedRows } from '@/components/lists/DividedRows';
import { Sheet } from '@/components/overlays/Sheet';
import { toLocalDate } from '@/domain/dates';
import { useFormatters } from '@/i18n/FormattersContext';

import { DeletedEntriesCheckbox, PlanRow } from './PlanRows';
import { TaskProgress } from './TaskProgress';
import { useJournalRestore } from './useJournalRestore';
import type { RestorePreview } from './useRestorePreview';

interface RestoreSheetProps {
  preview: RestorePreview;
  onRestored: () => void;
  onClose: () => void;
}

export function RestoreSheet({ preview, onRestored, onClose }: RestoreSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { restoreJournal, progress, hasFailed } = useJournalRestore(preview.entries, onRestored);
  const { added, updated, deleted, unchanged } = preview.plan;
  const mergedCount = added.length + updated.length;
  // A file that offers nothing else was picked to undo a deletion.
  const [includesDeleted, setIncludesDeleted] = useState(mergedCount === 0);
  const restoredCount = mergedCount + (includesDeleted ? deleted.length : 0);
  const isUpToDate = mergedCount + deleted.length === 0;
  const isRestoring = progress !== undefined;
  const exportDate = formatDate(toLocalDate(preview.exportedAt), 'long', 'always');

  function closeUnlessRestoring(): void {
    if (!isRestoring) {
      onClose();
    }
  }

  const footer = isUpToDate ? (
    <Button label={t('common.done')} onPress={onClose} />
  ) : (
    <>
      {hasFailed && <ErrorMessage message={t('backup.restore.failed')} />}
      {isRestoring && <TaskProgress label={t('backup.restore.progress')} fraction={progress} />}
      <Button
        label={t('backup.restore.action', { count: restoredCount })}
        isDisabled={restoredCount === 0}
        isBusy={isRestoring}
        onPress={() => restoreJournal({ includesDeleted })}
      />
    </>
  );

  return (
    <Sheet
      title={t(isUpToDate ? 'backup.preview.upToDateTitle' : 'backup.preview.title')}
      onClose={closeUnlessRestoring}
      footer={footer}
    >
      <Text color="onSurfaceVariant">{t('backup.preview.exportedOn', { date: exportDate })}</Text>
      <DividedRows>
        {added.length > 0 && <PlanRow outcome="added" entries={added} />}
        {updated.length > 0 && <PlanRow outcome="updated" entries={updated} />}
        {deleted.length > 0 && (
          <DeletedEntriesCheckbox
            entries={deleted}
            isChecked={includesDeleted}
            isDisabled={isRestoring}
            onChange={setIncludesDeleted}
          />
        )}
        {unchanged.length > 0 && <PlanRow outcome="unchanged" entries={unchanged} />}
      </DividedRows>
    </Sheet>
  );
}
