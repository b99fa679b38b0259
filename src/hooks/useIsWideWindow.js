import { useWindowDimensions } from 'react-native';
import { SIZES } from '../constants/theme';

// True when the content column does not reach the window's edges.
export function useIsWideWindow() {
  return useWindowDimensions().width > SIZES.maxContentWidth;
}
