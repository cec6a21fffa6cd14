import { useWindowDimensions } from 'react-native';

const MAX_REGULAR_FONT_SCALE = 1.35;

/** True at the accessibility text sizes, where two texts no longer fit side by side and are stacked instead. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
