import type { Check } from '../records/check';

/** Names a check in the audit trail, in any language: "#12 A2". */
export const checkLabel = ({
  number,
  roadNumber,
}: Pick<Check, 'number' | 'roadNumber'>) =>
  `#${number} ${roadNumber ?? ''}`.trim();
