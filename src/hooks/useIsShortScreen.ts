import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 740;

/** Tells a screen that must not scroll to use its smaller sizes. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
