import { truncateSync } from 'node:fs';
import { readCameraFile } from '../../../tools/cameras/readCameraFile';
import { readCheckFile } from '../../../tools/cameras/readCheckFile';
import { aFile, cameraCommand } from '../../support/cameraCommand';

const MIXED = '\ufeffid,type,lat,lng\na,fixed,52.09,5.12\nb,mobile,51.22,4.4\n';

test('with --json, cameras go to standard output and skipped rows to standard error', () => {
  const { status, stdout, stderr } = cameraCommand(
    'check',
    aFile('mixed.csv', MIXED),
    '--json',
  );
  expect(status).toBe(0);
  expect(JSON.parse(stdout)).toMatchObject({
    sourceId: 'a',
    province: 'Utrecht',
  });
  expect(stderr).toContain('line 3 ("b"): outside the Netherlands');
});

test('a broken file fails with its name, line and cause', () => {
  const path = aFile('broken.json', '{\n"features": [}');
  expect(cameraCommand('check', path)).toMatchObject({
    status: 1,
    stdout: '',
    stderr: `${path}: line 2: broken JSON (value expected)\n`,
  });
});

test.each([
  ['cameras.gpx', '<?xml version="1.0"?><gpx/>'],
  ['cameras.xlsx', Buffer.from([0x50, 0x4b, 3, 4, 0xff, 0xfe])],
  ['cameras.txt', 'A letter to the editor'],
  ['empty.csv', ''],
])('%s gets a message naming the formats', async (name, content) => {
  await expect(readCameraFile(aFile(name, content))).rejects.toThrow(
    /Overpass JSON or GeoJSON.*CSV or TSV.*satnav/,
  );
});

test.each([
  ['flitsers.OV2', 'TomTom'],
  ['flitsers.kmz', 'zipped KML'],
  ['flitsers.xlsx', 'a spreadsheet'],
])('%s is named for what it is', async (name, format) => {
  const path = aFile(name, Buffer.from([2, 20, 0, 0, 0, 65]));
  await expect(readCameraFile(path)).rejects.toThrow(`this is ${format}`);
});

test('rows abroad get one line, and the summary counts what cameras lack', () => {
  const abroad = [
    '2.35,48.85,"Paris@999"',
    '4.4,51.22,roodlicht',
    '13.4,52.5,x',
  ];
  const rows = ['5.1,52.0,N201@80', '5.1,52.1,Kerkweg', ...abroad];
  expect(
    cameraCommand('check', aFile('europe.csv', rows.join('\n'))),
  ).toMatchObject({
    stderr: 'skip    3 rows, from line 3 on: outside the Netherlands\n',
    stdout: expect.stringContaining(
      'Skipped: 3. Without a limit: 1. Without a road: 1. Without a heading: 2.',
    ),
  });
});

test('a file past 50 MB is refused', async () => {
  const path = aFile('huge.csv', MIXED);
  truncateSync(path, 50_000_001);
  await expect(readCameraFile(path)).rejects.toThrow('larger than 50 MB');
});

test('a replay also takes mobile checks and places abroad', async () => {
  expect(
    (await readCheckFile(aFile('replay.csv', MIXED))).checks,
  ).toMatchObject([
    { id: 'a', type: 'fixed', status: 'active' },
    { id: 'b', type: 'mobile', status: 'active', expiresAt: null },
  ]);
});
