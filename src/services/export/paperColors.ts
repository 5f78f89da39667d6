/** The palette for white paper. Each text colour keeps 4.5:1 on `paper` and `panel`. */
export const paperColors = {
  paper: '#ffffff',
  panel: '#f1f3f5',
  rule: '#d5d9dd',
  text: '#1a1a1a',
  muted: '#5c636a',
  moneyIn: '#256f29',
  moneyOut: '#a34e00',
  bar: '#b4d3b6',
} as const;

export type PaperColor = keyof typeof paperColors;
