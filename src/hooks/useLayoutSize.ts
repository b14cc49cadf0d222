import { useWindowDimensions } from 'react-native';

/** The narrowest window, in unscaled text points, that side-by-side layouts are designed for. */
const MIN_TEXT_WIDTH = 290;
const MIN_THREE_COLUMN_WIDTH = 350;

/** True when the user's font size calls for stacking what otherwise sits side by side. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_TEXT_WIDTH;
}

/** True on a small phone, or with larger text, where a row has room for two columns at most. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_THREE_COLUMN_WIDTH;
}
