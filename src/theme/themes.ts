import { darkPalette, lightPalette, type ColorName, type Palette } from './palettes';
import { radius, sizes, spacing, typography } from './tokens';

export interface Theme {
  isDark: boolean;
  colors: Palette;
  /** Values for the `boxShadow` style property. */
  shadows: { card: string; floating: string; thumb: string };
  spacing: typeof spacing;
  radius: typeof radius;
  sizes: typeof sizes;
  typography: typeof typography;
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightPalette,
  shadows: {
    card: '0 2px 10px rgba(46, 24, 110, 0.05)',
    floating: '0 8px 24px rgba(46, 24, 110, 0.2)',
    thumb: '0 1px 5px rgba(0, 0, 0, 0.3)',
  },
  spacing,
  radius,
  sizes,
  typography,
};

export const darkTheme: Theme = {
  ...lightTheme,
  isDark: true,
  colors: darkPalette,
  shadows: {
    ...lightTheme.shadows,
    card: '0 2px 10px rgba(0, 0, 0, 0.15)',
    floating: '0 8px 24px rgba(0, 0, 0, 0.55)',
  },
};

export type Tone = 'neutral' | 'primary' | 'info' | 'success' | 'warning' | 'danger';

/** Each tone's foreground and the subtle fill on which it has a contrast of at least 4.5:1. */
export const toneColors: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'textMuted', background: 'surfaceMuted' },
  primary: { foreground: 'primary', background: 'primarySubtle' },
  info: { foreground: 'info', background: 'infoSubtle' },
  success: { foreground: 'success', background: 'successSubtle' },
  warning: { foreground: 'warning', background: 'warningSubtle' },
  danger: { foreground: 'danger', background: 'dangerSubtle' },
};
