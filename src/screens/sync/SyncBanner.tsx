import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TextButton } from '@/components/controls/TextButton';
import { Icon } from '@/components/display/Icon';
import { Text } from '@/components/display/Text';
import { useSetting } from '@/stores/hooks';
import { useStores } from '@/stores/stores';
import { useSyncStatus } from '@/stores/useSyncStatus';
import type { Failure } from '@/sync/failures';
import { COMPACT_FONT_SCALE, createThemedStyles, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme';

import { Spinner } from './Spinner';
import { useFailureText } from './useFailureText';

function BannerAction({ failure }: { failure: Failure }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sync } = useStores();
  const isSyncing = useSyncStatus('isSyncing');
  if (failure.reason === 'signInRequired') {
    return (
      <TextButton label={t('sync.signInAgain')} onPress={() => navigation.navigate('SignIn')} />
    );
  }
  return isSyncing ? (
    <Spinner accessibilityLabel={t('sync.state.syncing')} />
  ) : (
    <TextButton label={t('sync.retry')} onPress={sync.requestSync} />
  );
}

export function SyncBanner(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const getFailureText = useFailureText();
  const isEnabled = useSetting('syncEnabled');
  const failure = useSyncStatus('failure');
  if (!isEnabled || !failure) {
    return null;
  }
  // The banner does not scroll, so its text grows less than body text.
  return (
    <View role="alert" aria-live="polite" style={styles.banner}>
      <View style={styles.heading}>
        <Icon source={CloudAlert} color="onSecondaryContainer" />
        <Text variant="labelBold" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.title}>
          {t('sync.state.failed')}
        </Text>
        <BannerAction failure={failure} />
      </View>
      <Text variant="caption" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.reason}>
        {getFailureText(failure)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    marginHorizontal: SPACING.lg,
    marginVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.secondaryContainer,
  },
  heading: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACING.sm,
  },
  title: { flexGrow: 1 },
  reason: { marginTop: -SPACING.sm, pointerEvents: 'none' },
}));
