import { useTheme } from 'react-native-paper';

import type { PaperTheme } from './paperTheme';
import type { Palette } from './tokens';

/** The current colours, for views that take no class names. */
export function usePalette(): Palette {
  return useTheme<PaperTheme>().palette;
}
