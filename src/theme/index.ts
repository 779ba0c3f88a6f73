export { createNavigationTheme } from './createNavigationTheme';
export { createThemedStyles } from './createThemedStyles';
export type { ColorName } from './palettes';
export { ThemeProvider, useTheme, type ThemePreference } from './ThemeProvider';
export { toneColors, type Theme, type Tone } from './themes';
export {
  durationsMs,
  fontFamilies,
  radius,
  sizes,
  spacing,
  typography,
  type FontWeight,
  type TextVariant,
} from './tokens';
