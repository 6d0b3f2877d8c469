import { shallowEqual } from 'react-redux';
import { z } from 'zod';
import { checkSchema, type Check } from '../../../domain/records/check';
import type { SyncedChecks } from '../../../domain/sync/cachedChecks';
import type { KeyValueStorage } from '../../types/device.types';

/** Raise it when a check gains a field: an older cache then gets the default. */
const CACHE_VERSION = 2;
const INDEX_KEY = 'checks:index';
const GROUPS = ['mobile', 'cameras', 'closed'] as const;

/** Android cannot read back a value over 2 MB; the longest check takes 2 kB. */
const CHECKS_PER_PART = 400;
/** So that one change rewrites a small share of its group. */
const FEWEST_PARTS = 16;

const indexSchema = z.object({
  version: z.int().max(CACHE_VERSION),
  cursor: z.number().nullable(),
  digestAt: z.number().nullable().default(null),
  syncedAt: z.number().nullable(),
  clockLeadMs: z.number(),
  parts: z.array(
    z.object({ key: z.string(), group: z.enum(GROUPS), length: z.int() }),
  ),
});

type Index = z.output<typeof indexSchema>;
type Part = Index['parts'][number];

/** The length stands in for checking each record, which would slow every start. */
function parsePart(
  { length }: Part,
  text: string | null | undefined,
  version: number,
): Check[] | null {
  try {
    const checks = text?.length === length ? JSON.parse(text) : null;
    return version < CACHE_VERSION ? checkSchema.array().parse(checks) : checks;
  } catch {
    return null;
  }
}

function hashOf(id: string): number {
  let hash = 0;
  for (let place = 0; place < id.length; place++) {
    hash = (hash * 131 + id.charCodeAt(place)) % 65_521;
  }
  return hash;
}

/** By id, so that a check stays in its part while others come and go. */
function splitIntoParts(group: Part['group'], checks: readonly Check[]) {
  const count = Math.max(
    FEWEST_PARTS,
    Math.ceil(checks.length / CHECKS_PER_PART),
  );
  const parts = Array.from({ length: count }, (_, index) => ({
    key: `checks:${group}:${index}`,
    checks: [] as Check[],
  }));
  checks.forEach(check => parts[hashOf(check.id) % count]?.checks.push(check));
  return parts.filter(part => part.checks.length > 0);
}

/**
 * The checks on disk, in parts. redux-persist would rewrite them all at each
 * change, and could not store several values and their cursor in one commit.
 */
export function openCheckCache(storage: KeyValueStorage) {
  /** A part that is damaged or of an older version has no checks here. */
  let onDisk = new Map<string, Part & { checks: Check[] | null }>();
  let lastSaved: SyncedChecks | undefined;

  /** What is undamaged still warns; the missing cursor has the rest fetched. */
  async function load(): Promise<SyncedChecks | null> {
    const indexText = await storage.getItem(INDEX_KEY);
    if (indexText === null) {
      return null;
    }
    const { version, parts, ...times } = indexSchema.parse(
      JSON.parse(indexText),
    );
    const texts = await storage.getMany(parts.map(part => part.key));
    const groups: Record<Part['group'], Check[]> = {
      mobile: [],
      cameras: [],
      closed: [],
    };
    let isWhole = true;
    for (const part of parts) {
      const checks = parsePart(part, texts[part.key], version);
      groups[part.group].push(...(checks ?? []));
      isWhole &&= checks !== null;
      onDisk.set(part.key, {
        ...part,
        checks: version === CACHE_VERSION ? checks : null,
      });
    }
    return {
      ...groups,
      ...times,
      ...(!isWhole && { cursor: null, digestAt: null }),
    };
  }

  async function save(state: SyncedChecks): Promise<void> {
    const entries: Record<string, string> = {};
    const parts = GROUPS.flatMap(group =>
      state[group] === lastSaved?.[group]
        ? [...onDisk.values()].filter(part => part.group === group)
        : splitIntoParts(group, state[group]).map(({ key, checks }) => {
            const before = onDisk.get(key);
            if (before && shallowEqual(before.checks, checks)) {
              return before;
            }
            const text = JSON.stringify(checks);
            entries[key] = text;
            return { key, group, length: text.length, checks };
          }),
    );
    const index: Index = indexSchema.parse({
      ...state,
      version: CACHE_VERSION,
      parts,
    });
    await storage.setMany({ ...entries, [INDEX_KEY]: JSON.stringify(index) });

    const keysBefore = [...onDisk.keys()];
    onDisk = new Map(parts.map(part => [part.key, part]));
    lastSaved = state;
    const emptied = keysBefore.filter(key => !onDisk.has(key));
    await Promise.all(emptied.map(key => storage.removeItem(key)));
  }

  return { load, save };
}
