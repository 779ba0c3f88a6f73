import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import type { Theme } from './themes';

/** Gives the navigators the app's colors, so transitions do not flash the default background. */
export function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.primarySolid,
    },
  };
}
