import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme';

export interface VersusSide {
  avatars: ReactNode;
  names: ReactNode;
}

interface VersusLayoutProps extends PropsWithChildren {
  ownSide: VersusSide;
  opposingSide: VersusSide;
}

/** Two sides with `children` between their avatars. Each side's names have half the width. */
export function VersusLayout({ ownSide, opposingSide, children }: VersusLayoutProps): ReactNode {
  return (
    <View>
      <View style={styles.avatarRow}>
        <View style={styles.avatars}>{ownSide.avatars}</View>
        {children}
        <View style={[styles.avatars, styles.opposingAvatars]}>{opposingSide.avatars}</View>
      </View>
      <View style={styles.nameRow}>
        <View style={styles.ownNames}>{ownSide.names}</View>
        <View style={styles.opposingNames}>{opposingSide.names}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  avatarRow: { flexDirection: 'row', alignItems: 'flex-end', marginBottom: SPACING.xs },
  avatars: { flex: 1, flexDirection: 'row' },
  opposingAvatars: { justifyContent: 'flex-end' },
  nameRow: { flexDirection: 'row', gap: SPACING.lg },
  ownNames: { flex: 1, gap: 2, alignItems: 'flex-start' },
  opposingNames: { flex: 1, gap: 2, alignItems: 'flex-end' },
});
