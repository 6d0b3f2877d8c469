import fc from 'fast-check';
import { madeUpChecks } from '../../../dev/seed/madeUpChecks';
import { encodeSectionPath } from '../../../domain/checks/sectionLine';
import { metresBetween, pointAt } from '../../../domain/geo/sphere';
import { frameAround, holds, WHOLE_COUNTRY } from '../../../domain/maps/bounds';
import { clustererOf } from '../../../domain/maps/clusterer';
import { cameraLayerOf, mapScene } from '../../../domain/maps/mapScene';
import { pinForTap } from '../../../domain/maps/pinForTap';
import { stepMapView } from '../../../domain/maps/stepMapView';
import { viewportOf } from '../../../domain/maps/viewport';
import { zoomToSeparate } from '../../../domain/maps/zoomToSeparate';
import {
  aCamera,
  aMobileCheck,
  MORNING,
  ON_THE_A2,
} from '../../support/checks';

const PHONE = { width: 390, height: 760 };
const TABLET = { width: 1366, height: 1366 };
const east = metres => pointAt(ON_THE_A2, 90, metres);
const isMobile = check => check.type === 'mobile';
const checksOf = spot => spot.cluster?.members() ?? [spot.check];

function mapOf(checks) {
  const mobile = clustererOf(checks.filter(isMobile), 'mobile');
  const cameras = cameraLayerOf(checks.filter(check => !isMobile(check)));
  return (bounds, screen = PHONE) =>
    mapScene(mobile, cameras, viewportOf(bounds, screen));
}

describe('with 30,000 checks', () => {
  const checks = madeUpChecks(30_000, { now: MORNING });
  const show = mapOf(checks);

  test('any view has under 200 markers, and no cluster mixes mobile checks with cameras', () => {
    const view = fc.record({
      place: fc.nat(checks.length - 1),
      marginM: fc.integer({ min: 5, max: 20 }).map(power => 2 ** power),
      screen: fc.constantFrom(PHONE, TABLET),
    });
    fc.assert(
      fc.property(view, ({ place, marginM, screen }) => {
        const { spots } = show(frameAround([checks[place]], marginM), screen);
        expect(spots.length).toBeLessThan(200);
        expect(new Set(spots.map(spot => spot.key)).size).toBe(spots.length);
        expect(spots.flatMap(checksOf).includes(checks[place])).toBe(true);
        const strays = spots.flatMap(
          ({ cluster }) =>
            cluster
              ?.members()
              .filter(
                check => isMobile(check) !== (cluster.family === 'mobile'),
              ) ?? [],
        );
        expect(strays).toEqual([]);
      }),
      { seed: 4, numRuns: 60 },
    );
  });

  test('the whole country shows each check once', () => {
    const shown = show(WHOLE_COUNTRY).spots.flatMap(checksOf);
    expect([shown.length, new Set(shown).size]).toEqual([30_000, 30_000]);
  });
});

test('tapping clusters leads to every check, on the smallest screen too', () => {
  const checks = madeUpChecks(600, { now: MORNING });
  const show = mapOf(checks);
  const tapsTo = (check, bounds, taps = 0) => {
    const { spots } = show(bounds, { width: 320, height: 320 });
    const { cluster } = spots.find(spot => checksOf(spot).includes(check));
    const closer = cluster && zoomToSeparate(cluster.members());
    return closer && taps < 20 ? tapsTo(check, closer, taps + 1) : taps;
  };
  expect(
    Math.max(...checks.map(check => tapsTo(check, WHOLE_COUNTRY))),
  ).toBeLessThan(9);
});

test('a mobile check among cameras keeps its own pin', () => {
  const cameras = ['a', 'b', 'c'].map(id => aCamera({ id }));
  const { spots } = mapOf([...cameras, aMobileCheck()])(WHOLE_COUNTRY);
  expect(spots.map(checksOf)).toEqual([cameras, [aMobileCheck()]]);
  expect(zoomToSeparate(cameras)).toBeNull();
});

