import { isDeepStrictEqual } from 'node:util';
import type { JudgedCheck } from '../../domain/moderation/judgedCheck';
import { commit } from '../store/commit';
import { naming, readRestorableNaming } from './checkQueries';
import { restampLater } from './restamps';
import { findCheck, saveCheck } from './storedCheck';

type Change = (check: JudgedCheck, now: number) => Partial<JudgedCheck>;

export const changeCheck = (checkId: string, change: Change) =>
  commit(async (writes, now) => {
    const stored = await findCheck(checkId);
    const saved =
      stored && saveCheck(writes, stored, change(stored.check, now));
    if (stored && !isDeepStrictEqual(saved, stored.check)) {
      await restampLater(writes, stored.check, now);
    }
  });

/** Changes every check that names a user in public, or may do so again. */
export async function changeChecksNaming(userId: string, change: Change) {
  const { docs: published } = await naming(userId).get();
  const restorable = await readRestorableNaming(userId, Date.now());
  for (const { id } of [...published, ...restorable]) {
    await changeCheck(id, change);
  }
}
