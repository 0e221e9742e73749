const LIGHT_PALETTE = {
  background: '#FAF6EE',
  backgroundTinted: '#DDEAF7',
  surface: '#FFFDF9',
  onSurface: '#18233A',
  onSurfaceVariant: '#636875',
  outline: '#8A8E99',
  outlineVariant: '#E7E0D2',
  primary: '#1D5BA6',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DDEAF7',
  secondary: '#D9700A',
  secondaryContainer: '#FFE8CB',
  onSecondaryContainer: '#9A4E00',
  tertiary: '#7048B5',
  tertiaryContainer: '#ECE3FA',
  success: '#1F7343',
  successContainer: '#DBF0DF',
  error: '#B9322B',
  errorContainer: '#FBE2DE',
  noteSurface: '#FFF2AE',
  cardDecoration: '#EBD6A8',
  illustrationBackground: '#DDEAF7',
  inversePrimary: '#8DBDF5',
  shadow: 'rgba(60, 45, 20, 0.09)',
  backdrop: 'rgba(24, 35, 58, 0.45)',
};

type Palette = typeof LIGHT_PALETTE;

const DARK_PALETTE: Palette = {
  background: '#121824',
  backgroundTinted: '#14233A',
  surface: '#1D2635',
  onSurface: '#F1EDE4',
  onSurfaceVariant: '#A4ACBA',
  outline: '#778196',
  outlineVariant: '#303B4E',
  primary: '#8DBDF5',
  onPrimary: '#0D2340',
  primaryContainer: '#213A5C',
  secondary: '#F9A64A',
  secondaryContainer: '#43301A',
  onSecondaryContainer: '#FFC382',
  tertiary: '#C3A6F5',
  tertiaryContainer: '#33294B',
  success: '#7FD49E',
  successContainer: '#1B3A2B',
  error: '#FF9C92',
  errorContainer: '#472523',
  noteSurface: '#403A1E',
  cardDecoration: '#7D7052',
  illustrationBackground: '#4A6A96',
  inversePrimary: '#1D5BA6',
  shadow: 'rgba(0, 0, 0, 0.3)',
  backdrop: 'rgba(0, 0, 0, 0.6)',
};

/** Derives the remaining MD3 roles, so that no Paper component falls back to its default purple. */
function completeColors(palette: Palette) {
  return {
    ...palette,
    onBackground: palette.onSurface,
    onPrimaryContainer: palette.primary,
    onSecondary: palette.onPrimary,
    onTertiary: palette.onPrimary,
    onTertiaryContainer: palette.tertiary,
    onError: palette.onPrimary,
    onErrorContainer: palette.error,
    surfaceVariant: palette.outlineVariant,
    surfaceDisabled: palette.outlineVariant,
    onSurfaceDisabled: palette.outline,
    inverseSurface: palette.onSurface,
    inverseOnSurface: palette.surface,
    scrim: palette.backdrop,
    elevation: {
      level0: 'transparent',
      level1: palette.surface,
      level2: palette.surface,
      level3: palette.surface,
      level4: palette.surface,
      level5: palette.surface,
    },
  };
}

export const LIGHT_COLORS = completeColors(LIGHT_PALETTE);
export const DARK_COLORS = completeColors(DARK_PALETTE);

export type Colors = typeof LIGHT_COLORS;
export type ColorName = Exclude<keyof Colors, 'elevation'>;

/** Foreground and background pairs with WCAG AA contrast, for badges, tags and icon tiles. */
export const TONES = {
  primary: { foreground: 'primary', background: 'primaryContainer' },
  secondary: { foreground: 'onSecondaryContainer', background: 'secondaryContainer' },
  tertiary: { foreground: 'tertiary', background: 'tertiaryContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
  neutral: { foreground: 'onSurface', background: 'outlineVariant' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;

/** Drawn objects have the same colors in both themes. */
export const ILLUSTRATION_COLORS = {
  outline: '#18233A',
  page: '#FFFDF9',
  line: '#1D5BA6',
  redRubber: '#E2483D',
  blackRubber: '#262B33',
  highlight: '#F9D3CE',
  wood: '#E9C48A',
  ball: '#D9700A',
  gold: '#F6C445',
} as const;
