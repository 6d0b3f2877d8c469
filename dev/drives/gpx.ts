import { XMLParser, XMLValidator, type XMLMetaData } from 'fast-xml-parser';
import type { Fix } from '../../domain/geo/fix';
import { FileError } from '../../tools/files/fileError';
import { fixesAlong } from './fixesAlong';
import { routeThrough } from './route';
import {
  fixOf,
  lineError,
  placeOf,
  UNDATED_START,
  type TrackPoint,
} from './trackPoint';

const PLANNED_ROUTE_KMH = 80;
const METADATA = XMLParser.getMetaDataSymbol() as symbol;

type Element = Record<string | symbol, unknown>;

const isElement = (node: unknown): node is Element =>
  typeof node === 'object' && node !== null;

function parseXml(text: string): Element {
  const verdict = XMLValidator.validate(text);
  if (verdict !== true) {
    const { line, msg } = verdict.err;
    // The validator lists the tags left open as a fault of line 1.
    throw msg.startsWith("Invalid '[")
      ? lineError(text.trimEnd().split('\n').length, 'the file is cut short')
      : lineError(line, `broken XML (${msg})`);
  }
  try {
    return new XMLParser({
      ignoreAttributes: false,
      attributeNamePrefix: '',
      removeNSPrefix: true,
      parseTagValue: false,
      processEntities: false,
      captureMetaData: true,
    }).parse(text);
  } catch (error) {
    throw new FileError(`broken XML (${(error as Error).message})`);
  }
}

const elementsAt = (root: Element, path: string[]) =>
  path.reduce(
    (parents, name) =>
      parents.flatMap(parent => parent[name]).filter(isElement),
    [root],
  );

/** GPX 1.0 has speed and course in the point; 1.1 in each logger's extensions. */
const textsIn = (element: Element): [string, string][] =>
  Object.entries(element).flatMap(([name, node]): [string, string][] =>
    isElement(node) ? textsIn(node) : [[name.toLowerCase(), String(node)]],
  );

/** Gives the line of each element, asked for in the file's order. */
function lineCounter(text: string) {
  let [line, counted] = [1, 0];
  return (element: Element) => {
    const { startIndex = counted } = (element[METADATA] ?? {}) as XMLMetaData;
    line += text.slice(counted, startIndex).split('\n').length - 1;
    counted = startIndex;
    return line;
  };
}

/** The points of all tracks or, without a track, of all routes. */
export function gpxPoints(text: string): TrackPoint[] {
  const root = parseXml(text);
  const recorded = elementsAt(root, ['gpx', 'trk', 'trkseg', 'trkpt']);
  const elements = recorded.length
    ? recorded
    : elementsAt(root, ['gpx', 'rte', 'rtept']);
  if (!elements.length) {
    throw lineError(
      1,
      'the file has no GPX track (<trkpt>) or route (<rtept>)',
    );
  }
  const lineOf = lineCounter(text);
  const points = elements.map(element => {
    const texts = Object.fromEntries(textsIn(element));
    const cells = {
      time: texts.time,
      lat: texts.lat,
      lng: texts.lon,
      speed: texts.speed,
      // Not <heading>: OsmAnd keeps the phone's compass there.
      heading: texts.course ?? texts.bearing,
      accuracy: texts.accuracy ?? texts.hacc,
    };
    return { line: lineOf(element), cells };
  });
  // Editors add points without a time to a recording; those were never driven.
  const timed = points.filter(({ cells }) => cells.time);
  return timed.length ? timed : points;
}

/** A recording's own fixes, or those of a steady drive along a planned route. */
export function parseGpx(text: string): Fix[] {
  const points = gpxPoints(text);
  return points[0]?.cells.time
    ? points.map(fixOf)
    : fixesAlong(routeThrough(points.map(placeOf)), {
        kmh: PLANNED_ROUTE_KMH,
        startAt: UNDATED_START,
      });
}
