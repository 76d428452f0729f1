import { useWindowDimensions } from 'react-native';

const WIDE_MIN_WIDTH = 640;

/** @returns {'phone' | 'tablet' | 'landscape'} 'phone' and 'tablet' are upright; 'landscape' is either on its side. */
export function useWindowLayout() {
  const { height, width } = useWindowDimensions();

  if (width < WIDE_MIN_WIDTH) {
    return 'phone';
  }

  return width > height ? 'landscape' : 'tablet';
}
