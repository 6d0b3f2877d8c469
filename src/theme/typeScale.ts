import type { TextStyle } from 'react-native';

const capitals = { textTransform: 'uppercase', letterSpacing: 0.5 } as const;

export const typeScale = {
  hero: { fontSize: 32, lineHeight: 38, fontWeight: '700' },
  title: {
    fontSize: 24,
    lineHeight: 30,
    fontWeight: '700',
    letterSpacing: -0.4,
  },
  section: { fontSize: 18, lineHeight: 26, fontWeight: '600' },
  card: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  secondary: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16 },
  badge: { fontSize: 11, lineHeight: 16, fontWeight: '700', ...capitals },
  button: { fontSize: 15, lineHeight: 20, fontWeight: '700', ...capitals },
} satisfies Record<string, TextStyle>;
