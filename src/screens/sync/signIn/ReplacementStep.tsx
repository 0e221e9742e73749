import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { StickyNote } from '@/components/display/StickyNote';
import { Text } from '@/components/display/Text';
import { ErrorMessage } from '@/components/forms/ErrorMessage';
import { useJournalExport } from '@/screens/backup/useJournalExport';
import { SPACING } from '@/theme';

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
      <View style={styles.counts}>
        <StickyNote style={styles.count}>
          <Text variant="scriptLabel">{t('sync.replace.local')}</Text>
          <Text variant="scriptHeading">
            {t('sync.replace.entries', { count: localRecordCount })}
          </Text>
        </StickyNote>
        <StickyNote color="primaryContainer" rotationDegrees={1} style={styles.count}>
          <Text variant="scriptLabel">{t('sync.replace.cloud')}</Text>
          <Text variant="scriptHeading">
            {t('sync.replace.entries', { count: cloudRecordCount })}
          </Text>
        </StickyNote>
      </View>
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

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md, marginVertical: SPACING.xs },
  count: { flexGrow: 1, minWidth: '45%' },
});
