import QuickLRU from 'quick-lru';
import { M_PER_DEG_LAT, metresPerDegLng, type Point } from '../geo/sphere';
import { endOf, isOpposite, linksAlong, startOf } from './links';
import { memoise } from '../utils/memoise';
import {
  CELL_MARGIN_UNITS,
  CELL_UNITS,
  cellKey,
  UNITS_PER_DEG,
} from './packFormat';
import { packReader, type StoredLine } from './packReader';
import type { Link, RoadNetwork } from './roads.types';

/** Several times what lies along the 20 km that a drive looks ahead. */
const CACHED_CELLS = 250;

function pointsOf({ coordinates }: StoredLine): Point[] {
  const points: Point[] = [];
  for (let index = 0; index < coordinates.length; index += 2) {
    points.push({
      lat: (coordinates[index + 1] as number) / UNITS_PER_DEG.lat,
      lng: (coordinates[index] as number) / UNITS_PER_DEG.lng,
    });
  }
  return points;
}

function leadsInto(from: Link, to: Link): boolean {
  const end = endOf(from);
  const start = startOf(to);
  return (
    end.lat === start.lat && end.lng === start.lng && !isOpposite(from, to)
  );
}

const firstCell = (units: number) =>
  Math.floor((units - CELL_MARGIN_UNITS) / CELL_UNITS);
const lastCell = (units: number) =>
  Math.floor((units + CELL_MARGIN_UNITS) / CELL_UNITS);

/** Throws when the bytes are not a whole road pack. */
export function openRoadPack(bytes: Uint8Array): RoadNetwork {
  const reader = packReader(bytes);
  const cells = new QuickLRU<number, StoredLine[]>({ maxSize: CACHED_CELLS });
  const readLinks = (line: StoredLine) =>
    linksAlong(line.offset, reader.roadOf(line), pointsOf(line), line.posts);
  const linksOf = memoise(readLinks);

  function linesIn(key: number): StoredLine[] {
    let lines = cells.get(key);
    if (!lines) {
      lines = reader.linesIn(key);
      cells.set(key, lines);
    }
    return lines;
  }

  function linksAround({ lat, lng }: Point, reachM: number): Link[] {
    const latReach = reachM / M_PER_DEG_LAT;
    const lngReach = reachM / metresPerDegLng(lat);
    const west = Math.floor((lng - lngReach) * UNITS_PER_DEG.lng);
    const east = Math.ceil((lng + lngReach) * UNITS_PER_DEG.lng);
    const south = Math.floor((lat - latReach) * UNITS_PER_DEG.lat);
    const north = Math.ceil((lat + latReach) * UNITS_PER_DEG.lat);
    const links: Link[] = [];
    for (let row = firstCell(south); row <= lastCell(north); row++) {
      for (let column = firstCell(west); column <= lastCell(east); column++) {
        const lines = linesIn(cellKey(column, row));
        // Every fix comes through here, and without a JIT an iterator is slow.
        for (let index = 0; index < lines.length; index++) {
          const line = lines[index] as StoredLine;
          if (
            line.west <= east &&
            line.east >= west &&
            line.south <= north &&
            line.north >= south
          ) {
            links.push(...linksOf(line));
          }
        }
      }
    }
    return links;
  }

  return {
    bytes,
    linksAround,
    linksAfter: memoise(link =>
      linksAround(endOf(link), 0).filter(next => leadsInto(link, next)),
    ),
    linksBefore: link =>
      linksAround(startOf(link), 0).filter(before => leadsInto(before, link)),
    allLinks: () =>
      reader
        .cellKeys()
        .flatMap(key =>
          reader.linesIn(key).map(line => readLinks(line)[0] as Link),
        ),
  };
}
