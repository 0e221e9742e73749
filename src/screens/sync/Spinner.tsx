import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '@/theme';

export function Spinner({ accessibilityLabel }: { accessibilityLabel: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <ActivityIndicator accessible accessibilityLabel={accessibilityLabel} color={colors.primary} />
  );
}
