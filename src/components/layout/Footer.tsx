import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, SPACING } from '@/theme';

/** The fixed bar of buttons at the bottom of a form or detail screen. */
export function Footer({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return <View style={[styles.footer, { paddingBottom: bottom + SPACING.sm }]}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.background,
  },
}));
