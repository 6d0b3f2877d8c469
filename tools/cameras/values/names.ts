import type { Cells } from './columns';

const ROAD = /(?<![\p{L}\d])(?:[ANS][ -]?|[ans])\d{1,3}(?![\p{L}\d])/u;
const SATNAV_LIMIT = /@ ?(\d+)(?: ?km\/?[hu])?/i;
const SAYS_NOTHING = /^(speed ?cam(era)?|camera|flitser|flitspaal)$/i;

export const roadNamedIn = (text = '') => ROAD.exec(text)?.[0];

/** Fills empty cells from a name such as "N201 Hilversum@80". */
export function withNameSpelledOut({ name, ...cells }: Cells): Cells {
  if (!name) {
    return cells;
  }
  const words = name.replace(SATNAV_LIMIT, '').trim();
  return {
    ...cells,
    roadNumber: cells.roadNumber ?? roadNamedIn(words),
    speedLimit: cells.speedLimit ?? SATNAV_LIMIT.exec(name)?.[1],
    note: cells.note ?? words.replace(SAYS_NOTHING, ''),
  };
}
