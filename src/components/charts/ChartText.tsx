import type { ReactNode } from 'react';
import { Text as SvgText } from 'react-native-svg';

import { FONT_FAMILIES, useTheme } from '@/theme';

import { CHART_FONT_SIZE } from './chartLayout';

/** Half the height of a digit. `alignmentBaseline` differs between platforms. */
const BASELINE_OFFSET = 0.36 * CHART_FONT_SIZE;

interface ChartTextProps {
  x: number;
  /** The vertical center of the text. */
  y: number;
  anchor?: 'middle' | 'end';
  /** A value is bold; an axis label is not. */
  isValue?: boolean;
  fill?: string;
  children: string;
}

export function ChartText({
  x,
  y,
  anchor = 'middle',
  isValue = false,
  fill,
  children,
}: ChartTextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <SvgText
      x={x}
      y={y + BASELINE_OFFSET}
      textAnchor={anchor}
      fontFamily={isValue ? FONT_FAMILIES.bold : FONT_FAMILIES.medium}
      fontSize={CHART_FONT_SIZE}
      fill={fill ?? (isValue ? colors.onSurface : colors.onSurfaceVariant)}
    >
      {children}
    </SvgText>
  );
}
