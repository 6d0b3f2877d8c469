import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { GrpcStatus, Query } from 'firebase-admin/firestore';
import { madeUpRoads } from '../../../dev/seed/madeUpRoads';
import { storeChecks } from '../../../dev/seed/storeChecks';
import { importedCameraSchema } from '../../../domain/records/camera';
import { DAY_MS, HOUR_MS } from '../../../domain/time/durations';
import { importAsOperator } from '../../../server/cameras/importCameras';
import { migrate } from '../../../server/migrations/migrate';
import { auditEvents } from '../../../server/store/collections';
import { auth, db } from '../../../server/store/firebase';
import { publishPack } from '../../../server/store/packs';
import {
  examineCameras,
  examineFormat,
  examineModerators,
  examineRoads,
  examineSchedules,
} from '../../../tools/doctor/contents';
import { examineIndexes } from '../../../tools/doctor/indexes';
import { examineRules } from '../../../tools/doctor/signedOut';
import { clearEmulators } from '../../emulator/clearEmulators';
import { runScheduled } from '../../emulator/schedule';
import { aCamera, aMobileCheck } from '../../support/checks';
import { aModerator } from './harness';

beforeEach(clearEmulators);
afterEach(() => jest.restoreAllMocks());
afterAll(() => db.terminate());

const doctor = (env = {}) =>
  spawnSync(process.execPath, ['--import', 'tsx', 'tools/doctor/cli.ts'], {
    encoding: 'utf8',
    env: { ...process.env, ...env },
  });

async function importEverything(roadsAt?) {
  await importAsOperator([
    importedCameraSchema.parse(aCamera({ sourceId: 'node/1' })),
  ]);
  await publishPack('roads', madeUpRoads().bytes, roadsAt);
}

async function everyVersion() {
  const reads = (await db.listCollections()).map(each => each.get());
  return (await Promise.all(reads)).flatMap(({ docs }) =>
    docs.map(({ ref, updateTime }) => [ref.path, updateTime]),
  );
}

test('a sound project passes, and nothing in it changes', async () => {
  await aModerator();
  await importEverything();
  const before = await everyVersion();
  const { status, stdout } = doctor();

  expect(stdout.match(/^(ok|MISS).*/gm)).toEqual(
    Array(8).fill(expect.stringMatching(/^ok/)),
  );
  expect(status).toBe(0);
  expect(await everyVersion()).toEqual(before);
}, 240_000);

test('an empty project without functions fails, with the mend for each miss', () => {
  // The Auth emulator stands in for a host where nothing is deployed.
  const { status, stdout, stderr } = doctor({
    FUNCTIONS_EMULATOR_HOST: process.env.FIREBASE_AUTH_EMULATOR_HOST,
  });

  expect(status).toBe(1);
  expect(stderr).toContain('To mend: Functions, Moderators, Cameras, Roads.');
  expect(stdout).toMatch(/no answer from submitReport, .*\n.*--only functions/);
  expect(stdout).toMatch(/nobody can moderate\n.*moderators -- grant/);
  expect(stdout).toMatch(/Cameras: never imported\n.*cameras -- import/);
  expect(stdout).toMatch(/Roads: never imported\n.*roads -- import/);
});

test('a missing index is named', async () => {
  // The emulator answers every query; Firestore refuses like this.
  jest
    .spyOn(Query.prototype, 'get')
    .mockRejectedValueOnce({ code: GrpcStatus.FAILED_PRECONDITION });

  expect(await examineIndexes()).toEqual({
    found: expect.stringMatching(/^no index for \w+ \([\w, ]+\)$/),
    mend: expect.stringContaining('firestore:indexes'),
  });
});

test.each([
  [true, /users is open to anyone/],
  [false, /^checks is closed to drivers; packs is closed to drivers$/],
])('rules that always say %s are a miss', async (answer, found) => {
  const deploy = rules =>
    initializeTestEnvironment({ firestore: { rules } }).then(environment =>
      environment.cleanup(),
    );
  await deploy(
    `service cloud.firestore { match /databases/{id}/documents/{path=**} { allow read: if ${answer}; } }`,
  );
  const finding = await examineRules().finally(() =>
    deploy(readFileSync('firestore.rules', 'utf8')),
  );

  expect(finding.found).toMatch(found);
});

test('an outage says nothing about the rules', async () => {
  jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue(new Response(null, { status: 503 }));
  await expect(examineRules()).rejects.toThrow('status 503');
});

test.each([
  [
    'an overdue check',
    { expiresAt: Date.now() - HOUR_MS },
    examineSchedules,
    runScheduled,
  ],
  [
    'a closed report with its text',
    { status: 'removed', note: 'Grey van' },
    examineFormat,
    migrate,
  ],
])('%s is a miss until it is mended', async (_name, fields, examine, mend) => {
  await storeChecks([aMobileCheck(fields)]);
  expect(await examine()).toHaveProperty('mend');
  await mend();
  expect(await examine()).not.toHaveProperty('mend');
});

test('a moderator without the claim is none', async () => {
  await auth.setCustomUserClaims((await aModerator()).uid, null);
  expect(await examineModerators()).toHaveProperty('mend');
});

test('cameras grow old sooner than roads', async () => {
  const at = Date.now() - 61.5 * DAY_MS;
  await importEverything(at);
  await (await auditEvents.get()).docs[0].ref.update({ at: new Date(at) });

  expect(await examineCameras()).toEqual({
    found: 'imported 61 days ago',
    mend: expect.any(String),
  });
  expect(await examineRoads()).toEqual({ found: 'imported 61 days ago' });
});
