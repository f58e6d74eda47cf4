import { useWindowDimensions } from 'react-native';

const REGULAR_WINDOW_WIDTH = 375;

export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width < REGULAR_WINDOW_WIDTH;
}
