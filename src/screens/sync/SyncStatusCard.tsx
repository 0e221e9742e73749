import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import LogIn from 'lucide-react-native/icons/log-in';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Text } from '@/components/display/Text';
import { Card } from '@/components/layout/Card';
import { CardHeading } from '@/components/layout/CardHeading';
import { DividedRows } from '@/components/lists/DividedRows';
import { toLocalDate } from '@/domain/dates';
import { useFormatters } from '@/i18n/FormattersContext';
import { joinDetails } from '@/i18n/textFormatters';
import { useSetting } from '@/stores/hooks';
import { useStores } from '@/stores/stores';
import { useSyncStatus } from '@/stores/useSyncStatus';
import { SPACING } from '@/theme';

import { TransferProgress } from './TransferProgress';
import { useFailureText } from './useFailureText';
import { useSyncSummary } from './useSyncSummary';

function StatusRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible style={styles.row}>
      <Text color="onSurfaceVariant">{label}</Text>
      <Text variant="bodyBold">{value}</Text>
    </View>
  );
}

function LastSyncRow(): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate, formatTime } = useFormatters();
  const lastSyncAt = useSetting('lastSyncAt');
  const value = lastSyncAt
    ? joinDetails(
        formatRelativeDate(toLocalDate(lastSyncAt), 'short'),
        formatTime(dayjs(lastSyncAt).format('HH:mm')),
      )
    : t('sync.neverSynced');
  return <StatusRow label={t('sync.lastSync')} value={value} />;
}

function SyncButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sync } = useStores();
  const isSyncing = useSyncStatus('isSyncing');
  const requiresSignIn = useSyncStatus('failure')?.reason === 'signInRequired';
  return requiresSignIn ? (
    <Button
      label={t('sync.signInAgain')}
      icon={LogIn}
      onPress={() => navigation.navigate('SignIn')}
    />
  ) : (
    <Button
      label={t('sync.syncNow')}
      icon={RefreshCw}
      isBusy={isSyncing}
      onPress={sync.requestSync}
    />
  );
}

export function SyncStatusCard(): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const getFailureText = useFailureText();
  const { state, icon, tone } = useSyncSummary();
  const failure = useSyncStatus('failure');
  const progress = useSyncStatus('progress');
  const pendingCount = useSyncStatus('pendingCount');
  return (
    <Card hasTape>
      <CardHeading icon={icon} tone={tone} title={t(`sync.state.${state}`)} />
      {failure && <Text>{getFailureText(failure)}</Text>}
      {progress && <TransferProgress progress={progress} />}
      <DividedRows>
        <LastSyncRow />
        <StatusRow label={t('sync.pendingChanges')} value={formatNumber(pendingCount)} />
      </DividedRows>
      {state !== 'off' && <SyncButton />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingVertical: SPACING.md,
  },
});
