import { indexSources, pinsOf, sourcesOf, type Source } from './cameraSources';
import { earlierEditions, metresToSource } from './earlierEditions';
import type { ListedCamera } from './listedCamera';
import {
  isPoleOfPin,
  isSamePole,
  isSameSpot,
  PIN_WITHIN_M,
  SAME_POLE_WITHIN_M,
  standAlike,
} from './samePole';
import { isOsmId, isPlaceId, OSM_LIST } from './sourceIds';
import type { StoredCamera } from './storedCamera';

/** A file's row for a stored camera, and the list that the row speaks for. */
export interface Match {
  camera: ListedCamera;
  list: string | null;
  /** Known by the catalogue's own id, so the row is no part of a list. */
  isDirect: boolean;
}

interface Pair {
  camera: ListedCamera;
  source: Source;
  metres: number;
}

/** With an id on both sides, a row that also shifted may be a neighbour. */
const mayBeSameRow = ({ camera, source }: Pair) =>
  standAlike(camera, source.stored) &&
  (isSameSpot(camera, source) ||
    [camera.sourceId, source.id ?? ''].some(isPlaceId));

const fitsPole = ({ camera, source }: Pair) =>
  isSamePole(camera, source.stored);

const haveHeadings = ({ camera, source }: Pair) =>
  camera.heading !== null && source.stored.heading !== null;

/**
 * Pairs each camera at most once, by the surest sign first. `newList` names the
 * file's rows if it continues no earlier table.
 */
export function matchCameras(
  cameras: ListedCamera[],
  catalogue: StoredCamera[],
  newList: string,
) {
  const matches = new Map<StoredCamera, Match>();
  const unmatched = new Set(cameras);
  function accept(stored: StoredCamera, match: Match): void {
    if (!matches.has(stored) && unmatched.delete(match.camera)) {
      matches.set(stored, match);
    }
  }

  const byCheckId = new Map(catalogue.map(stored => [stored.id, stored]));
  for (const camera of cameras) {
    const stored = byCheckId.get(camera.exported?.checkId ?? camera.sourceId);
    if (stored) {
      const list = stored.sourceList ?? null;
      accept(stored, { camera, list, isDirect: true });
    }
  }

  const sources = indexSources(catalogue.flatMap(sourcesOf));
  const tableRows = [...unmatched].filter(each => !isOsmId(each.sourceId));
  const editions = earlierEditions(tableRows, sources);
  const lists = new Set<string | null>(
    tableRows.length < unmatched.size ? [...editions, OSM_LIST] : editions,
  );
  const listOf = ({ sourceId }: ListedCamera) =>
    isOsmId(sourceId) ? OSM_LIST : (editions[0] ?? newList);

  const pairs = (sourcesFor: (camera: ListedCamera) => Source[]): Pair[] =>
    [...unmatched]
      .flatMap(camera =>
        sourcesFor(camera).map(source => ({
          camera,
          source,
          metres: metresToSource(camera, source),
        })),
      )
      .sort((a, b) => a.metres - b.metres);
  const continueRow = ({ camera, source: { stored, list } }: Pair) =>
    accept(stored, { camera, list, isDirect: false });
  const joinPole = ({ camera, source: { stored } }: Pair) =>
    accept(stored, { camera, list: listOf(camera), isDirect: false });

  const sameId = pairs(({ sourceId }) => sources.withId(sourceId)).filter(
    ({ source }) => lists.has(source.list),
  );
  sameId
    .filter(({ source, metres }) => source.list === OSM_LIST || metres === 0)
    .forEach(continueRow);

  const nearby = pairs(camera => sources.near(camera, SAME_POLE_WITHIN_M));
  const sameRow = nearby.filter(
    pair =>
      !isOsmId(pair.camera.sourceId) &&
      editions.includes(pair.source.list ?? '') &&
      mayBeSameRow(pair),
  );
  sameRow
    .filter(({ camera, source }) => camera.sourceId === source.id)
    .forEach(continueRow);
  sameRow.filter(fitsPole).forEach(continueRow);
  sameRow.forEach(continueRow);
  sameId.forEach(continueRow);

  const isInOtherListsOnly = ({ source }: Pair) =>
    sourcesOf(source.stored).every(({ list }) => !lists.has(list));
  const samePole = nearby.filter(isInOtherListsOnly).filter(fitsPole);
  const pins = indexSources(catalogue.flatMap(pinsOf));
  const samePin = pairs(camera => pins.near(camera, PIN_WITHIN_M))
    .filter(isInOtherListsOnly)
    .filter(({ camera, source }) => isPoleOfPin(camera, source.stored));
  samePole.filter(({ source }) => source.id !== null).forEach(joinPole);
  // A nearer row without a heading may be the pole across the road.
  samePin.filter(haveHeadings).forEach(joinPole);
  [...samePole, ...samePin].forEach(joinPole);

  const additions = [...unmatched].map(camera => ({
    camera,
    list: listOf(camera),
  }));
  return { matches, additions, lists };
}
