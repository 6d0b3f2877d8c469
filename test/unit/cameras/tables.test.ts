import { parseCameras } from '../../../tools/cameras/readCameraFile';

const CLEAN = `id,type,lat,lng,endLat,endLng,heading,speedLimit,nightSpeedLimit,roadNumber,direction
a,fixed,52.0,5.085,,,160,100,130,A2,Den Bosch
b,section,52.0615,5.0883,52.0548,5.1346,,80,,A12,Arnhem
`;
const [HEADER, ...ROWS] = CLEAN.trim().split('\n');

const only = text => parseCameras(text).cameras[0];

test('a plain table gives its cameras, with their province', () => {
  expect(parseCameras(CLEAN)).toMatchObject({
    skipped: [],
    remarks: [],
    cameras: [
      {
        sourceId: 'a',
        type: 'fixed',
        lat: 52,
        lng: 5.085,
        endLat: null,
        heading: 160,
        speedLimit: 100,
        nightSpeedLimit: 130,
        roadNumber: 'A2',
        direction: 'Den Bosch',
        province: 'Utrecht',
      },
      { sourceId: 'b', type: 'section', endLng: 5.1346, heading: null },
    ],
  });
});

test.each(
  Object.entries({
    tabs: CLEAN.replaceAll(',', '\t'),
    'semicolons and decimal commas': CLEAN.replaceAll(',', ';').replaceAll(
      '.',
      ',',
    ),
    'quoted decimal commas': CLEAN.replace(/(\d+)\.(\d+)/g, '"$1,$2"'),
    'Windows line ends': CLEAN.replaceAll('\n', '\r\n'),
    'a title and empty rows': `Flitsers "2027"; versie 2\n\n${CLEAN.replaceAll('\n', '\n,,,\n\n')}`,
    'spaces around cells': CLEAN.replaceAll(',', ' , '),
    'other letter case': [HEADER.toUpperCase(), ...ROWS]
      .join('\n')
      .replace('fixed', 'Fixed')
      .replace('A2', 'a-2'),
    units: CLEAN.replace(',80,', ',80 km/u,').replace(
      ',160,100,',
      ',160°,100km/h,',
    ),
    'swapped coordinates': CLEAN.replace(
      'lat,lng,endLat,endLng',
      'lng,lat,endLng,endLat',
    ),
    'dashes for empty cells': CLEAN.replace(/,(?=,)/g, ',-'),
    Dutch: [
      'Kenmerk,Soort,Breedtegraad,Lengtegraad,Eind breedtegraad,Eind lengtegraad,Koers,Max. snelheid (km/u),Nachtlimiet,Weg,Richting',
      ...ROWS,
    ]
      .join('\n')
      .replace('fixed', 'Flitspaal')
      .replace('section', 'trajectcontrole'),
  }),
)('a table with %s gives the same cameras', (_, text) => {
  expect(parseCameras(text)).toEqual(parseCameras(CLEAN));
});

test.each([
  ['50,', 'local'],
  ['50,S100', 'local'],
  ['50,N201', 'fixed'],
  ['60,', 'fixed'],
  [',', 'fixed'],
])('without a type, limit and road "%s" make it %s', (cells, type) => {
  expect(only(`lat,lng,limit,road\n52.09,5.12,${cells}`).type).toBe(type);
});

test.each([
  '5.1055,52.2109,"N201 Hilversum@80"',
  '5.1055, 52.2109, "N201 Hilversum @80"',
  '5,1055;52,2109;N201 Hilversum@80',
  '52.2109\t5.1055\tN201 Hilversum@80',
])('the satnav row %s is read', text => {
  expect(only(text)).toMatchObject({
    sourceId: 'at/52.21090/5.10550',
    lat: 52.2109,
    roadNumber: 'N201',
    speedLimit: 80,
    note: 'N201 Hilversum',
  });
});

test.each([
  '"80km/h", "Dijk"',
  '"max @80","Dijk"',
  'Dijk 80 km/u',
  'Dijk max. 80',
  'Dijk\u00a0max\u00a080',
  'Dijk 80\u00a0km/u',
  'Dijk,80',
  'Dijk,80.0',
  'Dijk,80\n5.2,52.2,Brug,?',
  'Flitser,Dijk@80',
])('the satnav text %s gives a limit and a note', words => {
  expect(only(`5.1,52.1,${words}`)).toMatchObject({
    speedLimit: 80,
    note: 'Dijk',
  });
});

test('numbers that count the rows of a satnav list are no limits', () => {
  expect(parseCameras('5.1,52.1,49\n5.1,52.2,50').cameras).toMatchObject([
    { speedLimit: null },
    { speedLimit: null, type: 'fixed' },
  ]);
});

test.each([
  ['Roodlicht', 0],
  ['red-light camera@0', 0],
  ['roodlicht @50', 1],
  ['roodlicht en snelheid', 1],
])('the satnav text %s gives %d cameras', (words, count) => {
  expect(parseCameras(`5.1,52.1,${words}`).cameras).toHaveLength(count);
});

test.each([
  'x,y,lengte,breedte\n5.1,52.1,5.6,7.5',
  'x,y,lengte,breedte\n135000,457000,5.1,52.1',
])('the coordinates of %j are the columns with degrees', text => {
  expect(only(text)).toMatchObject({ lat: 52.1, lng: 5.1 });
});

