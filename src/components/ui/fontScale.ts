import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';

export const MAX_FONT_SCALE = 2;
/** The limit for bars that do not scroll, which would otherwise leave no room for the content. */
export const BAR_MAX_FONT_SCALE = 1.3;

const LARGE_TEXT_MIN_FONT_SCALE = 1.4;

/** Limits how far the text, inputs and inline icons below it follow the system text size. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** True when the text size, within the current limit, calls for stacked layouts and more lines. */
export function useIsLargeText(): boolean {
  const { fontScale } = useWindowDimensions();
  return Math.min(fontScale, useContext(MaxFontScaleContext)) >= LARGE_TEXT_MIN_FONT_SCALE;
}
