import fc from 'fast-check';
import { parseGpx } from '../../../dev/drives/gpx';
import { parseTrack } from '../../../dev/replay/parseTrack';
import { FileError } from '../../../tools/files/fileError';
import { MORNING } from '../../support/checks';

const FIX = {
  lat: 52.1,
  lng: -5.25,
  at: MORNING,
  speedMps: 22.5,
  headingDeg: 90,
};
const TIME = '<time>2027-01-11T08:00:00Z</time>';
const HEADER = 'time,lat,lng,speed,heading,accuracy\n';

const point = (inner = TIME, lat = '52.1') =>
  `<trkpt lat="${lat}" lon="-5.25">${inner}</trkpt>`;
const gpx = (...points) =>
  [
    '<?xml version="1.0"?>',
    '<gpx><trk><trkseg>',
    ...points,
    '</trkseg></trk></gpx>',
  ].join('\r\n');

test.each([
  ['plain CSV', `${HEADER}2027-01-11T08:00:00Z,52.1,-5.25,22.5,90,`],
  ['Unix seconds', `${HEADER}${MORNING / 1000},52.1,-5.25,22.5,90`],
  ['Unix milliseconds', `${HEADER}${MORNING},52.1,-5.25,22.5,90,NaN`],
  [
    'a Dutch spreadsheet',
    'Rit\r\n\r\nTijd;Lat;Lon;Snelheid;Koers\r\n2027-01-11 09:00:00+01:00;52,1;-5,25;22,5;90\r\n',
  ],
  [
    'a logger that starts without a position',
    'time,lat,lon,elevation,bearing,speed\n2027-01-11T07:59:59,,,,,\n2027-01-11T08:00:00.000,52.1,-5.25,3,90,22.5',
  ],
  ['GPX 1.0', gpx(point(`${TIME}<course>90</course><speed>22.5</speed>`))],
  [
    'GPX with extensions',
    gpx(
      point(
        `${TIME}<extensions><x:Point><x:speed>22.5</x:speed><x:bearing>90</x:bearing></x:Point></extensions>`,
      ),
    ),
  ],
  [
    'GPX with a point drawn in',
    gpx(point(''), point(`${TIME}<course>90</course><speed>22.5</speed>`)),
  ],
])('reads %s', (_, text) => {
  expect(parseTrack(text)).toMatchObject({ fixes: [FIX], remark: null });
});

test('joins segments, and leaves unknown what the file does not give', () => {
  const later = point('<time>2027-01-11T08:00:01.5Z</time>');
  expect(
    parseTrack(gpx(point(), '</trkseg><trkseg>', later)).fixes,
  ).toMatchObject([
    { at: MORNING, speedMps: null, headingDeg: null, accuracyM: null },
    { at: MORNING + 1500 },
  ]);
});

test('sets speeds in km/h aside, and says so', () => {
  const { fixes, remark } = parseTrack(
    `${HEADER}0,52,5,80\n1,52.0002,5,80\n2,52.0004,5,80`,
  );
  expect(fixes.map(({ speedMps }) => speedMps)).toEqual([null, null, null]);
  expect(remark).toMatch('not in m/s');
});

test.each([
  ['line 3: lat "north" is not a number', `${HEADER}0,52,5\n1,north,5`],
  ['line 2: lat "95" is not a number from -90 to 90', `${HEADER}0,95,5`],
  ['line 2: lng is missing', `${HEADER}0,52`],
  [
    'line 2: time "01/02/2027 08:00" is not seconds or a time',
    `${HEADER}01/02/2027 08:00,52,5`,
  ],
  ['line 2: speed "fast" is not a number', `${HEADER}0,52,5,fast`],
  ['line 2: the row has more cells', 'time,lat,lng\n0,52,1,5,2'],
  ['line 3: the times do not rise', `${HEADER}2,52,5\n1,52,5\n0,52,5`],
  [
    'line 3: the times do not rise',
    `${HEADER}46398.33333,52,5\n46398.33334,52,5`,
  ],
  ['line 1: no header names the columns time, lat, lng', 'lat,lng\n52,5'],
  ['line 1: the track has no fixes', HEADER],
  ['line 4: lat "x" is not a number', gpx(point(), point(TIME, 'x'))],
  ['line 3: time is missing', gpx(point(''))],
  ['line 4: broken XML', gpx(point(), point('<time>'))],
  [
    'line 3: the file is cut short',
    gpx(point()).replace('</trkseg></trk></gpx>', ''),
  ],
  ['line 1: the file has no GPX track', '<kml></kml>'],
])('refuses with %s', (message, text) => {
  expect(() => parseTrack(text)).toThrow(message);
});

test('a damaged file gives sound fixes or a worded error', () => {
  const samples = fc.constantFrom(
    gpx(point()),
    `${HEADER}0,52,5,20,90,5\n1,52,5.0003,20,90,5`,
  );
  function outcomeOf(text) {
    try {
      return parseTrack(text).fixes.every(({ at, lat, lng }) =>
        Number.isFinite(at + lat + lng),
      );
    } catch (error) {
      return error instanceof FileError;
    }
  }
  fc.assert(
    fc.property(
      samples,
      fc.nat(150),
      fc.nat(10),
      fc.string(),
      (text, from, cut, junk) => {
        expect(
          outcomeOf(text.slice(0, from) + junk + text.slice(from + cut)),
        ).toBe(true);
      },
    ),
    { seed: 2027, numRuns: 300 },
  );
});

test('the preview drives a planned route at 80 km/h', () => {
  const fixes = parseGpx(
    '<gpx><rte><rtept lat="52" lon="5"/><rtept lat="52.01" lon="5"/></rte></gpx>',
  );
  expect(fixes).toHaveLength(51);
  expect(fixes[1]).toMatchObject({
    speedMps: 80 / 3.6,
    at: fixes[0].at + 1000,
  });
});
