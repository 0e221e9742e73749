/** PostScript names. Android ignores a custom font that has a `fontWeight`, so none is ever set. */
export const FONT_FAMILIES = {
  medium: 'RoundedMplus1c-Medium',
  bold: 'RoundedMplus1c-ExtraBold',
  /** Lacks letters such as č and ł, so it is never used for names. */
  script: 'YuseiMagic-Regular',
} as const;

export const TEXT_VARIANTS = {
  scoreLarge: { fontFamily: FONT_FAMILIES.bold, fontSize: 46, lineHeight: 56 },
  score: { fontFamily: FONT_FAMILIES.bold, fontSize: 40, lineHeight: 48 },
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 28, lineHeight: 36 },
  header: { fontFamily: FONT_FAMILIES.bold, fontSize: 20, lineHeight: 26 },
  rowScore: { fontFamily: FONT_FAMILIES.bold, fontSize: 18, lineHeight: 23 },
  section: { fontFamily: FONT_FAMILIES.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONT_FAMILIES.medium, fontSize: 15, lineHeight: 21 },
  bodyBold: { fontFamily: FONT_FAMILIES.bold, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: FONT_FAMILIES.medium, fontSize: 14, lineHeight: 19 },
  labelBold: { fontFamily: FONT_FAMILIES.bold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: FONT_FAMILIES.medium, fontSize: 13, lineHeight: 18 },
  captionBold: { fontFamily: FONT_FAMILIES.bold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: FONT_FAMILIES.medium, fontSize: 12, lineHeight: 16 },
  smallBold: { fontFamily: FONT_FAMILIES.bold, fontSize: 12, lineHeight: 16 },
  scriptLabel: { fontFamily: FONT_FAMILIES.script, fontSize: 14, lineHeight: 20 },
  script: { fontFamily: FONT_FAMILIES.script, fontSize: 16, lineHeight: 23 },
  scriptHeading: { fontFamily: FONT_FAMILIES.script, fontSize: 19, lineHeight: 26 },
  scriptFigure: { fontFamily: FONT_FAMILIES.script, fontSize: 26, lineHeight: 34 },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;
