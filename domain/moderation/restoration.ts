import type { JudgedCheck, Verdict } from './judgedCheck';

/** Undoes a withdrawal by others, and gives the reporter back what it cost. */
export const restoration = (
  check: JudgedCheck,
  changes: Verdict['changes'],
): Verdict => ({
  changes: { flagReason: null, votedGoneAt: null, trustTaken: 0, ...changes },
  trustChange: check.trustTaken,
});
