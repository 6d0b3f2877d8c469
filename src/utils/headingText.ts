import { i18n } from '../content/i18n';

/** Also the names of their arrows among the icons. */
const WINDS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
] as const;

export const windOf = (headingDeg: number) =>
  WINDS[Math.round(headingDeg / 45)] ?? 'north';

/** "Northeast" */
export const headingText = (headingDeg: number) =>
  i18n.t(`camera.winds.${windOf(headingDeg)}`);
