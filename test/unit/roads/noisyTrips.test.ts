import { driveThrough } from '../../../dev/drives/driveThrough';
import { seededRandom } from '../../../dev/drives/random';
import { generatedWays } from '../../../dev/roads/generatedNetwork';
import { plantCameras } from '../../../dev/roads/plantCameras';
import { roadTrial, sharesOf } from '../../../dev/roads/roadTrial';
import { pathAcross, tripAlong } from '../../../dev/roads/trips';
import { buildNetwork } from '../../../domain/roads/buildNetwork';

const random = seededRandom(1);
const roads = buildNetwork(generatedWays(1));
const cameras = plantCameras(roads, 50, random);

describe('on generated roads with a noisy phone', () => {
  const { withRoads, without } = roadTrial(roads, cameras, {
    seed: 1,
    tries: 10,
  }).cameras;

  test('every camera that the car passes sounds 8 s ahead', () => {
    const { percent, of } = sharesOf(withRoads).late;
    expect(of).toBeGreaterThan(20);
    expect(percent).toBe(0);
  });

  test('the map takes away most needless announcements', () => {
    expect(sharesOf(withRoads).needless.percent).toBeLessThan(
      sharesOf(without).needless.percent / 2,
    );
  });

  test('whatever shows without the map shows with it, and whatever sounds shows', () => {
    const trips = cameras
      .flatMap(camera => pathAcross(roads, camera, random) ?? [])
      .map(path => tripAlong(path, random));
    expect(trips.length).toBeGreaterThan(3);
    for (const { fixes } of trips) {
      const warned = map =>
        driveThrough(fixes, cameras, {}, map).events.flatMap(event =>
          event.kind === 'warning' ? event.check.id : [],
        );
      const shown = driveThrough(fixes, cameras, {}, roads).views.flatMap(
        ({ warnings }) => warnings.map(({ check }) => check.id),
      );
      expect(shown).toEqual(
        expect.arrayContaining([...warned(null), ...warned(roads)]),
      );
    }
  });
});
