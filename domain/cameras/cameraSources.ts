import { around } from 'geokdbush';
import KDBush from 'kdbush';
import type { Point } from '../geo/sphere';
import type { StoredCamera } from './storedCamera';

/** A camera's row in one list. A moderator's own camera has no list or id. */
export interface Source extends Point {
  stored: StoredCamera;
  list: string | null;
  id: string | null;
}

export function sourcesOf(stored: StoredCamera): Source[] {
  const { sourceList = null, sourceId, otherSources = [] } = stored;
  const { lat, lng } = stored.movedFrom ?? stored;
  return [{ list: sourceList, id: sourceId, lat, lng }, ...otherSources].map(
    source => ({ ...source, stored }),
  );
}

/** Where a person has put a camera that no list has there. */
export function pinsOf(stored: StoredCamera): Source[] {
  const { lat, lng, movedFrom } = stored;
  const isUnlisted = sourcesOf(stored).every(({ id }) => id === null);
  return movedFrom || isUnlisted
    ? [{ stored, list: null, id: null, lat, lng }]
    : [];
}

/** More than any junction holds; the cap keeps a pile of rows cheap. */
const MAX_NEIGHBOURS = 16;

export function indexSources(all: Source[]) {
  const byId = new Map<string | null, Source[]>();
  const byPlace = new KDBush(all.length);
  for (const source of all) {
    const namesakes = byId.get(source.id) ?? [];
    namesakes.push(source);
    byId.set(source.id, namesakes);
    byPlace.add(source.lng, source.lat);
  }
  byPlace.finish();
  return {
    all,
    withId: (id: string) => byId.get(id) ?? [],
    near: ({ lat, lng }: Point, metres: number) =>
      around(byPlace, lng, lat, MAX_NEIGHBOURS, metres / 1000).flatMap(
        position => all[position] ?? [],
      ),
  };
}

export type SourceIndex = ReturnType<typeof indexSources>;
