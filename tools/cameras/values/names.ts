import type { Cells } from './columns';
import { filled } from './details';

const ROAD = /(?<![\p{L}\d])(?:[ANS][\s-]?|[ans])\d{1,3}(?![\p{L}\d])/u;
const UNIT = String.raw`\s?(?:km\s?(?:\/|p\/?)?(?:uur|h|u)|kph)\b`;
const MAX = String.raw`\bmax(?:imum|imaal)?[.:]?\s*`;
/** "@80", "max 80" or "80 km/u". */
const LIMIT = new RegExp(
  String.raw`(?:(?:${MAX})?@\s?|${MAX}|\b(?=\d+${UNIT}))(\d+)(?:${UNIT})?`,
  'i',
);
const SAYS_NOTHING = /^(speed ?cam(era)?|camera|flitser|flitspaal)$/i;
const RED_LIGHT =
  /\b(rood[ _-]?licht|red[ _-]?light|rotlicht|feu rouge)(cam(era)?|flitser|controle)?\b/i;
const SPEED = /snelheid|speed|vitesse/i;

export const roadNamedIn = (text = '') => ROAD.exec(text)?.[0];

export const noteIn = (name = '') =>
  name
    .replace(LIMIT, '')
    .replace(/\s+/g, ' ')
    .split(/,(?!\d)/)
    .map(part => part.trim())
    .filter(part => part && !SAYS_NOTHING.test(part))
    .join(', ');

/** Fills empty cells from a name such as "N201 Hilversum@80". */
export function withNameSpelledOut({ name, ...cells }: Cells): Cells {
  if (!name) {
    return cells;
  }
  const note = noteIn(name);
  const speedLimit = filled(cells.speedLimit) ?? LIMIT.exec(name)?.[1] ?? '';
  // A camera that checks speed as well is listed with its limit.
  const isRedLight =
    /^[0.,]*$/.test(speedLimit) && RED_LIGHT.test(name) && !SPEED.test(name);
  return {
    ...cells,
    type: filled(cells.type) ?? (isRedLight ? 'red light' : undefined),
    roadNumber: filled(cells.roadNumber) ?? roadNamedIn(note) ?? '',
    speedLimit,
    note: cells.note || note,
  };
}
