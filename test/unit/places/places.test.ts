import fc from 'fast-check';
import { metresBetween } from '../../../domain/geo/sphere';
import { provinceAt } from '../../../domain/places/provinceAt';
import { TOWN_REACH_M, townWeight } from '../../../domain/places/townFinder';
import {
  allTowns,
  nearestTown,
  townsAhead,
} from '../../../domain/places/towns';

describe('provinceAt', () => {
  test.each([
    ['Assen', 52.993, 6.562, 'Drenthe'],
    ['Lelystad', 52.518, 5.471, 'Flevoland'],
    ['Arnhem', 51.985, 5.899, 'Gelderland'],
    ['Zwolle', 52.516, 6.083, 'Overijssel'],
    ['Vianen, in Utrecht since 2019', 51.985, 5.095, 'Utrecht'],
    ['Leerdam', 51.893, 5.085, 'Utrecht'],
    ['Gorinchem', 51.837, 4.975, 'Zuid-Holland'],
    ['the west end of the Afsluitdijk', 52.96, 5.09, 'Noord-Holland'],
    ['the east end of the Afsluitdijk', 53.06, 5.29, 'Friesland'],
    ['the Houtribdijk', 52.58, 5.44, 'Flevoland'],
    ['the Zeelandbrug', 51.61, 3.89, 'Zeeland'],
    ['the Oosterscheldekering', 51.63, 3.7, 'Zeeland'],
    ['the Westerschelde tunnel', 51.38, 3.79, 'Zeeland'],
    ['the second Maasvlakte', 51.96, 3.97, 'Zuid-Holland'],
    ['Baarle', 51.4405, 4.9305, 'Noord-Brabant'],
    ['Vaals', 50.771, 6.022, 'Limburg'],
    ['the border street in Kerkrade', 50.856, 6.075, 'Limburg'],
    ['Dinxperlo', 51.857, 6.487, 'Gelderland'],
    ['the A7 at the border', 53.18, 7.225, 'Groningen'],
    ['Texel', 53.055, 4.797, 'Noord-Holland'],
    ['Vlieland', 53.296, 5.07, 'Friesland'],
    ['Schiermonnikoog', 53.479, 6.16, 'Friesland'],
  ])('places %s', (_, lat, lng, province) => {
    expect(provinceAt({ lat, lng })).toBe(province);
  });

  test.each([
    ['Antwerp', 51.22, 4.4],
    ['Aachen', 50.776, 6.084],
    ['Kleve', 51.79, 6.14],
    ['Turnhout', 51.32, 4.94],
    ['the open sea', 53, 3],
    ['Utrecht with its coordinates swapped', 5.12, 52.09],
  ])('refuses %s', (_, lat, lng) => {
    expect(provinceAt({ lat, lng })).toBeNull();
  });

  test('refuses no Dutch town', () => {
    expect(allTowns().filter(town => !provinceAt(town))).toEqual([]);
  });
});

describe('nearestTown', () => {
  test.each([
    [52.08, 4.31, 'Den Haag'],
    [51.905, 4.49, 'Rotterdam'],
    [52.37, 5.22, 'Almere'],
    [52.358, 4.8, 'Amsterdam'],
    [52.34, 4.962, 'Diemen'],
    [52.122, 5.11, 'Utrecht'],
  ])('names the town at %d, %d as people do: %s', (lat, lng, name) => {
    expect(nearestTown({ lat, lng }).name).toBe(name);
  });

  test('agrees with a scan of every town', () => {
    const within = (min, max) => fc.double({ min, max, noNaN: true });
    fc.assert(
      fc.property(within(50.7, 53.6), within(3.3, 7.3), (lat, lng) => {
        const metresTo = town => metresBetween({ lat, lng }, town);
        const inReach = allTowns().filter(
          town => metresTo(town) <= TOWN_REACH_M,
        );
        const [towns, score] =
          inReach.length > 0
            ? [inReach, town => metresTo(town) / townWeight(town.population)]
            : [allTowns(), metresTo];
        expect(score(nearestTown({ lat, lng }))).toBeLessThanOrEqual(
          Math.min(...towns.map(score)) * 1.002,
        );
      }),
      { seed: 1 },
    );
  });
});

describe('townsAhead', () => {
  const namesAhead = (lat, lng, course) =>
    townsAhead({ lat, lng }, course).map(town => town.name);

  test('follows the direction of travel', () => {
    expect(namesAhead(52.17, 4.99, 350)[0]).toBe('Amsterdam');
    expect(namesAhead(52.17, 4.99, 170)[0]).toBe('Utrecht');
    expect(namesAhead(52.17, 4.99, 170)).not.toContain('Amsterdam');
  });

  test('looks all around without a course', () => {
    expect(namesAhead(52.17, 4.99, null)).toEqual(
      expect.arrayContaining(['Amsterdam', 'Utrecht']),
    );
  });

  test('names a city across the border as Dutch signposts do', () => {
    expect(namesAhead(50.79, 5.72, 185)[0]).toBe('Luik');
  });
});
