import { randomUUID } from 'node:crypto';
import { buildNetwork } from '../../../domain/roads/buildNetwork';
import { DAY_MS } from '../../../domain/time/durations';
import { expireChecks } from '../../../server';
import { checks } from '../../../server/store/collections';
import { corrections } from '../../../server/store/corrections';
import { publishPack } from '../../../server/store/packs';
import { aCamera, aMobileCheck, MORNING } from '../../support/checks';
import {
  allIn,
  aModerator,
  aReport,
  aSpotter,
  auditTrail,
  call,
  checkOf,
  confirm,
  everything,
  gone,
  leave,
  north,
  outcome,
  outvote,
  report,
  store,
  wait,
  withEmptyBackend,
} from '../server/harness';

withEmptyBackend();

const CAMERA = aCamera({ speedLimit: 100, ...north(5000) });

let moderator;
let spotter;
beforeEach(async () => {
  [moderator, spotter] = await Promise.all([aModerator(), aSpotter()]);
  await store(CAMERA);
});

const correct = (user, changes, payload = {}) =>
  call(user, 'submitCorrection', {
    actionId: randomUUID(),
    checkId: CAMERA.id,
    camera: { ...CAMERA, ...changes },
    fields: Object.keys(changes),
    ...payload,
  });
const waiting = async () =>
  (await allIn(corrections)).filter(({ status }) => status === 'waiting');
const review = ({ id }, decision = 'accept', payload = {}) =>
  call(moderator, 'reviewCorrection', {
    correctionId: id,
    decision,
    ...payload,
  });
const newCameras = async () =>
  (await allIn(checks)).filter(
    ({ type, id }) => type !== 'mobile' && id !== CAMERA.id,
  );
const remove = checkId =>
  call(moderator, 'reviewReport', { checkId, decision: 'remove' });
const ban = takeBack =>
  call(moderator, 'banUser', {
    userId: spotter.uid,
    reason: 'Vandalism',
    until: null,
    takeBack,
  });

test('a correction changes only its own fields, once a moderator accepts it', async () => {
  await correct(spotter, { speedLimit: 80 }, { note: 'Roadworks are over' });
  await correct(await aSpotter(), { speedLimit: 80 });
  await correct(await aSpotter(), { speedLimit: 70 });
  expect((await checkOf(CAMERA.id)).speedLimit).toBe(100);
  await call(moderator, 'saveCamera', {
    checkId: CAMERA.id,
    camera: { ...CAMERA, heading: 90 },
  });

  await review((await waiting()).find(({ note }) => note));
  expect(await checkOf(CAMERA.id)).toMatchObject({
    speedLimit: 80,
    heading: 90,
    note: null,
  });
  expect(await waiting()).toMatchObject([{ camera: { speedLimit: 70 } }]);
  expect(await auditTrail()).toContainEqual(
    expect.objectContaining({
      action: 'acceptCorrection',
      changes: [{ field: 'speedLimit', from: 100, to: 80 }],
    }),
  );
});

test('a declined correction changes nothing, and does not return when it is sent again', async () => {
  const send = () => correct(spotter, { heading: 180 }, { actionId: 'once' });
  await send();
  const [correction] = await waiting();
  await review(correction, 'decline');
  await send();
  expect(await waiting()).toEqual([]);
  expect(await outcome(review(correction))).toBe('alreadyHandled');
  expect((await checkOf(CAMERA.id)).heading).toBe(CAMERA.heading);
});

test('corrections and reports share one hourly limit, and one ban', async () => {
  for (const speedLimit of [50, 60, 70, 80]) {
    await correct(spotter, { speedLimit });
  }
  await report(spotter);
  expect(await outcome(correct(spotter, { heading: 1 }))).toBe('reportLimit');
  expect(await outcome(report(spotter))).toBe('reportLimit');
  await ban(false);
  expect(await outcome(correct(spotter, { heading: 1 }))).toBe('banned');
});

test('refused calls write nothing', async () => {
  await store(aMobileCheck(), aCamera({ id: 'retired', status: 'removed' }));
  await report(spotter, { ...north(9000), pole: 'movable' });
  const [pole] = await waiting();
  const before = await everything();
  const LIMIT = { speedLimit: 80 };
  for (const [attempt, reason] of [
    [() => correct({}, LIMIT), 'signInRequired'],
    [() => correct(spotter, {}), 'invalidInput'],
    [() => correct(spotter, { type: 'local' }), 'invalidInput'],
    [() => correct(spotter, { lat: 48.85 }), 'outsideCountry'],
    [() => correct(spotter, LIMIT, { checkId: 'mobile' }), 'invalidInput'],
    [() => correct(spotter, LIMIT, { checkId: 'retired' }), 'checkClosed'],
    [() => correct(spotter, LIMIT, { checkId: 'unknown' }), 'notFound'],
    [() => review(pole, 'accept', { expiresAt: MORNING }), 'invalidInput'],
    [() => review(pole, 'accept', { expiresAt: 1e18 }), 'invalidInput'],
    [
      () =>
        call(spotter, 'reviewCorrection', {
          correctionId: pole.id,
          decision: 'accept',
        }),
      'notModerator',
    ],
  ]) {
    expect(await outcome(attempt())).toBe(reason);
  }
  expect(await everything()).toEqual(before);
});

