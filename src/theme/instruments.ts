/** Sizes of the figures that are read at arm's length. */
export const numeralSize = {
  aside: 28,
  card: 38,
  average: 48,
  speed: 60,
  countdown: 104,
};

export const signSize = { aside: 36, card: 58, warning: 112 };

/** On the hero or a warning's ground, which are deep in both themes. */
export const instrumentPaint = {
  ink: '#FFFFFF',
  well: 'rgba(0, 0, 0, 0.22)',
  track: 'rgba(255, 255, 255, 0.24)',
  alarm: '#FDE047',
  onAlarm: '#111111',
};
