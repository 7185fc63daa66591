import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { type Palette, PALETTES } from './tokens';

export type PaperTheme = MD3Theme & { palette: Palette };

/** Replaces every Material colour that Paper's components show with one of the tokens. */
function themed(base: MD3Theme, palette: Palette): PaperTheme {
  const { surface, ink, quiet, accent, well, line } = palette;
  const opposite = base.dark ? PALETTES.light : PALETTES.dark;
  const raised = base.dark ? well : surface;
  return {
    ...base,
    palette,
    fonts: configureFonts({ config: { fontFamily: 'System', letterSpacing: 0 } }),
    colors: {
      ...base.colors,
      primary: accent,
      onPrimary: palette['on-accent'],
      primaryContainer: palette['accent-soft'],
      onPrimaryContainer: accent,
      secondary: accent,
      secondaryContainer: palette['accent-soft'],
      onSecondaryContainer: accent,
      background: palette.ground,
      onBackground: ink,
      surface,
      onSurface: ink,
      surfaceVariant: well,
      onSurfaceVariant: quiet,
      outline: line,
      outlineVariant: line,
      error: palette.danger,
      inverseSurface: opposite.well,
      inverseOnSurface: opposite.ink,
      inversePrimary: opposite.accent,
      backdrop: 'rgba(0, 0, 0, 0.5)',
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: raised,
        level3: surface,
        level4: raised,
        level5: raised,
      },
    },
  };
}

export const PAPER_THEMES = {
  light: themed(MD3LightTheme, PALETTES.light),
  dark: themed(MD3DarkTheme, PALETTES.dark),
};
