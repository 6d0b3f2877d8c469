import fc from 'fast-check';
import {
  hectometreField,
  orNull,
  roadNumberField,
} from '../../../domain/records/fields';

test.each(['A2', 'a2', 'A 2', 'A-2', ' a - 2 ', 'A02'])(
  '%p is the A2',
  road => {
    expect(roadNumberField.parse(road)).toBe('A2');
  },
);

test.each(['B2', 'A', 'A1234', '2', 'A2a', 'A1 2'])('%p is no road', road => {
  expect(roadNumberField.safeParse(road).success).toBe(false);
});

test('a hectometre reads the same with a comma, a point or as a number', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 9999 }), post => {
      const km = post / 10;
      for (const typed of [km, `${km}`, ` ${km} `.replace('.', ',')]) {
        expect(hectometreField.parse(typed)).toBe(km);
      }
    }),
    { seed: 2 },
  );
});

test.each(['1000', '-1', '4,5,3', 'abc', '1e2'])(
  '%p is no hectometre',
  typed => {
    expect(hectometreField.safeParse(typed).success).toBe(false);
  },
);

test.each([undefined, null, '', '  '])('%p leaves a field empty', blank => {
  expect(orNull(hectometreField).parse(blank)).toBeNull();
});
