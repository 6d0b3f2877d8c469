import { at, dualCarriageway } from '../../../dev/roads/sketch';
import {
  afterPlacing,
  cameraFormOf,
  cameraFormSchema,
  changedFields,
} from '../../../domain/cameras/cameraForm';
import { headingChoices } from '../../../domain/cameras/headingChoices';
import { buildNetwork } from '../../../domain/roads/buildNetwork';
import { endOfTypedDay } from '../../../domain/time/endOfTypedDay';
import { aCamera } from '../../support/checks';

const roads = buildNetwork([
  ...dualCarriageway([at(0, 0), at(0, 2000)], { number: 'A2' }),
  { points: [at(-900, 1500), at(900, 1500)], number: 'N201' },
]);

test.each([
  ['beside a motorway', at(20, 500), null, [0, 180]],
  ['with a heading of its own', at(20, 500), 172, [0, 172]],
  ['at a crossing', at(20, 1510), null, [0, 90, 180, 270]],
  ['off the map', at(500, 500), 10, [10, 55, 100, 145, 190, 235, 280, 325]],
])('the arrows for a pole %s', (_, pole, heading, choices) => {
  expect(headingChoices(roads, pole, heading)).toEqual(choices);
});

test('a moved pin takes its new road, unless someone typed another', () => {
  const moved = roadNumber =>
    afterPlacing(
      cameraFormOf(aCamera({ ...at(15, 500), roadNumber, heading: null })),
      { start: at(500, 1505) },
      roads,
    );
  expect(moved('A2').roadNumber).toBe('N201');
  expect(moved('S100')).not.toHaveProperty('roadNumber');
});

test('a turned arrow drops a direction that was filled in, and keeps a typed one', () => {
  const turned = inferredDirection =>
    afterPlacing(
      cameraFormOf(
        aCamera({ heading: 0, direction: 'Utrecht', inferredDirection }),
      ),
      { heading: 180 },
      null,
    );
  expect(turned('Utrecht')).toMatchObject({ heading: 180, direction: '' });
  expect(turned(null)).toEqual({ heading: 180 });
});

test("a movable pole's last day is only saved when it is changed", () => {
  const camera = aCamera({ expiresAt: endOfTypedDay('1-3-2999', 0) });
  const saved = typed =>
    cameraFormSchema.safeParse({ ...cameraFormOf(camera), ...typed });
  expect(changedFields(camera, saved({}).data)).toEqual([]);
  expect(changedFields(camera, saved({ expiresAt: ' ' }).data)).toEqual([
    'expiresAt',
  ]);
  expect(saved({ expiresAt: 'soon' }).error.issues).toMatchObject([
    { path: ['expiresAt'] },
  ]);
});
