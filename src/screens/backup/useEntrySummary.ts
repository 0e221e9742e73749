import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { countEntriesByGroup } from '@/domain/backup/journalEntries';
import type { JournalEntry } from '@/domain/records';
import { capitalizeText } from '@/i18n/textFormatters';

/** Returns a text such as "12 matches, 30 practices, 5 players". */
export function useEntrySummary(entries: readonly JournalEntry[]): string {
  const { t } = useTranslation();
  const counts = useMemo(() => countEntriesByGroup(entries), [entries]);
  const parts = counts.map(({ group, count }) => t(`backup.counts.${group}`, { count }));
  return capitalizeText(parts.join(t('format.listSeparator')));
}
