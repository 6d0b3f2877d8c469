import {
  bounds,
  circle,
  divIcon,
  layerGroup,
  marker,
  type Map,
  type Renderer,
} from 'leaflet';
import { allTowns, type Town } from '../../domain/places/towns';
import { placeLabels, type TownLabel } from './townLabels';

/** Fired on the map when a marker comes, goes or moves. */
export const MARKERS_CHANGED = 'markerschanged';

const PEOPLE_PER_M2 = 0.003;
const MAX_TOWNS = 120;

const smallestShownAt = (zoom: number) => 75_000 / 3.2 ** (zoom - 7);

function townsAround(map: Map): Town[] {
  const area = map.getBounds().pad(0.3);
  const smallest = smallestShownAt(map.getZoom());
  return allTowns()
    .filter(
      town =>
        town.population >= smallest && area.contains([town.lat, town.lng]),
    )
    .slice(0, MAX_TOWNS);
}

function markerBoxes(map: Map) {
  const { x, y } = map.getContainer().getBoundingClientRect();
  return [...map.getContainer().querySelectorAll('.map-marker')].map(
    element => {
      const { left, top, right, bottom } = element.getBoundingClientRect();
      return bounds([left - x, top - y], [right - x, bottom - y]);
    },
  );
}

function nameplate({ town, className }: TownLabel) {
  const html = document.createElement('span');
  // Drawn by the style sheet: on a phone, names are part of the picture too.
  html.dataset.name = town.name;
  html.ariaHidden = 'true';
  const icon = divIcon({ html, className, iconSize: [5, 5] });
  return marker(town, {
    icon,
    pane: 'shadowPane',
    interactive: false,
    keyboard: false,
  });
}

/** Keeps built-up areas and names drawn for the view. Returns how to stop. */
export function addTowns(map: Map, renderer: Renderer): () => void {
  const layer = layerGroup().addTo(map);
  let frame = 0;

  function draw() {
    const towns = townsAround(map);
    const labels = placeLabels(map, towns, markerBoxes(map));
    layer.clearLayers();
    for (const town of towns) {
      const radius = Math.sqrt(town.population / PEOPLE_PER_M2 / Math.PI);
      circle(town, {
        radius,
        renderer,
        className: 'map-built-up',
        interactive: false,
      }).addTo(layer);
    }
    labels.forEach(label => nameplate(label).addTo(layer));
  }

  function drawSoon() {
    cancelAnimationFrame(frame);
    frame = requestAnimationFrame(draw);
  }

  const events = `moveend ${MARKERS_CHANGED}`;
  map.on(events, drawSoon);
  drawSoon();
  return () => {
    map.off(events, drawSoon);
    cancelAnimationFrame(frame);
  };
}
