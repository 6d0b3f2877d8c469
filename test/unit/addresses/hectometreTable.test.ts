import fc from 'fast-check';
import { FileError } from '../../../tools/files/fileError';
import { parseHectometres } from '../../../tools/hectometres/parseHectometres';

/** The tower in Amersfoort, which is 155000, 463000 on the national grid. */
const AT_THE_TOWER = {
  lat: expect.closeTo(52.15517, 4),
  lng: expect.closeTo(5.38721, 4),
};

test.each([
  ['a plain table', 'road,hm,side,lat,lng\nA28,45.3,Li,52.15517,5.38721'],
  [
    'a Dutch spreadsheet',
    'Paaltjes 2026;;;\r\n\r\nWeg;Hectometer;Breedtegraad;Lengtegraad\r\na 28;45,3 Re;52,15517;5,38721\r\n;;;',
  ],
  ['swapped coordinates', 'road\tkm\tlat\tlon\nA28\t45.300\t5.38721\t52.15517'],
  [
    'the national grid',
    'X,Y,A_N_NR,L_R,HECTOMTRNG\n155000.0,463000.0,A28,R,453',
  ],
  [
    'a WFS export',
    'FID,wegnummer,wegnr_hmp,hectomtrng,hectometer,geom\np.1,028,A28,453,"45,3",MULTIPOINT ((155000 463000))',
  ],
  [
    'degrees as WKT',
    'WKT;wegnummer;hectometrering\nPoint (5.38721 52.15517);A028;45,3',
  ],
])('%s gives the post', (_name, text) => {
  expect(parseHectometres(text)).toEqual({
    posts: [{ ...AT_THE_TOWER, roadNumber: 'A28', hectometre: 45.3 }],
    skipped: [],
  });
});

test.each(['x,y,hectomtrng,wvk_id', 'x,y,hectomtrng,wegnummer'])(
  'under %s, the road is left to the map',
  header => {
    expect(parseHectometres(`${header}\n155000,463000,453,028`).posts).toEqual([
      { ...AT_THE_TOWER, roadNumber: null, hectometre: 45.3 },
    ]);
  },
);

test.each([
  [100, [4.5, 4.6]],
  [1000, [45, 46]],
])('whole numbers that stand %i m apart are %j', (apartM, numbers) => {
  const { posts } = parseHectometres(
    `road,hm,x,y\nA1,45,155000,463000\nA1,46,155000,${463_000 + apartM}`,
  );
  expect(posts.map(post => post.hectometre)).toEqual(numbers);
});

test('a faulty row is named, and the others still count', () => {
  const { posts, skipped } = parseHectometres(
    [
      'road,hm,lat,lng',
      'E35,1.1,52,5',
      'A2,soon,52,5',
      'A2,1.1,48.8,2.3',
      'A2,1,1,52,5',
      'A2,1200.5,52,5',
      'A2,1.1,52,5',
    ].join('\n'),
  );
  expect(posts).toHaveLength(1);
  expect(skipped.map(({ line, reason }) => `${line}: ${reason}`)).toEqual(
    [
      /^2: road "E35"/,
      /^3: hm "soon"/,
      /^4: .*no position/,
      /^5: .*more cells/,
      /^6: .*over 999.9/,
    ].map(expect.stringMatching),
  );
});

test.each([
  ['road,lat,lng\nA2,52,5', /no header names the columns hm/],
  ['road,hm\nA2,45.3', /line 2: there is no position/],
  ['road,hm,lat,lng', /no rows/],
])('%j is refused', (text, message) => {
  expect(() => parseHectometres(text)).toThrow(message);
});

test('any cells give posts or a message', () => {
  const cell = fc.oneof(
    fc.string(),
    fc.double().map(String),
    fc.constantFrom('A2', '52', '5', '463000'),
  );
  fc.assert(
    fc.property(fc.array(fc.array(cell, { maxLength: 5 })), rows => {
      const text = ['road;hm;x;y;geom', ...rows.map(row => row.join(';'))].join(
        '\n',
      );
      try {
        return parseHectometres(text).posts.every(post =>
          Number.isFinite(post.lat + post.lng + post.hectometre),
        );
      } catch (error) {
        return error instanceof FileError;
      }
    }),
    { seed: 4, numRuns: 300 },
  );
});
