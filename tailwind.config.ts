import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

import { FONTS, type Palette, PALETTES, RADII, READING_WIDTH, SPACING } from './theme/tokens';

function mapValues<T>(
  tokens: Record<string, T>,
  toCss: (value: T, name: string) => string,
): Record<string, string> {
  return Object.fromEntries(
    Object.entries(tokens).map(([name, value]) => [name, toCss(value, name)]),
  );
}

/** Colours are CSS variables, so that one class serves both light and dark. */
function variables(palette: Palette): Record<string, string> {
  return Object.fromEntries(Object.entries(palette).map(([name, color]) => [`--${name}`, color]));
}

export default {
  content: { relative: true, files: ['./{app,components,features,providers}/**/*.tsx'] },
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- its type file is not a module
  presets: [require('nativewind/preset')],
  theme: {
    extend: {
      colors: mapValues(PALETTES.light, (_, name) => `var(--${name})`),
      borderRadius: mapValues(RADII, (radius) => `${radius}px`),
      spacing: mapValues(SPACING, (space) => `${space}px`),
      maxWidth: { reading: `${READING_WIDTH}px` },
      fontFamily: FONTS,
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': variables(PALETTES.light),
        '@media (prefers-color-scheme: dark)': { ':root': variables(PALETTES.dark) },
      }),
    ),
  ],
} satisfies Config;
