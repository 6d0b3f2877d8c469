import { M_PER_DEG_LAT, metresPerDegLng } from '../geo/sphere';
import type { Bounds } from './bounds';

/** The width of the world at zoom 0, in screen points. */
export const WORLD_PT = 256;

export interface Viewport {
  bounds: Bounds;
  /** Each whole step doubles the scale. */
  zoom: number;
}

export const metresPerPt = ({ bounds, zoom }: Viewport) =>
  (360 * metresPerDegLng((bounds.south + bounds.north) / 2)) /
  (WORLD_PT * 2 ** zoom);

/** What a screen shows when `bounds` is fitted into it. */
export function viewportOf(
  bounds: Bounds,
  screen: { width: number; height: number },
): Viewport {
  const worldScale = metresPerPt({ bounds, zoom: 0 });
  const widthPt = ((bounds.east - bounds.west) / 360) * WORLD_PT;
  const heightPt = ((bounds.north - bounds.south) * M_PER_DEG_LAT) / worldScale;
  const scale = Math.min(screen.width / widthPt, screen.height / heightPt);
  return { bounds, zoom: Math.log2(scale) };
}
