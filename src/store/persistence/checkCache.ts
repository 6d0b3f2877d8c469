import { z } from 'zod';
import type { Check } from '../../../domain/records/check';
import type { SyncedChecks } from '../../../domain/sync/cachedChecks';
import { syncProgressAt } from '../../../domain/sync/cursor';
import type { KeyValueStorage } from '../../types/device.types';
import { FORMAT_VERSION } from './persisted';

/** Android cannot read back a value over 2 MB; the longest check takes 2 kB. */
const CHECKS_PER_PART = 500;
const INDEX_KEY = 'checks:index';
const GROUPS = ['mobile', 'cameras'] as const;

const indexSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  cursor: z.number().nullable(),
  syncedAt: z.number().nullable(),
  clockLeadMs: z.number(),
  parts: z.array(
    z.object({ key: z.string(), group: z.enum(GROUPS), length: z.int() }),
  ),
});

type Index = z.output<typeof indexSchema>;
type Part = Index['parts'][number];

const areSame = (a: readonly Check[], b: readonly Check[]) =>
  a.length === b.length && a.every((check, place) => check === b[place]);

/** The length stands in for checking each record, which would slow every start. */
function parsePart(
  part: Part,
  text: string | null | undefined,
): Check[] | null {
  try {
    return text?.length === part.length ? JSON.parse(text) : null;
  } catch {
    return null;
  }
}

/**
 * The checks on disk, in parts. redux-persist would rewrite them all at each
 * change, and could not store several values and their cursor in one commit.
 */
export function openCheckCache(storage: KeyValueStorage) {
  let onDisk = new Map<string, Part & { checks: Check[] }>();

  /** What is undamaged still warns; the missing cursor has the rest fetched. */
  async function load(): Promise<SyncedChecks | null> {
    const indexText = await storage.getItem(INDEX_KEY);
    if (indexText === null) {
      return null;
    }
    const { cursor, syncedAt, clockLeadMs, parts } = indexSchema.parse(
      JSON.parse(indexText),
    );
    const texts = await storage.getMany(parts.map(part => part.key));
    const held = { mobile: [] as Check[], cameras: [] as Check[], closed: [] };
    for (const part of parts) {
      const checks = parsePart(part, texts[part.key]);
      if (checks) {
        held[part.group].push(...checks);
        onDisk.set(part.key, { ...part, checks });
      }
    }
    const isWhole = cursor !== null && onDisk.size === parts.length;
    return {
      ...held,
      syncedAt,
      clockLeadMs,
      syncProgress: isWhole ? syncProgressAt(cursor) : null,
    };
  }

  async function save(state: SyncedChecks): Promise<void> {
    const entries: Record<string, string> = {};
    const saved: typeof onDisk = new Map();
    for (const group of GROUPS) {
      for (let from = 0; from < state[group].length; from += CHECKS_PER_PART) {
        const key = `checks:${group}:${from / CHECKS_PER_PART}`;
        const checks = state[group].slice(from, from + CHECKS_PER_PART);
        const before = onDisk.get(key);
        if (before && areSame(before.checks, checks)) {
          saved.set(key, before);
        } else {
          const text = JSON.stringify(checks);
          entries[key] = text;
          saved.set(key, { key, group, length: text.length, checks });
        }
      }
    }
    const index: Index = {
      version: FORMAT_VERSION,
      cursor: state.syncProgress?.cursor ?? null,
      syncedAt: state.syncedAt,
      clockLeadMs: state.clockLeadMs,
      parts: [...saved.values()].map(({ key, group, length }) => ({
        key,
        group,
        length,
      })),
    };
    await storage.setMany({ ...entries, [INDEX_KEY]: JSON.stringify(index) });
    const emptied = [...onDisk.keys()].filter(key => !saved.has(key));
    onDisk = saved;
    await Promise.all(emptied.map(key => storage.removeItem(key)));
  }

  return { load, save };
}
