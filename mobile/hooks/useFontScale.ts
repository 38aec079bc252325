import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '@/constants/theme';

/** The window width that a row with a name and several values needs at a font scale of 1. */
const MIN_ROW_LAYOUT_WIDTH = 350;

/** Returns the factor by which the system's text size setting scales the app's text. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

/** Whether rows must stack their parts, because the text is large for the window's width. */
export function useIsStackedLayout(): boolean {
  return useWindowDimensions().width / useFontScale() < MIN_ROW_LAYOUT_WIDTH;
}
