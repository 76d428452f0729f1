import { useWindowDimensions } from 'react-native';

// A 320 pt window is below it from 120% text, and a 390 pt window from 145%.
const MIN_SCALED_WIDTH = 270;

/** Whether large text needs the width that a decorative icon would take. */
export function useIsNarrowWindow() {
  const { fontScale, width } = useWindowDimensions();

  return width / fontScale < MIN_SCALED_WIDTH;
}
