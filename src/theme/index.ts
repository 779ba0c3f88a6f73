export { createNavigationTheme } from './createNavigationTheme';
export { createThemedStyles } from './createThemedStyles';
export type { ColorName } from './palettes';
export { ThemeProvider, useTheme } from './ThemeProvider';
export { toneColors, type Tone } from './themes';
export {
  contentColumn,
  durationsMs,
  fontFamilies,
  radius,
  sizes,
  spacing,
  typography,
  type FontWeight,
  type TextVariant,
} from './tokens';
