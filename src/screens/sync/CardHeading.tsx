import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/display/IconTile';
import { Text } from '@/components/display/Text';
import { SPACING, type Tone } from '@/theme';

interface CardHeadingProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
}

export function CardHeading({ icon, tone, title }: CardHeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      <IconTile icon={icon} tone={tone} />
      <Text variant="header" role="heading" aria-live="polite" style={styles.title}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
