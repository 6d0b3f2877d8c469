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
  expect(stderr).toContain('line 3 ("b"): mobile checks');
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
])('%s gets a message naming the formats', (name, content) => {
  expect(() => readCameraFile(aFile(name, content))).toThrow(
    /Overpass JSON or GeoJSON.*CSV or TSV.*satnav/,
  );
});

test('a file past 50 MB is refused', () => {
  const path = aFile('huge.csv', MIXED);
  truncateSync(path, 50_000_001);
  expect(() => readCameraFile(path)).toThrow('larger than 50 MB');
});

test('a replay also takes mobile checks and places abroad', () => {
  expect(readCheckFile(aFile('replay.csv', MIXED)).checks).toMatchObject([
    { id: 'a', type: 'fixed', status: 'active' },
    { id: 'b', type: 'mobile', status: 'active', expiresAt: null },
  ]);
});
