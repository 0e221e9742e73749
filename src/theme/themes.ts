import type { Theme as NavigationTheme } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  useTheme as usePaperTheme,
  type MD3Theme,
} from 'react-native-paper';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';
import { FONT_FAMILIES } from './typography';

export type Theme = Omit<MD3Theme, 'colors'> & { colors: Colors };

const MEDIUM_FONT = { fontFamily: FONT_FAMILIES.medium, fontWeight: 'normal' } as const;
const BOLD_FONT = { fontFamily: FONT_FAMILIES.bold, fontWeight: 'normal' } as const;
const PAPER_FONTS = configureFonts({ config: MEDIUM_FONT });

export const LIGHT_THEME: Theme = { ...MD3LightTheme, fonts: PAPER_FONTS, colors: LIGHT_COLORS };
export const DARK_THEME: Theme = { ...MD3DarkTheme, fonts: PAPER_FONTS, colors: DARK_COLORS };

export function useTheme(): Theme {
  return usePaperTheme().dark ? DARK_THEME : LIGHT_THEME;
}

/** Builds a style sheet for each theme once, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(defineStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(defineStyles(DARK_COLORS));
  return function useStyles() {
    return useTheme().dark ? darkStyles : lightStyles;
  };
}

export function toNavigationTheme({ dark, colors }: Theme): NavigationTheme {
  return {
    dark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.error,
    },
    fonts: { regular: MEDIUM_FONT, medium: MEDIUM_FONT, bold: BOLD_FONT, heavy: BOLD_FONT },
  };
}
