export const space = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  huge: 48,
};

export const radius = { control: 12, card: 16, sheet: 20, hero: 30, pill: 999 };

export const size = {
  target: 48,
  control: 52,
  cardEdge: 4,
  /** Keeps lines readable in landscape and on tablets. */
  column: 640,
};

export const shadow = {
  soft: { boxShadow: '0 2px 8px rgba(15, 23, 42, 0.08)' },
  raised: { boxShadow: '0 6px 16px rgba(15, 23, 42, 0.22)' },
};

export const dimmed = {
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
};
