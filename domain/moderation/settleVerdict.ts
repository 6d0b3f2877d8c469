import { movedTrust } from '../accounts/trust';
import type { JudgedCheck, Verdict } from './judgedCheck';

/** The reporter's new trust, and the check's changes with what it really cost. */
export function settleVerdict(
  { changes, trustChange }: Verdict,
  trustBefore: number,
): { changes: Partial<JudgedCheck>; trustScore: number } {
  const trustScore = movedTrust(trustBefore, trustChange);
  const trustTaken = trustBefore - trustScore;
  return {
    changes: trustChange < 0 ? { ...changes, trustTaken } : changes,
    trustScore,
  };
}
