import { useWindowDimensions } from 'react-native';

/** Whether there is room for a panel beside the page, as on a tablet. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= 700;
}
