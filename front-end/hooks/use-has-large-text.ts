import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.3;

/** With large text, controls that share a row are stacked or shortened. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
