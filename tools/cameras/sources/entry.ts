import type { UnreadRow } from '../../../domain/cameras/goneCameras';
import type { FileFacts } from '../../../domain/cameras/listedCamera';
import type { Point } from '../../../domain/geo/sphere';
import { numberIn, shown } from '../../files/cells';
import { unguardText } from '../../files/spreadsheetText';
import type { Cells } from '../values/columns';
import { filled } from '../values/details';

/** What a file says about one camera, still as text. Every format gives these. */
export interface Entry extends Pick<FileFacts, 'isOnSideStreet'> {
  /** 0 in a file that has no lines. */
  line: number;
  /** A cell that the file leaves empty is '', unlike one that it does not have. */
  cells: Cells;
  /** Told only when the entry is of use. */
  remark?: string;
  isTableRow?: boolean;
  /** A section's line, in driving order. */
  path?: Point[];
}

export interface Remark extends UnreadRow {
  line: number;
  reason: string;
}

/** What the readers add to as they go. */
export interface Findings {
  /** Entries that give no camera. */
  skipped: Remark[];
  /** Values that were left out of a camera. */
  remarks: Remark[];
}

type Position = Record<keyof Point, number | string>;

export const placeCells = (start: Position, end?: Position): Cells => ({
  lat: String(start.lat),
  lng: String(start.lng),
  ...(end && { endLat: String(end.lat), endLng: String(end.lng) }),
});

export const idIn = (cells: Cells) =>
  unguardText(filled(cells.id) ?? '') || undefined;

export const skipOf = ({ line, cells }: Entry, reason: string): Remark => ({
  line,
  id: idIn(cells),
  lat: numberIn(cells.lat),
  lng: numberIn(cells.lng),
  reason,
});

export function whereIs({ line, id }: Remark): string {
  const name = id ? shown(id) : '';
  return line ? `line ${line}${name && ` (${name})`}` : name;
}
