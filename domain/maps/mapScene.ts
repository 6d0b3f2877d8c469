import type { Check } from '../records/check';
import { grownByMetres } from './bounds';
import { clustererOf, type Clusterer } from './clusterer';
import { makeRoom } from './makeRoom';
import { linesIn, linesOf } from './sectionLines';
import { metresPerPt, type Viewport } from './viewport';

/** The driver's own position is the 200th marker. */
const MAX_SPOTS = 199;
const MAX_MOBILE_SPOTS = 100;
/** Beyond each edge: a check in view may belong to a cluster this far off. */
const DRAWN_AHEAD_PT = 90;

export const cameraLayerOf = (cameras: readonly Check[]) => ({
  spotsFor: clustererOf(cameras, 'cameras'),
  lines: linesOf(cameras),
});

type CameraLayer = ReturnType<typeof cameraLayerOf>;

/** What to draw. Mobile checks cluster only among themselves. */
export function mapScene(
  mobile: Clusterer,
  cameras: CameraLayer,
  viewport: Viewport,
) {
  const aheadM = DRAWN_AHEAD_PT * metresPerPt(viewport);
  const drawn = { ...viewport, bounds: grownByMetres(viewport.bounds, aheadM) };
  const mobileSpots = mobile(drawn, MAX_MOBILE_SPOTS);
  const cameraSpots = cameras.spotsFor(drawn, MAX_SPOTS - mobileSpots.length);
  const spots = makeRoom([...mobileSpots, ...cameraSpots], drawn)
    // A marker that changes places is added afresh, which closes its callout.
    .sort((a, b) => (a.key < b.key ? -1 : 1));
  return { spots, lines: linesIn(cameras.lines, drawn) };
}
