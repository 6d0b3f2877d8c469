import { palettes } from './palettes';

const { accents, hero, onHero } = palettes.light;

/** Sizes of the figures that are read at arm's length. */
export const numeralSize = {
  aside: 28,
  card: 38,
  average: 48,
  speed: 60,
  countdown: 104,
};

export const signSize = { aside: 36, card: 58, warning: 112 };

/** The same deep colours by day and by night: a pale screen would dazzle. */
export const instrumentPaint = {
  ground: {
    cruise: hero,
    quiet: accents.neutral.ink,
    mobile: accents.mobile.ink,
    fixed: accents.fixed.ink,
    section: accents.section.ink,
    local: accents.local.ink,
  },
  ink: onHero,
  well: 'rgba(0, 0, 0, 0.22)',
  track: 'rgba(255, 255, 255, 0.24)',
  alarm: '#FDE047',
  onAlarm: '#111111',
};
