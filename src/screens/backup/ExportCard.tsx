import FileUp from 'lucide-react-native/icons/file-up';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { Caption } from '@/components/display/Caption';
import { Text } from '@/components/display/Text';
import { Card } from '@/components/layout/Card';
import { CardHeading } from '@/components/layout/CardHeading';
import type { JournalEntry } from '@/domain/records';

import { TaskProgress } from './TaskProgress';
import { useEntrySummary } from './useEntrySummary';
import { useJournalExport } from './useJournalExport';
import { useLastExportText } from './useLastExportText';

interface ExportCardProps {
  entries: readonly JournalEntry[];
  isPrimary: boolean;
}

export function ExportCard({ entries, isPrimary }: ExportCardProps): ReactNode {
  const { t } = useTranslation();
  const { exportJournal, isExporting, progress } = useJournalExport();
  const lastExportText = useLastExportText();
  const summary = useEntrySummary(entries);
  return (
    <Card hasTape={isPrimary}>
      <CardHeading icon={FileUp} title={t('backup.export.title')} subtitle={lastExportText} />
      <Text>{t('backup.export.description')}</Text>
      <Button
        label={t('backup.export.action')}
        icon={Share}
        variant={isPrimary ? 'filled' : 'outlined'}
        isBusy={isExporting}
        onPress={exportJournal}
      />
      {isExporting && <TaskProgress label={t('backup.export.progress')} fraction={progress} />}
      <Caption align="center">{summary}</Caption>
    </Card>
  );
}
