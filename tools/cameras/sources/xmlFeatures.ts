import { FormatError } from '../../files/fileError';
import {
  elementsAt,
  elementsIn,
  parseXml,
  textOf,
  textsIn,
  type XmlElement,
} from '../../files/xml';
import type { JsonItem } from './jsonItems';

const OSM_TAG = /^([\w:@]+)=(.*)$/gm;
const OSM_LINK = /\bnode\/\d+$/;

/** Like the texts of a satnav list. A description in HTML is left out. */
const nameFrom = (...nodes: unknown[]) =>
  [...new Set(nodes.map(textOf))]
    .filter(text => text && !text.includes('<'))
    .join(', ');

function waypointFeature(waypoint: XmlElement) {
  const { lat, lon, href = '' } = textsIn(waypoint);
  // Overpass turbo lists a node's tags in the description.
  const tags = Object.fromEntries(
    [...textOf(waypoint.desc).matchAll(OSM_TAG)].map(tag => tag.slice(1)),
  );
  const [extensions = {}] = elementsAt(waypoint, 'extensions');
  const name = nameFrom(waypoint.name, waypoint.desc, waypoint.cmt);
  const id = OSM_LINK.exec(href)?.[0];
  return {
    id,
    geometry: { type: 'Point', coordinates: [lon ?? '', lat ?? ''] },
    properties: id || tags.highway ? tags : { name, ...textsIn(extensions) },
  };
}

function geometryOf(placemark: XmlElement) {
  const positionsOf = (shape: string) =>
    elementsIn(placemark, shape).map(({ coordinates }) =>
      textOf(coordinates)
        .replace(/,\s+/g, ',')
        .split(/\s+/)
        .map(position => position.split(',')),
    );
  const [lines, points] = [positionsOf('LineString'), positionsOf('Point')];
  if (lines.length === 1) {
    return { type: 'LineString', coordinates: lines[0] };
  }
  return lines.length === 0 && points.length === 1
    ? { type: 'Point', coordinates: points[0]?.[0] }
    : { type: 'GeometryCollection' };
}

function placemarkFeature(placemark: XmlElement) {
  const data = ['Data', 'SimpleData']
    .flatMap(kind => elementsIn(placemark, kind))
    .map(field => [textOf(field.name), textOf(field.value ?? field)]);
  return {
    geometry: geometryOf(placemark),
    properties: {
      name: nameFrom(placemark.name, placemark.description),
      ...Object.fromEntries(data),
    },
  };
}

/** A GPX file's waypoints or a KML file's placemarks, as GeoJSON features. */
export function xmlFeatures(text: string): JsonItem[] {
  const { root, lineOf } = parseXml(text);
  const located = (name: string, feature: (element: XmlElement) => object) =>
    elementsIn(root, name).map(element => ({
      line: lineOf(element),
      value: feature(element),
    }));
  const items = [
    ...located('wpt', waypointFeature),
    ...located('Placemark', placemarkFeature),
  ];
  if (items.length === 0) {
    throw new FormatError(
      root.osm
        ? 'OpenStreetMap’s XML is not read; download the area as .osm.pbf'
        : 'this XML has no GPX waypoints (<wpt>) or KML placemarks',
    );
  }
  return items;
}