describe('an iGO list', () => {
  const ROWS_OF_IGO = [
    '5.1,52.10,1,100,1,180',
    '5.1,52.11,2,50,2,90 // Kerkweg',
    '5.1,52.12,3,0,0,0',
    '5.1,52.13,4,0,0,0',
    '5.1,52.14,5,80,0,0',
  ];
  const TITLES = 'X,Y,TYPE,SPEED,DirType,Direction';

  test.each([
    ['a header', [TITLES, ...ROWS_OF_IGO]],
    [
      'other column order',
      [TITLES, ...ROWS_OF_IGO].map(row =>
        row.replace(/^([^,]+),([^,]+),([^,]+)/, '$3,$2,$1'),
      ),
    ],
    ['no header', ROWS_OF_IGO],
    ['a title', ['Flitsers, 2027', TITLES, ...ROWS_OF_IGO]],
    [
      'no header and "1.0" for 1',
      ROWS_OF_IGO.map(row => row.replace(/,\d+\b(?!\.)/g, '$&.0')),
    ],
    [
      'ids',
      [`ID,${TITLES}`, ...ROWS_OF_IGO.map((row, index) => `${index},${row}`)],
    ],
  ])('with %s gives its speed cameras', (_, rows) => {
    expect(parseCameras(rows.join('\r\n'))).toMatchObject({
      cameras: [
        { type: 'fixed', speedLimit: 100, heading: 180, direction: '' },
        { type: 'local', heading: null },
        { type: 'fixed', lat: 52.13, speedLimit: null },
      ],
      skipped: [{}, {}],
      remarks: [{ reason: expect.stringContaining('section') }],
    });
  });

  test('without a header reports a broken first row', () => {
    expect(parseCameras('5.l,52.1,1,80,1,90\n5.1,52.2,1,60,0,')).toMatchObject({
      cameras: [{ speedLimit: 60, note: null }],
      skipped: [{ line: 1 }],
    });
  });

  test("that may be Navitel's gives no heading, and says so once", () => {
    const row = ROWS_OF_IGO[0];
    expect(
      parseCameras(`IDX,${TITLES}\n1,${row}\n2,${row.replace('5.1', '5.2')}`),
    ).toMatchObject({
      cameras: [{ heading: null, speedLimit: 100 }, { heading: null }],
      remarks: [{ reason: expect.stringContaining('where the lens points') }],
    });
  });
});

test('a broken first row of a satnav list is reported', () => {
  expect(parseCameras('five,52.2,a@80\n5.1,52.1,b@0')).toMatchObject({
    cameras: [{ speedLimit: null }],
    skipped: [{ line: 1 }],
  });
});

test.each([
  ['c,fixed,,5.1', 'lat is missing'],
  ['c,fixed,455000,136000', 'lat "455000" is not in decimal degrees'],
  ['c,fixed,51.22,4.4', 'outside the Netherlands'],
  ['c,section,52.1,5.1,51.22,4.4', 'outside the Netherlands'],
  ['c,section,52.1,5.1', 'endLat is missing'],
  ['c,section,52.1,5.1,52.1,5.1', 'ends where it starts'],
  ['c,mobile,52.1,5.1', 'reported, not imported'],
  ['c,RED_LIGHT,52.1,5.1', 'red lights'],
  ['c,камера,52.1,5.1', 'type "камера"'],
  ['c,parking,52.1,5.1', 'type "parking"'],
  ['a,fixed,52.1,5.1', 'line 2 has this id'],
  ['c,fixed,52,1,5,1,,,,80,,A2,Zeist', 'more cells than the header'],
])('the row %s is skipped: %s', (row, cause) => {
  const { cameras, skipped } = parseCameras(CLEAN + row);
  expect(cameras).toHaveLength(2);
  expect(skipped).toMatchObject([
    { line: 4, reason: expect.stringContaining(cause) },
  ]);
});

test('a wrong detail is reported, and costs no camera', () => {
  const { cameras, remarks } = parseCameras(
    `lat,lng,speedLimit,heading,direction,note,colour\n52.1,5.1,800,NW,235,${'x'.repeat(200)},red`,
  );
  expect(cameras).toMatchObject([
    { speedLimit: null, heading: null, direction: '', note: 'x'.repeat(140) },
  ]);
  expect(remarks.map(({ line }) => line)).toEqual([1, 2, 2, 2, 2]);
});

test('lines are counted through empty rows and cells of several lines', () => {
  const text = 'lat,lng,note\r\n\r\n52.1,5.1,"one\r\ntwo"\r\nx,5.1,';
  expect(parseCameras(text).skipped).toMatchObject([{ line: 5 }]);
});

test.each([
  ['lat,lng,note\n52.1,5.1,"open\n52.2,5.1,', 'line 2: a quote'],
  ['lat,lng,note\n52.1,5.1,"open\n52.2,5.1,"shut"', 'line 2: a quote'],
  [
    'id,lat,lng,note\n1,52.1,5.1,Brug\n2,52.2,5.1,"\n3,52.3,5.1,"',
    'line 3: a quote',
  ],
  ['note;lat;lng\nBrug;52,1;5,1\n";52,2;5,1\n";52,3;5,1', 'line 3: a quote'],
  ['lat,lng,Lat\n52.1,5.1,52.2', 'line 1: two columns are named "lat"'],
  ['place,limit\nUtrecht,50', 'no header names the columns lat, lng'],
])('the table %j is refused', (text, cause) => {
  expect(() => parseCameras(text)).toThrow(cause);
});
