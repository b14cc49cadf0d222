import { useWindowDimensions } from 'react-native';

/** The narrowest window, in unscaled text points, that side-by-side layouts are designed for. */
const MIN_TEXT_WIDTH = 290;

/** True when the user's font size calls for stacking what otherwise sits side by side. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_TEXT_WIDTH;
}
