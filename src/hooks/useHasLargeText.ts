import { useWindowDimensions } from 'react-native';

import { MAX_FIGURE_FONT_SCALE } from '../theme';

/** Tells a row to stack its parts, because the system's text size leaves no room for them side by side. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_FIGURE_FONT_SCALE;
}
