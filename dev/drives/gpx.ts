import type { Fix } from '../../domain/geo/fix';
import { lineError } from '../../tools/files/fileError';
import {
  elementsAt,
  elementsIn,
  parseXml,
  textOf,
  textsIn,
  type XmlElement,
} from '../../tools/files/xml';
import { fixesAlong } from './fixesAlong';
import { routeThrough } from './route';
import { fixOf, placeOf, UNDATED_START, type TrackPoint } from './trackPoint';

const PLANNED_ROUTE_KMH = 80;

/** GPX 1.0 has speed and course in the point; 1.1 in each logger's extensions. */
function gpxPoint(element: XmlElement) {
  const texts = textsIn(element);
  const cells = {
    time: texts.time,
    lat: texts.lat,
    lng: texts.lon,
    speed: texts.speed,
    // Not <heading>: OsmAnd keeps the phone's compass there.
    heading: texts.course ?? texts.bearing,
    accuracy: texts.accuracy ?? texts.hacc,
  };
  return { element, cells };
}

/** A KML track lists its times and its places apart. */
function kmlPoints(track: XmlElement) {
  const times = elementsAt(track, 'when');
  return elementsAt(track, 'coord').map((element, index) => {
    const [lng, lat] = textOf(element).split(/\s+/);
    return { element, cells: { time: textOf(times[index]), lat, lng } };
  });
}

/** The points of all tracks, in GPX or KML, or without a track of all routes. */
export function gpxPoints(text: string): TrackPoint[] {
  const { root, lineOf } = parseXml(text);
  const found = [
    elementsAt(root, 'gpx', 'trk', 'trkseg', 'trkpt').map(gpxPoint),
    elementsAt(root, 'gpx', 'rte', 'rtept').map(gpxPoint),
    elementsAt(root, 'kml')
      .flatMap(kml => elementsIn(kml, 'Track'))
      .flatMap(kmlPoints),
  ].find(({ length }) => length > 0);
  if (!found) {
    throw lineError(
      1,
      'the file has no GPX track (<trkpt>) or route (<rtept>), and no KML track (<gx:Track>)',
    );
  }
  const points = found.map(({ element, cells }) => ({
    line: lineOf(element),
    cells,
  }));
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
