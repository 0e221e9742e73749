import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme, type ColorName } from '@/theme';

interface IconProps {
  source: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control around it carries the accessibility label. */
export function Icon({ source: Source, color = 'onSurface', size = 20 }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Source color={colors[color]} size={size} />
    </View>
  );
}
