import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/theme';

import { Text } from '../display/Text';

interface SectionProps extends PropsWithChildren {
  title: string;
  /** Shown at the end of the title row, such as a "See all" button. */
  accessory?: ReactNode;
}

export function Section({ title, accessory, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text variant="section" role="heading" style={styles.title}>
          {title}
        </Text>
        {accessory}
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The header is a full touch target high, which replaces the gap above the section.
  section: { marginTop: -SPACING.sm },
  header: {
    minHeight: MIN_TOUCH_SIZE,
    marginBottom: -SPACING.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  title: { flexShrink: 1 },
  content: { gap: SPACING.sm },
});
