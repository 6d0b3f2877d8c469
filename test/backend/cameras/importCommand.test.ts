import { readFileSync } from 'node:fs';
import { readCatalogue } from '../../../server/cameras/catalogue';
import { runImport } from '../../../server/cameras/importCameras';
import { OPERATOR } from '../../../server/moderation/audit';
import { db } from '../../../server/store/firebase';
import { parseCameras } from '../../../tools/cameras/readCameraFile';
import { clearEmulators } from '../../emulator/clearEmulators';
import { closeClients, openClient } from '../../emulator/clients';
import { aFile, cameraCommand } from '../../support/cameraCommand';
import { ON_THE_A2 } from '../../support/checks';
import { aModerator, everything, times } from '../server/harness';

beforeEach(clearEmulators);
afterAll(() => Promise.all([closeClients(), db.terminate()]));

const OLDER = 'id,lat,lng,limit\n1,52.0,5.1,80\n2,52.1,5.1,80\n3,52.2,5.1,80';
const NEWER = 'id,lat,lng,limit\n1,52.0,5.1,60\n3,typo,5.1,80\n4,52.3,5.1,80';

const importText = (text, ...flags) =>
  cameraCommand('import', aFile('cameras.csv', text), ...flags).stdout;
const catalogue = async () => [...(await readCatalogue()).keys()];
const statuses = async () => (await catalogue()).map(({ status }) => status);

test('a newer file is previewed and imported, and retires only when asked', async () => {
  expect(importText(OLDER)).toContain('Wrote 3 of 3');
  const before = await everything();
  expect(importText(NEWER, '--dry-run')).toMatch(
    /add +"4".*\nchange +#1 "1": speedLimit 80 → 60\ngone +#2 "2"/,
  );
  expect(await everything()).toEqual(before);

  expect(importText(NEWER)).toContain(
    '1 added, 1 changed, 0 unchanged, 0 retired, 1 skipped',
  );
  expect(await statuses()).not.toContain('removed');
  importText(NEWER, '--retire-gone');
  expect(await statuses()).toEqual(['active', 'removed', 'active', 'active']);
});

test("an export, a moderator's own camera included, imports back without a write", async () => {
  importText(OLDER);
  const phone = await openClient(await aModerator());
  await phone.call('saveCamera', {
    camera: { ...ON_THE_A2, type: 'local', province: 'Utrecht', note: '=1+1' },
  });
  const before = await everything();

  const path = aFile('export.csv', '');
  cameraCommand('export', path);
  expect(readFileSync(path, 'utf8')).toContain(",'=1+1,");
  expect(cameraCommand('import', path, '--retire-gone').stdout).toContain(
    '4 unchanged',
  );
  expect(await everything()).toEqual(before);
});

test('a file that would retire much of the catalogue stops, unless forced', async () => {
  const rows = times(10, index => `${index},${52 + index / 100},5.1`);
  importText(['id,lat,lng', ...rows].join('\n'));
  const before = await everything();
  const path = aFile('cut.csv', `id,lat,lng\n${rows[0]}\nnew,51.6,5.1`);
  expect(cameraCommand('import', path, '--retire-gone')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('would retire 9 of the 10 cameras'),
  });
  expect(await everything()).toEqual(before);
  expect(
    cameraCommand('import', path, '--retire-gone', '--force').stdout,
  ).toContain('9 retired');
});

test('an interrupted import is finished by running it again', async () => {
  const rows = times(1100, index => `${index},${52 + index / 10_000},5.1`);
  const order = {
    ...parseCameras(['id,lat,lng', ...rows].join('\n')),
    actor: OPERATOR,
  };
  const onProgress = () => {
    throw new Error('interrupted');
  };
  await expect(runImport({ ...order, onProgress })).rejects.toThrow(
    'interrupted',
  );
  expect(await runImport(order)).toMatchObject({ added: 100, unchanged: 1000 });

  const cameras = await catalogue();
  expect(cameras.map(({ number }) => number)).toEqual(
    times(1100, index => index + 1),
  );
  expect(new Set(cameras.map(({ sourceList }) => sourceList)).size).toBe(1);
});
