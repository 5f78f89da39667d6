import type { UpiApp } from './types/records';
import type { Language } from './types/settings';

export const colors = {
  page: '#1a1a1a',
  card: '#2a2a2a',
  field: '#333333',
  border: '#444444',
  selected: '#444444',
  text: '#ffffff',
  secondary: '#cccccc',
  /** Reaches 4.5:1 on `page` and `card` only. Use `secondary` on `field` and `selected`. */
  muted: '#999999',
  onBright: '#111111',
  accent: '#81b0ff',
  moneyIn: '#4caf50',
  moneyOut: '#ff9800',
  danger: '#ff6b6b',
  backdrop: 'rgba(0, 0, 0, 0.7)',
} as const;

export type ColorName = keyof typeof colors;

/** Badge and chart colours; `onBright` text is readable on each. */
export const appColors: Record<UpiApp, string> = {
  phonepe: '#c3a1f5',
  gpay: '#81b0ff',
  paytm: '#5fd4f5',
  bhim: '#ffab7a',
  amazonpay: '#ffd35c',
  bank: '#b8c4cc',
  other: '#6fdcc3',
  none: '#9bd69e',
};

export const spacing = {
  tiny: 4,
  small: 8,
  medium: 12,
  large: 16,
  gutter: 20,
  hero: 30,
} as const;

export const radii = {
  field: 8,
  card: 8,
  button: 12,
  dialog: 16,
  hero: 20,
  round: 999,
} as const;

export const sizes = {
  touchTarget: 48,
  icon: 22,
  smallIcon: 18,
  largeIcon: 44,
  badge: 40,
} as const;

export const opacities = { pressed: 0.7, disabled: 0.45 } as const;

// Line heights leave room for the vowel signs above and below Indian scripts.
export const textVariants = {
  hero: { fontSize: 48, lineHeight: 62, fontWeight: '700' },
  title: { fontSize: 24, lineHeight: 34, fontWeight: '700' },
  heading: { fontSize: 18, lineHeight: 26, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 24, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 24, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 21, fontWeight: '700' },
  small: { fontSize: 14, lineHeight: 21, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 18, fontWeight: '400' },
} as const;

export type TextVariant = keyof typeof textVariants;

/** File stems in `assets/fonts`. Each family also has Latin letters, digits and ₹. */
export const fontFamilies: Record<Language, string> = {
  en: 'NotoSans',
  hi: 'NotoSansDevanagari',
  mr: 'NotoSansDevanagari',
  gu: 'NotoSansGujarati',
  ta: 'NotoSansTamil',
  te: 'NotoSansTelugu',
  kn: 'NotoSansKannada',
  bn: 'NotoSansBengali',
};