test.each([
  [
    'discards them',
    () =>
      Promise.all(
        ['a', 'b'].map(actionId =>
          call(spotter, 'discardAction', { actionId }),
        ),
      ),
  ],
  ['is banned with a take-back', () => ban(true)],
  ['deletes the account', () => leave(spotter)],
])('corrections leave the queue when their spotter %s', async (_, act) => {
  await correct(spotter, { speedLimit: 80 }, { actionId: 'a' });
  await report(spotter, { pole: 'permanent', actionId: 'b' });
  expect(await waiting()).toHaveLength(2);
  await act();
  expect(await allIn(corrections)).toEqual([]);
});

test.each([
  ['retires', checkId => call(moderator, 'retireCamera', { checkId })],
  [
    'removes',
    checkId =>
      gone(moderator, checkId, north(5000)).then(() => remove(checkId)),
  ],
])(
  'corrections leave the queue when a moderator %s their camera',
  async (_, close) => {
    await correct(spotter, { speedLimit: 80 });
    await close(CAMERA.id);
    expect(await waiting()).toEqual([]);
  },
);

describe('a new pole', () => {
  test('is known to an import that puts it 120 m on, and its opposite is not', async () => {
    await report(spotter, { pole: 'permanent', heading: 0 });
    await review((await waiting())[0]);
    const cameras = [
      aCamera({
        ...north(40),
        direction: '',
        heading: 180,
        sourceId: 'node/1',
      }),
      aCamera({ ...north(120), direction: '', heading: 0, sourceId: 'node/2' }),
    ];
    const load = () => call(moderator, 'importCameras', { cameras });

    expect(await load()).toMatchObject({ added: 1, changed: 1 });
    expect(await load()).toMatchObject({ unchanged: 2 });
    expect((await newCameras()).map(({ heading }) => heading).sort()).toEqual([
      0, 180,
    ]);
  });

  test('that two report and two accept at once is one camera, with its road’s limit', async () => {
    const road = {
      points: [north(-900), north(900)],
      number: 'N201',
      speedLimit: 80,
    };
    await publishPack('roads', buildNetwork([road]).bytes);
    const { checkId } = await report(spotter, {
      pole: 'permanent',
      note: 'Grey',
    });
    await report(await aSpotter(), { pole: 'permanent' });

    const outcomes = await Promise.all(
      (await waiting()).map(pole => outcome(review(pole))),
    );
    expect(outcomes.sort()).toEqual(['accepted', 'alreadyHandled']);
    expect(await newCameras()).toMatchObject([
      {
        type: 'fixed',
        roadNumber: 'N201',
        speedLimit: 80,
        direction: 'Eindhoven',
        heading: null,
        note: null,
        reporterId: null,
        expiresAt: null,
      },
    ]);
    await expireChecks.run({});
    expect((await checkOf(checkId)).status).toBe('expired');
  });

  test("does not end another spotter's mobile check beside it", async () => {
    const { checkId } = await aReport();
    await report(spotter, { ...north(200), pole: 'permanent' });
    await review((await waiting())[0]);
    await expireChecks.run({});
    expect((await checkOf(checkId)).status).toBe('active');
    expect(await newCameras()).toMatchObject([north(200)]);
  });

  test.each([
    ['its own spotter withdraws', checkId => gone(spotter, checkId)],
    ['a moderator says Gone of', checkId => gone(moderator, checkId)],
    ['a moderator removes', remove],
  ])('leaves the queue when %s the report', async (_, close) => {
    const { checkId } = await report(spotter, { pole: 'permanent' });
    const { reporter: other } = await aReport({}, { pole: 'permanent' });
    await close(checkId);
    expect(await waiting()).toMatchObject([{ userId: other.uid }]);
  });

  test("that is declined is audited under its report's number", async () => {
    await report(spotter, { pole: 'permanent', roadNumber: 'A2' });
    await review((await waiting())[0], 'decline');
    expect(await auditTrail()).toMatchObject([{ detail: '#1 A2' }]);
  });

  test('that ran out while voted gone hides no later camera in its place', async () => {
    await report(spotter, { pole: 'movable' });
    await review((await waiting())[0], 'accept', {
      expiresAt: MORNING + DAY_MS,
    });
    const [pole] = await newCameras();
    await outvote(pole.id);
    wait(DAY_MS);
    await call(moderator, 'reviewReport', {
      checkId: pole.id,
      decision: 'keep',
      seenFlag: 'goneVotes',
    });

    expect(
      await call(moderator, 'importCameras', {
        cameras: [{ ...pole, sourceId: 'node/7' }],
      }),
    ).toMatchObject({ added: 1 });
  });

  test('that is movable is retired on its end date, whoever confirms it', async () => {
    await report(spotter, { pole: 'movable' });
    const expiresAt = MORNING + 60 * DAY_MS;
    await review((await waiting())[0], 'accept', { expiresAt });

    wait(60 * DAY_MS - 1);
    await confirm(spotter, (await newCameras())[0].id);
    await expireChecks.run({});
    expect(await newCameras()).toMatchObject([{ status: 'active', expiresAt }]);
    wait(1);
    await expireChecks.run({});
    expect(await newCameras()).toMatchObject([{ status: 'removed' }]);
  });
});
