import { useWindowDimensions } from 'react-native';

/** In dp, at a font scale of 1. */
const MIN_REGULAR_WIDTH = 330;

/** Returns true if the window is narrow for its text: a small phone, or a large font scale. */
export function useIsCompactLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
