/** Tailwind reads this file, so `bg-surface` in a class and `colors.surface` in code agree. */
export const colors = {
  ground: '#1a0f1f',
  surface: '#26172d',
  raised: '#33213b',
  highest: '#432d4d',
  scrim: '#000000',
  text: '#f8ecf2',
  secondary: '#c9b6c6',
  accent: '#ffb74a',
  'on-accent': '#2e1800',
  success: '#4fdcc0',
  danger: '#ff8f87',
  bubble: '#5c3350',
  'hero-start': '#4a2d73',
  'hero-end': '#7a3553',
  pink: '#ff7aa8',
  blue: '#8ec5ff',
  violet: '#c9a7ff',
  lime: '#b9e86b',
  coral: '#ffa184',
  cyan: '#6fe3ff',
  lemon: '#f3e56e',
  orchid: '#f29bf0',
  leaf: '#7fdc8c',
  sand: '#e3c9a0',
} as const;

export type Color = keyof typeof colors;

/** From the top left to the bottom right. Secondary text keeps a contrast of 4.5 on every end. */
export const gradients = {
  dusk: [colors['hero-start'], colors['hero-end']],
  dawn: ['#3d3a78', '#7c3a2c'],
  day: ['#1f4a80', '#66461f'],
  night: ['#111738', '#2a2760'],
  cloud: ['#323c52', '#4b4a5c'],
  rain: ['#16323f', '#24496b'],
  storm: ['#1c1c2e', '#433764'],
  money: ['#174a47', '#332f5e'],
  rose: ['#7a2447', '#4d1f3a'],
  lamp: ['#6b3d12', '#43202a'],
  chai: ['#5e3a22', '#33213b'],
} as const;

export type Gradient = keyof typeof gradients;

/** Each weight is a family of its own, named after its file in `assets/fonts`. */
export const fonts = {
  body: 'Inter-Regular',
  italic: 'Inter-Italic',
  strong: 'Inter-SemiBold',
  title: 'Manrope-Bold',
  display: 'Manrope-ExtraBold',
} as const;

/** @public Size and line height. Under 1.3 times the size, a line clips Devanagari's vowel signs. */
export const fontSizes = {
  xs: ['12px', '16px'],
  sm: ['14px', '20px'],
  base: ['16px', '22px'],
  xl: ['20px', '28px'],
  '2xl': ['28px', '38px'],
  '3xl': ['40px', '52px'],
};

export const shadows = {
  glow: { boxShadow: `0 4px 20px ${colors.accent}40` },
  floating: { boxShadow: '0 8px 24px #00000066' },
} as const;
