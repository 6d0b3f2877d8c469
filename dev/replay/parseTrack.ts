import { speedBetweenMps } from '../../domain/drive/fixes/motionAt';
import type { Fix } from '../../domain/geo/fix';
import { POINT_COLUMNS } from '../../tools/files/cells';
import { lineError } from '../../tools/files/fileError';
import { readTable } from '../../tools/files/table';
import { isXml } from '../../tools/files/xml';
import { median } from '../bench/figure';
import { gpxPoints } from '../drives/gpx';
import { fixOf, type TrackPoint } from '../drives/trackPoint';

/** No logger is this fast: the times are days or minutes, or run backwards. */
const SHORTEST_INTERVAL_MS = 20;
const DRIVING_MPS = 5;
/** Knots give 1.9 times the number, mph 2.2 and km/h 3.6. */
const OTHER_UNIT_RATIO = 1.7;

function csvPoints(text: string): TrackPoint[] {
  const rows = readTable(text, {
    names: {
      ...POINT_COLUMNS,
      time: ['timestamp', 'datetime', 'seconds', 'tijd', 'tijdstip'],
      speed: ['snelheid'],
      heading: ['course', 'bearing', 'koers'],
      accuracy: ['horizontalAccuracy', 'hacc', 'nauwkeurigheid'],
    },
    required: ['time', 'lat', 'lng'],
  });
  const faulty = rows.find(({ fault }) => fault);
  if (faulty?.fault) {
    throw lineError(faulty.line, faulty.fault);
  }
  // A logger goes on writing rows while it has no position.
  return rows.filter(({ cells }) => cells.lat || cells.lng);
}

/** A fix out of order is life; a track that mostly fails to advance is misread. */
function refuseOddClock(fixes: Fix[], points: TrackPoint[]): void {
  const steps = fixes.map((fix, row) => fix.at - (fixes[row - 1] ?? fix).at);
  const isOdd = (stepMs: number) =>
    stepMs !== 0 && stepMs < SHORTEST_INTERVAL_MS;
  const rising = steps.filter(stepMs => stepMs >= SHORTEST_INTERVAL_MS).length;
  if (steps.filter(isOdd).length > rising || (!rising && fixes.length > 1)) {
    throw lineError(
      points[Math.max(1, steps.findIndex(isOdd))]?.line ?? 1,
      'the times do not rise as a drive’s do; give ISO times or seconds, oldest first',
    );
  }
}

function isSpeedInOtherUnit(fixes: Fix[]): boolean {
  const ratios = fixes.flatMap((fix, row) => {
    const previous = fixes[row - 1];
    const movedMps = previous ? speedBetweenMps(previous, fix) : 0;
    return fix.speedMps && movedMps > DRIVING_MPS
      ? fix.speedMps / movedMps
      : [];
  });
  return median(ratios) > OTHER_UNIT_RATIO;
}

/** The fixes of a GPX or CSV track, in the file's order. */
export function parseTrack(text: string): {
  fixes: Fix[];
  remark: string | null;
} {
  const points = isXml(text) ? gpxPoints(text) : csvPoints(text);
  if (!points.length) {
    throw lineError(1, 'the track has no fixes');
  }
  const fixes = points.map(fixOf);
  refuseOddClock(fixes, points);
  return isSpeedInOtherUnit(fixes)
    ? {
        fixes: fixes.map(fix => ({ ...fix, speedMps: null })),
        remark:
          'the speeds are not in m/s, so they are taken from the positions',
      }
    : { fixes, remark: null };
}
