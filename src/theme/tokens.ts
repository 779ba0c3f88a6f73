export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, row: 14, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { tag: 8, control: 14, card: 20, sheet: 28, pill: 999 } as const;

export const sizes = {
  avatar: 46,
  iconTile: 40,
  chip: 36,
  control: 52,
  touchTarget: 44,
  /** Content is centered at this width on tablets. */
  maxContentWidth: 640,
  /** Content in two columns is centered at this width. */
  maxWideContentWidth: 1080,
  /** The width of a list that has its selected item beside it. */
  listPaneWidth: 380,
} as const;

/** Fills a phone's width, and is centered on a tablet. */
export const contentColumn = { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' } as const;

export const durationsMs = { press: 100, toggle: 180, fade: 240, pulse: 900 } as const;

/** Each value is both a file name in assets/fonts (Android) and a PostScript name (iOS). */
export const fontFamilies = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const typography = {
  hero: { fontFamily: fontFamilies.bold, fontSize: 40, lineHeight: 48, letterSpacing: -1 },
  display: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  title: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  headline: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  footnote: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
  tag: { fontFamily: fontFamilies.semibold, fontSize: 12, lineHeight: 16 },
  section: {
    fontFamily: fontFamilies.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  tabLabel: { fontFamily: fontFamilies.medium, fontSize: 11, lineHeight: 14 },
} as const;

export type FontWeight = keyof typeof fontFamilies;
export type TextVariant = keyof typeof typography;
