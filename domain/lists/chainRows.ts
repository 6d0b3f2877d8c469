import type { Chain } from '../checks/chains';
import { metresToCheck } from '../checks/placement';
import type { Point } from '../geo/sphere';
import type { Check } from '../records/check';

/** A chain is one row: of its parts among `sections`, the nearest or else the first. */
export function onePerChain(
  sections: readonly Check[],
  chains: ReadonlyMap<string, Chain>,
  from: Point | null,
): Check[] {
  function rankOf(section: Check, { parts }: Chain): number {
    const place = parts.indexOf(section);
    if (place < 0) {
      return Infinity;
    }
    return from ? metresToCheck(from, section) : place;
  }
  const rows = new Map<Chain, Check>();
  for (const section of sections) {
    const chain = chains.get(section.id) as Chain;
    const row = rows.get(chain);
    if (!row || rankOf(section, chain) < rankOf(row, chain)) {
      rows.set(chain, section);
    }
  }
  return [...rows.values()];
}
