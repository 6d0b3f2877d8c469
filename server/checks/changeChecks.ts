import type { JudgedCheck } from '../../domain/moderation/judgedCheck';
import { commit } from '../store/commit';
import { naming } from './checkQueries';
import { findCheck, saveCheck } from './storedCheck';

type Change = (check: JudgedCheck, now: number) => Partial<JudgedCheck>;

export const changeCheck = (checkId: string, change: Change) =>
  commit(async (writes, now) => {
    const stored = await findCheck(checkId);
    if (stored) {
      saveCheck(writes, stored, change(stored.check, now));
    }
  });

/**
 * Changes every check that names a user in public. Each has its own commit:
 * one shared `updatedAt` would link them after the name is gone.
 */
export async function changeChecksNaming(userId: string, change: Change) {
  for (const { id } of (await naming(userId).get()).docs) {
    await changeCheck(id, change);
  }
}
