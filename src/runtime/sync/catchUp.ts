import type { OpenGroup, Snapshot } from '../../../domain/sync/cachedChecks';
import { MANY_CHANGES } from '../../../domain/sync/checkPack';
import { cursorOfReadAt } from '../../../domain/sync/cursor';
import { isDigestUsable } from '../../../domain/sync/digest';
import type { CatchUp } from '../../store/slices/checksSlice';
import type { Backend } from '../../types/backend.types';
import type { ServerClock } from './serverClock';

async function fetchPack(backend: Backend, group: OpenGroup) {
  const pack = await backend.checks.pack(group);
  return pack && { ...pack, group, cursor: cursorOfReadAt(pack.readAt) };
}

/** From the digest; or, while the server publishes none, at a read for each check. */
async function fetchMobile(
  backend: Backend,
  clock: ServerClock,
): Promise<Snapshot & { readAt: number }> {
  const digest = await fetchPack(backend, 'mobile');
  if (digest && !isDigestUsable(digest.readAt, clock.now())) {
    await clock.verify();
  }
  const readAt = clock.now();
  if (digest && isDigestUsable(digest.readAt, readAt)) {
    return digest;
  }
  // Asked first, so that what changes during the read comes as a delta.
  const cursor = cursorOfReadAt(await backend.checks.newestUpdate());
  const checks = await backend.checks.openMobile();
  return { group: 'mobile', checks, cursor, readAt };
}

/** Brings the cameras from one cursor to another: a few as such, many in their pack. */
async function fetchCameras(
  backend: Backend,
  cursor: number | null,
  until: number,
): Promise<Pick<CatchUp, 'snapshots' | 'changes'>> {
  const changedAfter = async (after: number, tooMany?: number) =>
    after < until
      ? backend.checks.camerasChanged({ after, until, tooMany })
      : [];

  const few = cursor === null ? null : await changedAfter(cursor, MANY_CHANGES);
  if (few) {
    return { snapshots: [], changes: few };
  }
  const pack = await fetchPack(backend, 'cameras');
  const snapshots = pack && pack.cursor > (cursor ?? 0) ? [pack] : [];
  const changes = await changedAfter(snapshots[0]?.cursor ?? cursor ?? 0);
  return { snapshots, changes: changes ?? [] };
}

/**
 * What is open now, at a cost that does not grow with the time away. While a
 * listener runs, only the votes are missing, and the listener moves the cursor.
 */
export async function catchUp(
  backend: Backend,
  clock: ServerClock,
  { cursor, isListening }: { cursor: number | null; isListening: boolean },
): Promise<CatchUp> {
  const mobile = await fetchMobile(backend, clock);
  const until = isListening && cursor !== null ? cursor : mobile.cursor;
  const { snapshots, changes } = await fetchCameras(backend, cursor, until);
  return {
    snapshots: [mobile, ...snapshots],
    changes,
    cursor: until,
    digestAt: mobile.readAt,
  };
}
