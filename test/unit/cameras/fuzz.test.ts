import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { withoutFileFacts } from '../../../domain/cameras/listedCamera';
import { PROVINCES } from '../../../domain/places/provinces';
import {
  cameraSchema,
  importedCameraSchema,
} from '../../../domain/records/camera';
import { CAMERA_TYPES } from '../../../domain/records/check';
import { cameraCsv } from '../../../tools/cameras/cameraCsv';
import { parseCameras } from '../../../tools/cameras/readCameraFile';
import { FileError } from '../../../tools/files/fileError';
import { imported, NOTHING_TO_DO, numbered, planFor } from './catalogues';

const forAll = (input, holds) =>
  fc.assert(fc.property(input, holds), { seed: 7, numRuns: 300 });
const oneOf = fc.constantFrom;
const between = (min, max) => fc.double({ min, max, noNaN: true });

const piece = oneOf(
  ...'=+-@\'",;|\t\r\n {}[]:.019aé😀',
  'null',
  'A2',
  '@80',
  '__proto__',
  '1e999',
);
const awkwardText = fc.string({ unit: piece, maxLength: 6 });

function expectCamerasOrAMessage(text) {
  let cameras;
  try {
    ({ cameras } = parseCameras(text));
  } catch (error) {
    expect(error).toBeInstanceOf(FileError);
    return;
  }
  expect(cameras.map(camera => importedCameraSchema.parse(camera))).toEqual(
    cameras.map(withoutFileFacts),
  );
  expect(planFor(text, imported(text))).toMatchObject(NOTHING_TO_DO);
}

test.each([
  'id,type,lat,lng,endLat,endLng,heading,speedLimit,direction,name\na,,52.1,5.1,52.2,5.2,90,80,Zeist,"A2, links"\n,fixed,52.3,5.3,,,,,,',
  '5,1;52,1;N201@80\n5,2;52,2;"Kerkweg@50"',
  '{"elements":[{"type":"node","id":1,"lat":52.1,"lon":5.1,"tags":{"highway":"speed_camera","maxspeed":"80","name":"A2 links"}}]}',
  '{"features":[{"id":"a","properties":{"limit":80,"note":"Brug"},"geometry":{"type":"Point","coordinates":[5.1,52.1]}}]}',
  'X,Y,TYPE,SPEED,DIRTYPE,DIRECTION\n5.1,52.1,1,80,1,180\n5.2,52.2,4,100,0,0',
  '<gpx><wpt lat="52.1" lon="5.1"><name>A2@80</name><desc>Brug</desc></wpt></gpx>',
  '<kml><Placemark><name>A2</name><LineString><coordinates>5.1,52.1 5.12,52.15 5.1,52.2</coordinates></LineString></Placemark></kml>',
])('damaged sample %# gives valid cameras or a message', sample => {
  const damage = fc.array(fc.tuple(fc.nat(sample.length), fc.nat(3), piece), {
    maxLength: 3,
  });
  forAll(damage, cuts =>
    expectCamerasOrAMessage(
      cuts.reduce(
        (text, [at, length, put]) =>
          text.slice(0, at) + put + text.slice(at + length),
        sample,
      ),
    ),
  );
});

test('any tangle of OpenStreetMap elements gives valid cameras', () => {
  const id = fc.nat(4);
  const type = oneOf('node', 'node', 'way', 'relation');
  const tag = (...likely) =>
    fc.oneof(
      oneOf(...likely),
      oneOf(...likely),
      awkwardText,
      fc.jsonValue({ maxDepth: 1 }),
    );
  const element = fc.record({
    type,
    id,
    lat: between(51.9, 52.2),
    lon: between(5, 5.3),
    nodes: fc.array(id),
    members: fc.array(
      fc.record({ type, ref: id, role: oneOf('from', 'to', 'device', '') }),
    ),
    tags: fc.record({
      highway: tag('speed_camera'),
      enforcement: tag('maxspeed', 'average_speed'),
      maxspeed: tag('50', '100'),
      name: tag('A2 links'),
    }),
  });
  forAll(fc.array(element), elements =>
    expectCamerasOrAMessage(JSON.stringify({ elements })),
  );
});

describe('an export', () => {
  const camera = fc
    .record({
      type: oneOf(...CAMERA_TYPES),
      lat: between(51.8, 52),
      lng: between(4.8, 5.6),
      province: oneOf(...PROVINCES),
      heading: fc.option(between(0, 360)),
      speedLimit: fc.option(fc.integer({ min: 5, max: 130 })),
      hectometre: fc.option(between(0, 999.9)),
      roadNumber: oneOf(null, 'A2', 'S100'),
      direction: awkwardText,
      note: awkwardText,
      street: awkwardText,
    })
    .map(fields =>
      cameraSchema.parse({
        ...fields,
        ...(fields.type === 'section' && { endLat: 52.1, endLng: 5.1 }),
      }),
    );
  const catalogues = fc
    .array(camera, { minLength: 1 })
    .map(cameras => numbered(cameras));
  const exported = catalogue =>
    new TextDecoder().decode(Buffer.from(cameraCsv(catalogue).csv));

  test('imports back unchanged', () => {
    forAll(catalogues, catalogue => {
      expect(parseCameras(exported(catalogue))).toMatchObject({
        cameras: catalogue.map(({ id }) => ({ sourceId: id })),
        skipped: [],
        remarks: [],
      });
      expect(planFor(exported(catalogue), catalogue)).toMatchObject(
        NOTHING_TO_DO,
      );
    });
  });

  test('holds no cell that a spreadsheet would run', () => {
    forAll(catalogues, catalogue => {
      const cells = parse(exported(catalogue)).flat();
      expect(cells.filter(cell => /^\s*[=+\-@]/.test(cell))).toEqual([]);
    });
  });
});
