import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TextButton } from '@/components/controls/TextButton';
import { Caption } from '@/components/display/Caption';
import { MIN_TOUCH_SIZE } from '@/theme';

const RESEND_DELAY_SECONDS = 30;
const MS_PER_SECOND = 1000;

interface ResendButtonProps {
  sentAtMs: number;
  onPress: () => void;
}

/** Reads the clock instead of counting ticks, which pause while the user is in their mail app. */
export function ResendButton({ sentAtMs, onPress }: ResendButtonProps): ReactNode {
  const { t } = useTranslation();
  const [nowMs, setNowMs] = useState(sentAtMs);
  const seconds = RESEND_DELAY_SECONDS - Math.floor((nowMs - sentAtMs) / MS_PER_SECOND);
  const isWaiting = seconds > 0;

  useEffect(() => {
    if (isWaiting) {
      const timer = setInterval(() => setNowMs(Date.now()), MS_PER_SECOND);
      return () => clearInterval(timer);
    }
  }, [isWaiting]);

  return isWaiting ? (
    <View style={styles.countdown}>
      <Caption align="center">{t('sync.signIn.code.resendIn', { seconds })}</Caption>
    </View>
  ) : (
    <TextButton label={t('sync.signIn.code.resend')} icon={RefreshCw} onPress={onPress} />
  );
}

const styles = StyleSheet.create({
  countdown: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
