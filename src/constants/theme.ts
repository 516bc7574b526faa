import type { ChildColor } from '../types';

const dark = {
  page: '#121212',
  card: '#1E1E1E',
  raised: '#2C2C2C',
  text: '#FFFFFF',
  secondary: '#AAAAAA',
  hint: '#939393',
  accent: '#4492FF',
  accentFill: '#0071EE',
  danger: '#FF594A',
  dangerFill: '#E81C18',
  onFill: '#FFFFFF',
  outline: '#757575',
  overdue: '#F8C2B6',
  overdueFill: '#42271F',
  banner: '#F7E7B6',
  bannerFill: '#42381A',
  backdrop: '#000000B3',
};

export type Colors = typeof dark;

const light: Colors = {
  page: '#F2F2F7',
  card: '#FFFFFF',
  raised: '#E9E9EE',
  text: '#121212',
  secondary: '#555555',
  hint: '#666666',
  accent: '#0065D6',
  accentFill: '#0065D6',
  danger: '#D50007',
  dangerFill: '#D50007',
  onFill: '#FFFFFF',
  outline: '#858585',
  overdue: '#9A2A0A',
  overdueFill: '#FFE4DC',
  banner: '#6B4F00',
  bannerFill: '#FFF5D7',
  backdrop: '#00000080',
};

export type Scheme = 'dark' | 'light';

export const COLORS: Record<Scheme, Colors> = { dark, light };

export const CHILD_SHADES: Record<ChildColor, Record<Scheme, string>> = {
  red: { dark: '#D2505A', light: '#94002E' },
  orange: { dark: '#E98A34', light: '#A84E23' },
  gold: { dark: '#F3DA39', light: '#A18300' },
  green: { dark: '#88E59B', light: '#43925E' },
  teal: { dark: '#009592', light: '#006563' },
  blue: { dark: '#79B4FF', light: '#004CA4' },
  violet: { dark: '#9E5FEF', light: '#966FD8' },
  pink: { dark: '#FFB2D2', light: '#D3558B' },
};

/** Each is both a file name, which Android goes by, and a PostScript name, which iOS goes by. */
export const FONTS = { regular: 'Inter-Regular', strong: 'Inter-SemiBold' } as const;

export const TYPE = {
  title: { fontSize: 24, lineHeight: 30 },
  heading: { fontSize: 18, lineHeight: 24 },
  body: { fontSize: 16, lineHeight: 22 },
  small: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16 },
} as const;

export const SPACE = { gutter: 20, card: 16, gap: 12, tight: 8, hair: 4 } as const;
export const RADIUS = { card: 16, input: 14, sheet: 20 } as const;
export const SIZE = { target: 48, field: 52, addButton: 60, stripe: 6 } as const;
