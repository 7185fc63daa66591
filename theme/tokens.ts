const light = {
  ground: '#F2F2F7',
  surface: '#FFFFFF',
  /** Fields and chips. */
  well: '#E9E9EF',
  line: '#D8D8DE',
  ink: '#111114',
  quiet: '#5F5F68',
  accent: '#086B5E',
  'accent-soft': '#D7F0EB',
  'on-accent': '#FFFFFF',
  danger: '#BE2018',
  'danger-soft': '#FDE7E5',
  caution: '#7D4E00',
  'caution-soft': '#FFF2D4',
};

export type ColorName = keyof typeof light;
export type Palette = Record<ColorName, string>;

const dark: Palette = {
  ground: '#000000',
  surface: '#1C1C1E',
  well: '#2E2E32',
  line: '#3C3C40',
  ink: '#FFFFFF',
  quiet: '#A6A6AF',
  accent: '#4FD6BF',
  'accent-soft': '#123A34',
  'on-accent': '#00221D',
  danger: '#FF8078',
  'danger-soft': '#421714',
  caution: '#FFCB5C',
  'caution-soft': '#352A0F',
};

export const PALETTES = { light, dark };

/** The script's page is white paper in both themes, and so are the colours drawn on it. */
export const PAGE_COLORS = { paper: light.surface, selection: light.accent };

export const RADII = { field: 12, card: 18, pill: 28 };

export const SPACING = { gutter: 16, touch: 44 };

/** Lists and forms stop growing at this width on a tablet. */
export const READING_WIDTH = 720;

export const FLOATING_SHADOW = '0px 4px 16px rgba(0, 0, 0, 0.12)';

export const FONTS = { script: 'CourierPrime_400Regular', slug: 'CourierPrime_700Bold' };
