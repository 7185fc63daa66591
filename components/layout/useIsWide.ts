import { useWindowDimensions } from 'react-native';

/** Whether there is room for a panel beside the page, as on a tablet. */
export function useIsWide(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= 700 && height >= 500;
}
