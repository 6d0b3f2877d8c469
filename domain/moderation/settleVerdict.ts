import { movedTrust } from '../accounts/trust';
import type { JudgedCheck, Verdict } from './judgedCheck';

/** The reporter's new trust, and the check's changes with how far it moved. */
export function settleVerdict(
  { changes, trustChange = 0, notedAs }: Verdict,
  trustBefore: number,
): { changes: Partial<JudgedCheck>; trustScore: number } {
  const trustScore = movedTrust(trustBefore, trustChange);
  const moved = Math.abs(trustScore - trustBefore);
  return {
    changes: notedAs ? { ...changes, [notedAs]: moved } : changes,
    trustScore,
  };
}
