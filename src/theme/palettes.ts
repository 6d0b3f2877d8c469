const light = {
  isDark: false,
  primary: '#2563EB',
  /** Text on the primary colour or on any accent's ink. */
  onPrimary: '#FFFFFF',
  hero: '#1E3A8A',
  onHero: '#FFFFFF',
  onHeroMuted: '#BFDBFE',
  heroWash: 'rgba(255, 255, 255, 0.14)',
  page: '#F8FAFC',
  card: '#FFFFFF',
  divider: '#E2E8F0',
  text: '#0F172A',
  caption: '#64748B',
  /** Under a warning's white text; `quiet` is for other traffic. */
  grounds: {
    quiet: '#475569',
    mobile: '#B91C1C',
    fixed: '#1D4ED8',
    section: '#6D28D9',
    local: '#0F766E',
  },
  accents: {
    info: { ink: '#1D4ED8', tint: '#DBEAFE' },
    neutral: { ink: '#475569', tint: '#E2E8F0' },
    good: { ink: '#047857', tint: '#D1FAE5' },
    caution: { ink: '#C2410C', tint: '#FFEDD5' },
    danger: { ink: '#B91C1C', tint: '#FEE2E2' },
    mobile: { ink: '#B91C1C', tint: '#FEE2E2' },
    fixed: { ink: '#1D4ED8', tint: '#DBEAFE' },
    section: { ink: '#6D28D9', tint: '#EDE9FE' },
    local: { ink: '#0F766E', tint: '#CCFBF1' },
  },
};

export type Palette = typeof light;
export type Accent = keyof Palette['accents'];

const SLATE = '#0F172A';
const onSlate = (ink: string) => ({ ink, tint: SLATE });

const dark: Palette = {
  ...light,
  isDark: true,
  primary: '#60A5FA',
  onPrimary: SLATE,
  // At night, any large field of bright colour dazzles.
  hero: '#040A1F',
  grounds: {
    quiet: '#1E293B',
    mobile: '#450A0A',
    fixed: '#11204D',
    section: '#2A1058',
    local: '#042F2E',
  },
  page: SLATE,
  card: '#1E293B',
  divider: '#334155',
  text: '#F8FAFC',
  caption: '#94A3B8',
  accents: {
    info: onSlate('#60A5FA'),
    neutral: onSlate('#CBD5E1'),
    good: onSlate('#34D399'),
    caution: onSlate('#FB923C'),
    danger: onSlate('#F87171'),
    mobile: onSlate('#F87171'),
    fixed: onSlate('#60A5FA'),
    section: onSlate('#A78BFA'),
    local: onSlate('#2DD4BF'),
  },
};

export const palettes = { light, dark };

/** Road signs look the same by day and by night. */
export const signPaint = {
  red: '#C8102E',
  yellow: '#FACC15',
  white: '#FFFFFF',
  black: '#111111',
};