test('a cluster steps out from under a pin', () => {
  const underThePin = pointAt(ON_THE_A2, 0, 500);
  const cameras = ['a', 'b'].map(id => aCamera({ id, ...underThePin }));
  const view = frameAround([ON_THE_A2], 10_000);
  const shiftM = checks =>
    metresBetween(mapOf(checks)(view).spots[0].cluster, underThePin);
  expect(shiftM(cameras)).toBeLessThan(1);
  expect(shiftM([...cameras, aMobileCheck()])).toBeGreaterThan(500);
});

test('a camera beneath a mobile check can still be chosen', () => {
  const view = frameAround([ON_THE_A2], 200);
  const [{ cluster }] = mapOf([aCamera(), aMobileCheck()])(view).spots;
  expect(cluster.members()).toEqual([aCamera()]);
  expect(
    mapOf([aCamera(), aMobileCheck(east(100))])(view).spots[0].check,
  ).toEqual(aCamera());
});

const aSection = (id, start, { lat: endLat, lng: endLng }) =>
  aCamera({ id, type: 'section', ...start, endLat, endLng });

test('a line offers the sections that it covers, and not those that adjoin or cross it', () => {
  const beside = (metres, northM = 20) => pointAt(east(metres), 0, northM);
  const { lines } = mapOf([
    aSection('there', east(0), east(4000)),
    aSection('back', beside(3000), beside(-500)),
    aSection('next', east(4000), east(7000)),
    aSection('across', beside(2000, -1000), beside(2000, 1000)),
  ])(frameAround([east(3000)], 4000));
  expect(lines.map(line => line.sectionsAlong().map(({ id }) => id))).toEqual([
    ['there', 'back'],
    ['there', 'back'],
    ['next'],
    ['across'],
  ]);
});

test('a section is drawn along its road, also where only the bend is in view', () => {
  const section = aSection('bent', east(0), east(4000));
  const bend = pointAt(east(2000), 0, 3000);
  const path = encodeSectionPath(section, [east(0), bend, east(4000)]);
  const { lines } = mapOf([{ ...section, path }])(frameAround([bend], 300));
  expect(metresBetween(lines[0].points[1], bend)).toBeLessThan(2);
});

describe('following the car', () => {
  const moved = (centre, marginM) => ({
    type: 'moved',
    bounds: frameAround([centre], marginM),
  });
  const touched = { type: 'touched' };

  test.each([
    ['its own moves', [moved(east(500), 3000)], 3000],
    ['a pan', [touched, moved(east(500), 3000)], undefined],
    ['a zoom', [touched, touched, moved(east(0), 1500)], 1500],
    [
      'a pan and then a zoom',
      [touched, moved(east(500), 3000), touched, moved(east(500), 1500)],
      undefined,
    ],
    ['a finger that is still down', [touched], undefined],
  ])('after %s', (_name, events, marginM) => {
    const view = [{ type: 'located' }, moved(east(0), 3000), ...events].reduce(
      stepMapView,
      { bounds: WHOLE_COUNTRY },
    );
    expect(view.followMarginM).toEqual(marginM && expect.closeTo(marginM, -1));
  });
});

test('only what is in view is drawn, a section that crosses it included', () => {
  const { lat: endLat, lng: endLng } = east(5000);
  const section = aCamera({ type: 'section', ...east(-5000), endLat, endLng });
  const show = mapOf([section]);
  const view = frameAround([ON_THE_A2], 500);
  expect(holds(view, section)).toBe(false);
  expect(show(view)).toMatchObject({ spots: [], lines: [{ section }] });
  expect(show(frameAround([east(9000)], 500)).lines).toEqual([]);
});

test('a tap places the missing pin, or else moves the nearer one', () => {
  expect(pinForTap(east(0), null, null)).toBe('start');
  expect(pinForTap(east(0), east(1), null)).toBe('end');
  expect(pinForTap(east(400), east(0), east(1000))).toBe('start');
  expect(pinForTap(east(600), east(0), east(1000))).toBe('end');
});
