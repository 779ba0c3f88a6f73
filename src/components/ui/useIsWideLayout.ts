import { useWindowDimensions } from 'react-native';

const WIDE_LAYOUT_MIN_WIDTH = 740;

/** True when the window has room for two columns at the current text size. */
export function useIsWideLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width >= WIDE_LAYOUT_MIN_WIDTH * Math.max(fontScale, 1);
}
