import { PixelRatio, useWindowDimensions } from 'react-native';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { badge: 8, input: 12, button: 14, card: 16, sheet: 24, round: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

/** Reanimated skips these animations when the system's Reduce Motion setting is on. */
export const MOTION_MS = { short: 150, medium: 220, long: 300 } as const;

/** For text in a fixed grid or badge, which cannot reflow at 200% font size. */
export const COMPACT_FONT_SCALE = 1.25;

/** For the width of a block of text, which grows with the system's font size. */
export function scaleWithFont(width: number): number {
  return width * PixelRatio.getFontScale();
}

const MIN_REGULAR_WIDTH = 350;

/** True on a 320 pt screen, and on a wider one with a large font. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
