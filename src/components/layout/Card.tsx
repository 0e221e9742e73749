import type { PropsWithChildren, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, RADIUS, SPACING } from '@/theme';

import { DividedRows } from '../lists/DividedRows';

interface CardProps extends PropsWithChildren {
  /** At most one card on a screen has the strip of tape. */
  hasTape?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ hasTape = false, style, children }: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, hasTape && styles.tapedCard, style]}>
      {hasTape && <View style={styles.tape} />}
      {children}
    </View>
  );
}

/** A card whose children are rows, with a divider between each two. */
export function ListCard({ hasTape, children }: Omit<CardProps, 'style'>): ReactNode {
  const styles = useStyles();
  return (
    <Card hasTape={hasTape} style={styles.listCard}>
      <DividedRows>{children}</DividedRows>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    padding: SPACING.lg,
    gap: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
  listCard: { paddingVertical: 0 },
  tapedCard: { marginTop: SPACING.sm },
  tape: {
    position: 'absolute',
    top: -10,
    alignSelf: 'center',
    width: 68,
    height: 20,
    opacity: 0.85,
    backgroundColor: colors.cardDecoration,
    transform: [{ rotate: '-2deg' }],
  },
}));
