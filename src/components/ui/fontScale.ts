import { createContext } from 'react';
import { useWindowDimensions } from 'react-native';

/** The limit for bars that do not scroll, which would otherwise leave no room for the content. */
export const BAR_MAX_FONT_SCALE = 1.3;

const LARGE_TEXT_MIN_FONT_SCALE = 1.4;

/** Limits how far the text, inputs and inline icons below it follow the system text size. */
export const MaxFontScaleContext = createContext(2);

/** True when the system text size calls for stacked layouts and untruncated text. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_TEXT_MIN_FONT_SCALE;
}
