import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Caption } from '@/components/display/Caption';
import { ProgressBar } from '@/components/display/ProgressBar';
import { useFormatters } from '@/i18n/FormattersContext';
import { joinDetails } from '@/i18n/textFormatters';
import { SPACING } from '@/theme';

export function TaskProgress({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const { formatPercent } = useFormatters();
  return (
    <View style={styles.container}>
      <Caption aria-hidden>{joinDetails(label, formatPercent(Math.round(fraction * 100)))}</Caption>
      <ProgressBar fraction={fraction} accessibilityLabel={label} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
});
