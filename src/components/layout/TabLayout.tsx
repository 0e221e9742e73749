import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING, useIsNarrowScreen, useTheme } from '@/theme';

import { Text } from '../display/Text';

interface TabLayoutProps extends PropsWithChildren {
  title: string;
  /** A short line above the title. */
  overline?: string;
  actions?: ReactNode;
  background?: 'background' | 'backgroundTinted';
}

export function TabLayout({
  title,
  overline,
  actions,
  background = 'background',
  children,
}: TabLayoutProps): ReactNode {
  const { colors } = useTheme();
  const isNarrow = useIsNarrowScreen();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top, backgroundColor: colors[background] }]}>
      <View style={styles.header}>
        <View style={styles.titles}>
          {overline !== undefined && (
            <Text variant="captionBold" color="primary">
              {overline}
            </Text>
          )}
          <Text variant={isNarrow ? 'header' : 'title'} role="heading">
            {title}
          </Text>
        </View>
        <View style={styles.actions}>{actions}</View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    minHeight: 60,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  titles: { flexShrink: 1 },
  actions: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
});
