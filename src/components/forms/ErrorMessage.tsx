import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { use, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import * as limits from '@/domain/limits';
import type { ValidationCode } from '@/domain/validation';
import { SPACING } from '@/theme';

import { FormScrollContext } from './FormScrollContext';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';

export function ErrorMessage({ message }: { message: string }): ReactNode {
  const viewRef = useRef<View>(null);
  const formScroll = use(FormScrollContext);

  useEffect(() => formScroll?.registerError(viewRef), [formScroll]);
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  return (
    <View ref={viewRef} accessible role="alert" style={styles.row}>
      <Icon source={CircleAlert} color="error" size={16} />
      <Text variant="caption" color="error" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

/** Renders nothing without a code. A message can interpolate any constant of `domain/limits`. */
export function ValidationMessage({ code }: { code: ValidationCode | undefined }): ReactNode {
  const { t } = useTranslation();
  return code && <ErrorMessage message={t(`validation.${code}`, { ...limits })} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  message: { flexShrink: 1 },
});
