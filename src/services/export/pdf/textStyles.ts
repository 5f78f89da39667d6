import type { TextStyle } from './typesetter';

export const textStyles = {
  shopName: { fontSize: 20, weight: 'bold', color: 'text' },
  title: { fontSize: 12, weight: 'bold', color: 'text' },
  paragraph: { fontSize: 10.5, weight: 'regular', color: 'muted' },
  largeValue: { fontSize: 15, weight: 'bold', color: 'text' },
  value: { fontSize: 10.5, weight: 'bold', color: 'text' },
  label: { fontSize: 8.5, weight: 'regular', color: 'muted' },
  cell: { fontSize: 8.5, weight: 'regular', color: 'text' },
  strongCell: { fontSize: 8.5, weight: 'bold', color: 'text' },
  note: { fontSize: 7.5, weight: 'regular', color: 'muted' },
} satisfies Record<string, TextStyle>;
