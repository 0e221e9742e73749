import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { TEXT_VARIANTS, useTheme, type ColorName, type TextVariant } from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

/** As in the system's own text styles, text that is already large grows less than body text. */
function getMaxFontScale(variant: TextVariant): number {
  const { fontSize } = TEXT_VARIANTS[variant];
  if (fontSize > TEXT_VARIANTS.header.fontSize) {
    return 1.2;
  }
  return fontSize > TEXT_VARIANTS.section.fontSize ? 1.6 : 2;
}

export function Text({
  variant = 'body',
  color = 'onSurface',
  align,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[TEXT_VARIANTS[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
