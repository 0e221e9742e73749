import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, type Tone } from '@/theme';

import { Caption } from '../display/Caption';
import { IconTile } from '../display/IconTile';
import { Text } from '../display/Text';

interface CardHeadingProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  subtitle?: string;
}

export function CardHeading({ icon, tone, title, subtitle }: CardHeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.texts}>
        <Text
          variant={subtitle ? 'section' : 'header'}
          role="heading"
          accessibilityLiveRegion="polite"
        >
          {title}
        </Text>
        <Caption>{subtitle}</Caption>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
