import { Platform } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { HEADER_HEIGHT } from './HeaderBar';
import { useKeyboardHeight } from './useKeyboardHeight';

const SMALLEST_SHEET = 170;
const PAGE_GLIMPSE = 90;

/** Sizes a sheet that shares the screen with a page. With the keyboard up it shrinks, so that some page still shows. */
export function useSharedSheet(share: number): { height: number; covered: number } {
  const screen = useSafeAreaFrame().height;
  const { top, bottom } = useSafeAreaInsets();
  const reported = useKeyboardHeight();
  // Android leaves its navigation bar out of the keyboard's height.
  const keyboard = reported > 0 && Platform.OS === 'android' ? reported + bottom : reported;
  const room = screen - top - HEADER_HEIGHT - keyboard - PAGE_GLIMPSE;
  const height = Math.round(Math.max(SMALLEST_SHEET, Math.min(screen * share, room)));
  return { height, covered: height + keyboard };
}
