import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { StickyNote } from '@/components/display/StickyNote';
import { Text } from '@/components/display/Text';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { StackLayout } from '@/components/layout/StackLayout';
import { listJournalEntries } from '@/domain/backup/journalEntries';
import { useStores } from '@/stores/stores';
import { SPACING } from '@/theme';

import { ExportCard } from './ExportCard';
import { RestoreCard } from './RestoreCard';

export function BackupScreen(): ReactNode {
  const { t } = useTranslation();
  const journal = useStore(useStores().journal, (state) => state.journal);
  const entries = useMemo(() => listJournalEntries(journal), [journal]);
  // Without a match or a practice, Home sends the user here to restore.
  const hasActivity = journal.matches.length + journal.practices.length > 0;
  const exportCard = entries.length > 0 && <ExportCard entries={entries} isPrimary={hasActivity} />;

  return (
    <StackLayout title={t('backup.title')}>
      <ScrollContent>
        {hasActivity && exportCard}
        <RestoreCard isPrimary={!hasActivity} />
        {!hasActivity && exportCard}
        <StickyNote style={styles.note}>
          <Text variant="script">{t('backup.systemBackupNote')}</Text>
        </StickyNote>
      </ScrollContent>
    </StackLayout>
  );
}

const styles = StyleSheet.create({
  note: { margin: SPACING.sm },
});
