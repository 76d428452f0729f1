import { useWindowDimensions } from 'react-native';

const FULL_HERO_MIN_HEIGHT = 700;

export function useIsShortWindow() {
  return useWindowDimensions().height < FULL_HERO_MIN_HEIGHT;
}
