import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/display/IconTile';
import { ListCard } from '@/components/layout/Card';
import { ListRow } from '@/components/lists/ListRow';
import { useOverlays } from '@/components/overlays/OverlayContext';
import { useSetting } from '@/stores/hooks';
import { useStores } from '@/stores/stores';
import { classifyError, type Failure } from '@/sync/failures';

import { joinParagraphs } from './joinParagraphs';
import { Spinner } from './Spinner';
import { useFailureText } from './useFailureText';

function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const { showDialog, showSnackbar } = useOverlays();
  const { sync } = useStores();

  async function confirmSignOut(): Promise<void> {
    const { pendingCount } = sync.status.getState();
    const isConfirmed = await showDialog({
      title: t('sync.signOut.title'),
      message: joinParagraphs(
        t('sync.signOut.message'),
        pendingCount > 0 && t('sync.signOut.pending', { count: pendingCount }),
      ),
      actions: [{ value: true, label: t('sync.signOut.label') }],
    });
    if (isConfirmed) {
      await sync.signOut();
      showSnackbar(t('sync.signOut.done'));
    }
  }

  return (
    <ListRow
      title={t('sync.signOut.label')}
      leading={<IconTile icon={LogOut} />}
      trailing={null}
      onPress={confirmSignOut}
    />
  );
}

function DeleteAccountRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showDialog, showSnackbar } = useOverlays();
  const { sync } = useStores();
  const getFailureText = useFailureText();
  const [isDeleting, setIsDeleting] = useState(false);

  async function reportFailure(failure: Failure): Promise<void> {
    const shouldSignIn = await showDialog({
      title: t('sync.deleteAccount.failed'),
      message: getFailureText(failure),
      actions:
        failure.reason === 'signInRequired' ? [{ value: true, label: t('sync.signInAgain') }] : [],
      dismissLabel: t('common.close'),
    });
    if (shouldSignIn) {
      navigation.navigate('SignIn');
    }
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await showDialog({
      title: t('sync.deleteAccount.title'),
      message: t('sync.deleteAccount.message'),
      actions: [{ value: true, label: t('sync.deleteAccount.label'), variant: 'destructive' }],
    });
    if (!isConfirmed) {
      return;
    }
    setIsDeleting(true);
    try {
      await sync.deleteAccount().finally(() => setIsDeleting(false));
      showSnackbar(t('sync.deleteAccount.done'));
    } catch (error) {
      await reportFailure(classifyError(error));
    }
  }

  return (
    <ListRow
      title={t('sync.deleteAccount.label')}
      titleColor="error"
      leading={<IconTile icon={UserRoundX} tone="error" />}
      trailing={isDeleting && <Spinner accessibilityLabel={t('common.loading')} />}
      onPress={isDeleting ? undefined : confirmDeletion}
    />
  );
}

export function AccountCard(): ReactNode {
  const { t } = useTranslation();
  const email = useSetting('userEmail');
  return (
    <ListCard>
      <ListRow title={t('sync.account')} subtitle={email} leading={<IconTile icon={Mail} />} />
      <SignOutRow />
      <DeleteAccountRow />
    </ListCard>
  );
}
