import { geoJSON, polygon, svg, type LatLngTuple, type Map } from 'leaflet';
import { provinceOutlines } from '../../domain/places/outlines';

/** A sketch of the neighbours' coast, joined up beneath the provinces. */
// prettier-ignore
const MAINLAND: LatLngTuple[] = [
  [44, -1], [49.35, -1], [49.3, -0.1], [49.7, 0.2], [49.93, 1.08], [50.2, 1.55],
  [50.87, 1.58], [50.97, 1.85], [51.05, 2.37], [51.23, 2.91], [51.33, 3.18],
  [51.37, 3.37], [51.3, 3.8], [51.3, 4.2], [51.38, 4.3], [51.55, 4.45],
  [52, 5.5], [52.6, 6.3], [53.1, 6.9], [53.23, 7.2], [53.32, 7.25],
  [53.34, 7.02], [53.45, 7.02], [53.53, 7.1], [53.6, 7.14], [53.68, 7.35],
  [53.71, 8.02], [53.52, 8.16], [53.41, 8.2], [53.6, 8.3], [53.55, 8.56],
  [53.88, 8.62], [53.9, 8.98], [54.3, 8.62], [54.5, 9], [55.5, 8.4], [57, 8.4],
  [57, 10.2], [54.5, 10], [54, 11], [54.3, 20], [44, 20],
];

/** Adds the land, and returns the renderer for whatever else lies on it. */
export function addLand(map: Map) {
  const renderer = svg({ pane: 'tilePane', padding: 1 });
  const look = (className: string) => ({
    renderer,
    className,
    interactive: false,
  });
  polygon(MAINLAND, look('map-abroad')).addTo(map);
  geoJSON(provinceOutlines, { style: look('map-province') }).addTo(map);
  return renderer;
}
