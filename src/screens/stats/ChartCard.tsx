import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Caption } from '@/components/display/Caption';
import { Text } from '@/components/display/Text';
import { Card } from '@/components/layout/Card';
import { SPACING } from '@/theme';

interface ChartCardProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** Shown at the end of the title row. */
  total?: string;
}

export function ChartCard({ title, subtitle, total, children }: ChartCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <View>
        <View style={styles.titleRow}>
          <Text variant="section" role="heading" style={styles.title}>
            {title}
          </Text>
          {total !== undefined && (
            <Text variant="section" color="primary">
              {total}
            </Text>
          )}
        </View>
        <Caption>{subtitle}</Caption>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  title: { flexShrink: 1 },
});
