import { StackActions, useNavigation } from '@react-navigation/native';
import FileDown from 'lucide-react-native/icons/file-down';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { Text } from '@/components/display/Text';
import { Card } from '@/components/layout/Card';
import { CardHeading } from '@/components/layout/CardHeading';
import { EmptyState } from '@/components/layout/EmptyState';

import { RestoreSheet } from './RestoreSheet';
import { TaskProgress } from './TaskProgress';
import { useRestorePreview } from './useRestorePreview';

/** With `isPrimary`, the card is the empty journal's call to action, and a restore leads to Home. */
export function RestoreCard({ isPrimary }: { isPrimary: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { chooseFile, isBusy, progress, preview, closePreview } = useRestorePreview();

  function handleRestored(): void {
    closePreview();
    if (isPrimary) {
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home' }));
    }
  }

  const controls = (
    <>
      <Button
        label={t('backup.restore.chooseFile')}
        icon={FolderOpen}
        variant={isPrimary ? 'filled' : 'outlined'}
        isBusy={isBusy}
        onPress={chooseFile}
      />
      {progress !== undefined && (
        <TaskProgress label={t('backup.restore.checking')} fraction={progress} />
      )}
    </>
  );

  return (
    <Card hasTape={isPrimary}>
      {isPrimary ? (
        <EmptyState
          illustration="notebook"
          title={t('backup.restore.emptyTitle')}
          message={t('backup.restore.emptyMessage')}
        >
          {controls}
        </EmptyState>
      ) : (
        <>
          <CardHeading
            icon={FileDown}
            title={t('backup.restore.title')}
            subtitle={t('backup.restore.subtitle')}
          />
          <Text>{t('backup.restore.description')}</Text>
          {controls}
        </>
      )}
      {preview && (
        <RestoreSheet preview={preview} onRestored={handleRestored} onClose={closePreview} />
      )}
    </Card>
  );
}
