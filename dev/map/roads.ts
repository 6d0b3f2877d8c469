import { polyline, type LatLngTuple, type Map } from 'leaflet';
import { lazy } from '../../domain/places/lazy';
import type { Road } from '../../domain/roads/roads.types';

export interface RoadLine {
  kind: Road['kind'];
  points: LatLngTuple[];
}

/** Smaller roads come first, so that they lie beneath. */
const LOOKS = [
  { kind: 'tertiary', fromZoom: 12, width: 0.2, className: 'map-street' },
  { kind: 'secondary', fromZoom: 11, width: 0.3, className: 'map-street' },
  { kind: 'primary', fromZoom: 10, width: 0.4, className: 'map-street' },
  { kind: 'trunk', fromZoom: 8, width: 0.6, className: 'map-road' },
  { kind: 'motorway', fromZoom: 0, width: 0.8, className: 'map-road' },
];
const WIDEST_PX = 7;

const allLines = lazy((): Promise<RoadLine[]> =>
  fetch('/map/roads').then(response => response.json()),
);

/** Keeps the roads in view drawn, with more of them the closer it is. */
export function addRoads(map: Map): void {
  const layers = LOOKS.map(({ className, ...look }) => ({
    ...look,
    layer: polyline([], { className, interactive: false }).addTo(map),
  }));
  let lines: RoadLine[] = [];

  function draw() {
    const zoom = map.getZoom();
    const area = map.getBounds().pad(0.5);
    for (const { kind, fromZoom, width, layer } of layers) {
      const shown = lines.filter(
        line =>
          zoom >= fromZoom &&
          line.kind === kind &&
          area.intersects(line.points),
      );
      layer
        .setLatLngs(shown.map(({ points }) => points))
        .setStyle({ weight: width * Math.min(WIDEST_PX, 1.3 ** (zoom - 5.5)) });
    }
  }

  const events = 'moveend roadsloaded';
  map.on(events, draw).once('unload', () => map.off(events, draw));
  allLines().then(loaded => {
    lines = loaded;
    map.fire('roadsloaded');
  }, console.warn);
}
