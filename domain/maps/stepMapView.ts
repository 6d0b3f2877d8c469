import type { Bounds } from './bounds';

export interface MapView {
  bounds: Bounds;
  /** While the map follows the car: how much it shows around it. */
  followMarginM?: number;
  /** The same, put aside for the length of a gesture. */
  heldMarginM?: number;
}

export type MapEvent =
  | { type: 'located' | 'touched' | 'released' }
  | { type: 'moved'; bounds: Bounds };

const LOCATED_MARGIN_M = 3000;
/** A pan leaves the scale alone. */
const ZOOM_FROM = 0.05;

const widthDeg = ({ east, west }: Bounds) => east - west;

/** The map follows the car from locate-me until it is panned; a zoom rescales. */
export function stepMapView(view: MapView, event: MapEvent): MapView {
  const { bounds, followMarginM, heldMarginM } = view;
  switch (event.type) {
    case 'located':
      return { bounds, followMarginM: LOCATED_MARGIN_M };
    case 'touched':
      return { bounds, heldMarginM: followMarginM ?? heldMarginM };
    case 'released':
      return { bounds };
    case 'moved': {
      const scale = widthDeg(event.bounds) / widthDeg(bounds);
      const isZoom = heldMarginM && Math.abs(scale - 1) > ZOOM_FROM;
      return {
        bounds: event.bounds,
        followMarginM: isZoom ? heldMarginM * scale : followMarginM,
      };
    }
  }
}
