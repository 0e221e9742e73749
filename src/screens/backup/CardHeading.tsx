import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Caption } from '@/components/display/Caption';
import { IconTile } from '@/components/display/IconTile';
import { Text } from '@/components/display/Text';
import { SPACING } from '@/theme';

interface CardHeadingProps {
  icon: LucideIcon;
  title: string;
  subtitle: string;
}

export function CardHeading({ icon, title, subtitle }: CardHeadingProps): ReactNode {
  return (
    <View style={styles.row}>
      <IconTile icon={icon} />
      <View style={styles.texts}>
        <Text variant="section" role="heading">
          {title}
        </Text>
        <Caption>{subtitle}</Caption>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
