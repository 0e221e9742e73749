import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/display/IconTile';
import { ListRow } from '@/components/lists/ListRow';
import { useOverlays, type DialogOptions } from '@/components/overlays/OverlayContext';
import { countRecords } from '@/domain/journal';
import { deleteAllData } from '@/stores/deleteAllData';
import { useStores } from '@/stores/stores';

import { useJournalExport } from '../backup/useJournalExport';
import { joinParagraphs } from '../sync/joinParagraphs';
import { Spinner } from '../sync/Spinner';
import { useFailureText } from '../sync/useFailureText';

type Choice = 'sync' | 'export' | 'delete';

/** The result reads the stores when it is called, because a sync changes what there is to lose. */
function useDialogOptions(): () => DialogOptions<Choice> {
  const { t } = useTranslation();
  const { journal, settings, sync } = useStores();
  const getFailureText = useFailureText();

  return () => {
    const { pendingCount, failure } = sync.status.getState();
    const isSignedIn = settings.getState().userSubject !== undefined;
    const hasPendingChanges = isSignedIn && pendingCount > 0;
    const hasRecords = countRecords(journal.getState().journal) > 0;
    const isOffered = { sync: hasPendingChanges, export: hasRecords, delete: true };
    const actions: DialogOptions<Choice>['actions'] = [
      { value: 'sync', label: t('sync.deleteAll.syncFirst') },
      { value: 'export', label: t('sync.exportFirst'), variant: 'outlined' },
      { value: 'delete', label: t('sync.deleteAll.confirm'), variant: 'destructive' },
    ];
    return {
      title: t('sync.deleteAll.title'),
      message: joinParagraphs(
        t(isSignedIn ? 'sync.deleteAll.signedInMessage' : 'sync.deleteAll.message'),
        hasPendingChanges && t('sync.deleteAll.pending', { count: pendingCount }),
        hasPendingChanges && failure && getFailureText(failure),
      ),
      actions: actions.filter(({ value }) => isOffered[value]),
    };
  };
}

export function DeleteAllDataRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stores = useStores();
  const { showDialog, showSnackbar } = useOverlays();
  const { exportJournal } = useJournalExport();
  const getDialogOptions = useDialogOptions();
  const [isBusy, setIsBusy] = useState(false);

  async function runWhileBusy(operation: () => Promise<unknown>): Promise<void> {
    setIsBusy(true);
    await operation().finally(() => setIsBusy(false));
  }

  async function deleteData(): Promise<void> {
    try {
      await deleteAllData(stores);
      showSnackbar(t('sync.deleteAll.done'));
    } catch (error) {
      console.error('Failed to delete all data', error);
      showSnackbar(t('common.deleteFailed'));
    }
  }

  async function confirmDeletion(): Promise<void> {
    const operations = {
      sync: () => stores.sync.setSyncEnabled(true),
      export: exportJournal,
      delete: deleteData,
    };
    const choice = await showDialog(getDialogOptions());
    if (choice === undefined) {
      return;
    }
    await runWhileBusy(operations[choice]);
    // Asks again after a sync or an export, unless the user has moved to another screen.
    if (choice !== 'delete' && navigation.isFocused()) {
      await confirmDeletion();
    }
  }

  return (
    <ListRow
      title={t('sync.deleteAll.label')}
      titleColor="error"
      leading={<IconTile icon={Trash} tone="error" />}
      trailing={isBusy && <Spinner accessibilityLabel={t('common.loading')} />}
      onPress={isBusy ? undefined : confirmDeletion}
    />
  );
}
