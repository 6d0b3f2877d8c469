import fc from 'fast-check';
import { madeUpChecks } from '../../../dev/seed/madeUpChecks';
import { checkSearch } from '../../../domain/lists/search';
import { nearestTown } from '../../../domain/places/towns';
import { aCamera, MORNING } from '../../support/checks';

const TO_BREDA = { direction: 'Breda', inferredDirection: 'Breda' };
const cameras = [
  { number: 1, roadNumber: 'A2', hectometre: 70.2, direction: 'Amsterdam' },
  { number: 2, roadNumber: 'A27', note: 'On the viaduct', ...TO_BREDA },
  { number: 3, roadNumber: 'A2', lat: 50.85, lng: 5.71, province: 'Limburg' },
  { number: 4, street: 'Oranjeëlaan', lat: 52.16, lng: 4.48 },
  { number: 5, street: '18 Septemberplein', lat: 51.69, lng: 5.3 },
  { number: 217, roadNumber: 'N911', lat: 52.09, lng: 5.12 },
].map(aCamera);
const ALL = cameras.map(camera => camera.number);
const search = checkSearch(cameras);

test.each([
  ['', ALL],
  [' # ', ALL],
  ['leiden', [4]],
  ['LEI', [4]],
  ['eiden', []],
  ['a2', [1, 3]],
  ['A 2', [1, 3]],
  ['a2 maastricht', [3]],
  ['Maastricht, A-2', [3]],
  ['#217 N911', [217]],
  ['#2', [2]],
  ['217', [217]],
  ['911', [217]],
  ['oranjeelaan', [4]],
  ['Viánen', [1, 2]],
  ['den bosch', [5]],
  ['’s-Hertogenbosch 18 september', [5]],
  ['A2 richting Amsterdam, hm 70,2', [1]],
  ['amsterdam', [1]],
  ['breda', []],
  ['breda a27', [2]],
  ['richting breda', [2]],
  ['a2 70', [1]],
  ['limburg', [3]],
  ['utrecht', [217]],
  ['viaduct', [2]],
  ['.*', []],
  ['constructor', []],
])('%p finds %j', (query, numbers) => {
  expect(search(query).map(camera => camera.number)).toEqual(numbers);
});

test('a check is found by any of its own facts, in any order and case', () => {
  const checks = madeUpChecks(300, { now: MORNING });
  const searchAll = checkSearch(checks);
  const asked = fc.constantFrom(...checks).chain(check => {
    const facts = [
      nearestTown(check).name.toUpperCase(),
      check.roadNumber?.toLowerCase(),
      `#${check.number}`,
      check.direction,
    ];
    return fc.tuple(fc.constant(check), fc.shuffledSubarray(facts));
  });
  fc.assert(
    fc.property(asked, ([check, facts]) => {
      expect(searchAll(facts.join(' '))).toContain(check);
    }),
    { seed: 4, numRuns: 300 },
  );
});
