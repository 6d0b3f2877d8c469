import { shown } from '../../files/cells';
import type { Cells } from '../values/columns';

/** What a file says about one camera, still as text. Every format gives these. */
export interface Entry {
  line: number;
  cells: Cells;
}

export interface Remark {
  line: number;
  id?: string;
  reason: string;
}

/** What the readers add to as they go. */
export interface Findings {
  /** Entries that give no camera. */
  skipped: Remark[];
  /** Values that were left out of a camera. */
  remarks: Remark[];
}

export const describeRemark = ({ line, id, reason }: Remark) =>
  `line ${line}${id ? ` (${shown(id)})` : ''}: ${reason}`;
