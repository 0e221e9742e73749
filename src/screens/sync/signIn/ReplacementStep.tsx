import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { FigureNotes } from '@/components/display/FigureNotes';
import { ErrorMessage } from '@/components/forms/ErrorMessage';
import { useFormatters } from '@/i18n/FormattersContext';
import { useJournalExport } from '@/screens/backup/useJournalExport';

import { StepLayout } from './StepLayout';
import { useLocalRecordCount } from './useLocalRecordCount';
import type { RequestState } from './useRequest';

interface ReplacementStepProps {
  request: RequestState;
  cloudRecordCount: number;
  onConfirm: () => void;
  onBack: () => void;
}

/** The last question of "keep cloud only", once the whole cloud journal is downloaded. */
export function ReplacementStep({
  request,
  cloudRecordCount,
  onConfirm,
  onBack,
}: ReplacementStepProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const localRecordCount = useLocalRecordCount();
  const { exportJournal, isExporting } = useJournalExport();
  return (
    <StepLayout
      icon={CloudDownload}
      tone="error"
      heading={t('sync.replace.heading')}
      message={t('sync.replace.message')}
      failure={request.failure}
      actions={
        <ButtonRow>
          <Button label={t('common.back')} variant="neutral" onPress={onBack} />
          <Button
            label={t('sync.replace.confirm')}
            variant="destructive"
            isBusy={request.isBusy}
            isDisabled={isExporting}
            onPress={onConfirm}
          />
        </ButtonRow>
      }
    >
      <FigureNotes
        figures={[
          { label: t('sync.replace.local'), value: formatNumber(localRecordCount) },
          { label: t('sync.replace.cloud'), value: formatNumber(cloudRecordCount) },
        ]}
      />
      {cloudRecordCount === 0 && <ErrorMessage message={t('sync.replace.emptyCloud')} />}
      <Button
        label={t('sync.exportFirst')}
        variant="outlined"
        icon={Download}
        isBusy={isExporting}
        isDisabled={request.isBusy}
        onPress={exportJournal}
      />
    </StepLayout>
  );
}
