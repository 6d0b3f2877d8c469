import { sectionEnd } from '../checks/placement';
import { metresBetween } from '../geo/sphere';
import { sortByRanks } from '../lists/sortByRanks';
import type { Check } from '../records/check';
import { boundsOf, grownByMetres, overlap } from './bounds';
import { clustererOf, type Clusterer } from './clusterer';
import { makeRoom } from './makeRoom';
import { metresPerPt, type Viewport } from './viewport';

/** The driver's own position is the 200th marker. */
const MAX_SPOTS = 199;
const MAX_MOBILE_SPOTS = 100;
const MAX_LINES = 100;
/** Any shorter, a line hides beneath its pin. */
const MIN_LINE_PT = 14;
/** Beyond each edge: a check in view may belong to a cluster this far off. */
const DRAWN_AHEAD_PT = 90;

function linesLongestFirst(cameras: readonly Check[]) {
  const lines = cameras
    .filter(camera => camera.type === 'section')
    .map(section => {
      const end = sectionEnd(section) ?? section;
      return {
        section,
        bounds: boundsOf([section, end]),
        lengthM: metresBetween(section, end),
      };
    });
  return sortByRanks(lines, [line => -Math.round(line.lengthM)]);
}

export const cameraLayerOf = (cameras: readonly Check[]) => ({
  spotsFor: clustererOf(cameras, 'cameras'),
  lines: linesLongestFirst(cameras),
});

type CameraLayer = ReturnType<typeof cameraLayerOf>;

function sectionsIn({ lines }: CameraLayer, viewport: Viewport): Check[] {
  const shortestM = MIN_LINE_PT * metresPerPt(viewport);
  return lines
    .filter(
      line =>
        line.lengthM >= shortestM && overlap(line.bounds, viewport.bounds),
    )
    .slice(0, MAX_LINES)
    .map(line => line.section);
}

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
  return { spots, sections: sectionsIn(cameras, drawn) };
}
