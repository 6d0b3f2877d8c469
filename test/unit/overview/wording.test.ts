import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../domain/time/durations';
import { i18n } from '../../../src/content/i18n';
import {
  ageText,
  directionText,
  headlineOf,
  shareText,
} from '../../../src/utils/checkWording';
import { aCamera, aMobileCheck, MORNING } from '../../support/checks';

const AT_BUNNIK = { lat: 52.062, lng: 5.2 };
const TEN_PAST_TWO = Date.UTC(2027, 0, 11, 13, 10);
const onTheA12 = aMobileCheck({
  ...AT_BUNNIK,
  roadNumber: 'A12',
  direction: 'Utrecht',
  hectometre: 45.3,
  reportedAt: TEN_PAST_TWO,
});

const LINK = 'https://www.google.com/maps/search/?api=1&query=52.06200,5.20000';
const inferred = direction => ({ direction, inferredDirection: direction });

afterEach(() => i18n.changeLanguage('en'));

test.each([
  [{ direction: 'richting Utrecht' }, 'direction Utrecht'],
  [{ direction: 'Ri. Den Haag' }, 'direction Den Haag'],
  [{ direction: 'Rijswijk' }, 'direction Rijswijk'],
  [{ direction: 'beide richtingen' }, 'beide richtingen'],
  [{ direction: 'naar Breda' }, 'naar Breda'],
  [{ direction: 'richting', heading: 350 }, 'northbound'],
  [{ course: 350 }, 'both directions'],
  [{ ...inferred('Zwolle'), course: 350 }, 'both directions'],
  [{ ...inferred('Zwolle'), heading: 350 }, 'direction Zwolle'],
  [{ ...inferred('Zwolle'), direction: 'Assen' }, 'direction Assen'],
  [{ ...inferred('Zwolle'), type: 'fixed' }, 'direction Zwolle or opposite'],
  [{ ...inferred('Assen / Emmen'), type: 'fixed' }, 'direction Assen / Emmen'],
  [{ course: 10, heading: 190 }, 'southbound'],
  [{ type: 'section', endLat: 52, endLng: 5.2 }, 'eastbound'],
  [{ type: 'fixed' }, null],
])('the direction of %j is %s', (fields, text) => {
  expect(directionText(aMobileCheck(fields))).toBe(text);
});

test('a check is shared in either language', async () => {
  expect(shareText(onTheA12, TEN_PAST_TWO)).toBe(
    `Mobile check A12 direction Utrecht, hm 45.3, reported 14:10\n${LINK}`,
  );
  await i18n.changeLanguage('nl');
  expect(shareText(onTheA12, TEN_PAST_TWO)).toBe(
    `Mobiele controle A12 richting Utrecht, hm 45,3, gemeld 14:10\n${LINK}`,
  );
});

test('without a road, the town says where a check is', () => {
  const camera = aCamera({ ...AT_BUNNIK, heading: 270, hectometre: 0 });
  expect(shareText(camera, MORNING)).toBe(
    `Fixed camera #1 westbound, near Bunnik, limit 100 km/h\n${LINK}`,
  );
  expect(headlineOf(camera)).toEqual({
    title: 'Near Bunnik',
    subtitle: 'westbound · hm 0.0 · Utrecht',
  });
});

test('a filled-in direction does not hide that both sides are warned', () => {
  const check = { ...onTheA12, ...inferred('Utrecht'), status: 'pending' };
  expect(headlineOf(check)).toEqual({
    title: 'Both directions',
    subtitle: 'seen towards Utrecht · hm 45.3 · near Bunnik',
  });
  expect(shareText(check, TEN_PAST_TWO)).toBe(
    `Mobile check A12 both directions, seen towards Utrecht, hm 45.3, reported 14:10, unconfirmed\n${LINK}`,
  );
});

test('in a street, the street leads', () => {
  const camera = aCamera({
    ...AT_BUNNIK,
    type: 'local',
    street: 'Stationsweg',
  });
  expect(headlineOf(camera)).toEqual({
    title: 'Stationsweg',
    subtitle: 'near Bunnik',
  });
  expect(shareText(camera, MORNING)).toMatch(
    /^Local camera #1 Stationsweg, near Bunnik,/,
  );
});

test('on a road, the direction leads', () => {
  expect(headlineOf(onTheA12)).toEqual({
    title: 'Direction Utrecht',
    subtitle: 'hm 45.3 · near Bunnik',
  });
});

test.each([
  [-HOUR_MS, 'now'],
  [MINUTE_MS - 1, 'now'],
  [HOUR_MS - 1, '59 min'],
  [HOUR_MS, '1 h'],
  [125 * MINUTE_MS, '2 h 5 min'],
  [45 * DAY_MS, '45 d'],
  [100 * DAY_MS, '3 mo'],
  [800 * DAY_MS, '2 yr'],
])('an age of %i ms is "%s"', (ageMs, text) => {
  expect(ageText(MORNING - ageMs, MORNING)).toBe(text);
});
