import { checks } from '../../../server/store/collections';
import { aCamera, aMobileCheck, ON_THE_A2 } from '../../support/checks';
import {
  allIn,
  aModerator,
  aSpotter,
  auditTrail,
  beforeNextWrite,
  call,
  checkOf,
  everything,
  outcome,
  store,
  times,
  withEmptyBackend,
} from '../server/harness';

withEmptyBackend();

const CAMERA = {
  ...ON_THE_A2,
  type: 'fixed',
  province: 'Utrecht',
  roadNumber: 'A2',
  speedLimit: 100,
};
const ANTWERP = { lat: 51.22, lng: 4.4 };
const listed = (id, fields = {}) => ({
  ...CAMERA,
  sourceId: `node/${id}`,
  ...fields,
});

let moderator;
beforeEach(async () => {
  moderator = await aModerator();
});

const save = (fields = {}, checkId = null) =>
  call(moderator, 'saveCamera', { checkId, camera: { ...CAMERA, ...fields } });
const retire = checkId => call(moderator, 'retireCamera', { checkId });
const bulk = (...cameras) => call(moderator, 'importCameras', { cameras });
const numbers = async () =>
  (await allIn(checks)).map(({ number }) => number).sort((a, b) => a - b);

test('a camera is created, edited and retired, each with its audit event', async () => {
  const { checkId, number } = await save();
  const created = await checkOf(checkId);
  expect(created).toMatchObject({ ...CAMERA, number: 1, status: 'active' });

  expect(await save({ speedLimit: 80 }, checkId)).toEqual({ checkId, number });
  await retire(checkId);
  const retired = await checkOf(checkId);
  expect(retired).toMatchObject({ speedLimit: 80, status: 'removed' });
  expect(retired.updatedAt).toBeGreaterThan(created.updatedAt);

  const trail = (await auditTrail()).sort((a, b) =>
    a.action.localeCompare(b.action),
  );
  expect(trail).toMatchObject(
    ['createCamera', 'editCamera', 'retireCamera'].map(action => ({
      action,
      actorId: moderator.uid,
      targetId: checkId,
      detail: '#1 A2',
    })),
  );
});

test('retiring takes a camera out of the queue', async () => {
  await store(aCamera({ status: 'withdrawn', flagReason: 'goneVotes' }));
  await retire('camera');
  expect(await checkOf('camera')).toMatchObject({
    status: 'removed',
    flagReason: null,
  });
});

test('refused calls write nothing', async () => {
  await store(aMobileCheck(), aCamera({ status: 'removed' }));
  const spotter = await aSpotter();
  const before = await everything();
  const payload = { checkId: 'camera', camera: CAMERA, cameras: [listed(1)] };
  for (const [attempt, reason] of [
    [() => call(spotter, 'saveCamera', payload), 'notModerator'],
    [() => call(spotter, 'retireCamera', payload), 'notModerator'],
    [() => call(spotter, 'importCameras', payload), 'notModerator'],
    [() => save(ANTWERP), 'outsideCountry'],
    [
      () => save({ type: 'section', endLat: ANTWERP.lat, endLng: ANTWERP.lng }),
      'outsideCountry',
    ],
    [() => bulk(listed(1), listed(2, ANTWERP)), 'outsideCountry'],
    [() => bulk(listed(1), listed(1)), 'invalidInput'],
    [() => save({ type: 'section' }), 'invalidInput'],
    [
      () => save({ type: 'section', endLat: CAMERA.lat, endLng: CAMERA.lng }),
      'invalidInput',
    ],
    [() => save({}, 'mobile'), 'invalidInput'],
    [() => retire('mobile'), 'invalidInput'],
    [() => save({}, 'unknown'), 'notFound'],
    [() => save({}, 'camera'), 'alreadyHandled'],
    [() => retire('camera'), 'alreadyHandled'],
  ]) {
    expect(await outcome(attempt())).toBe(reason);
  }
  expect(await everything()).toEqual(before);
});

test('saves and imports at once give each camera one number, without gaps', async () => {
  await store(aCamera({ lat: 52.2 }));
  await Promise.all([
    ...times(5, () => save({ lat: 52.1 })),
    ...times(3, () => bulk(...times(4, listed))),
  ]);
  expect(await numbers()).toEqual(times(10, index => index + 1));
});

test('importing again writes nothing at all', async () => {
  expect(await bulk(listed(1), listed(2))).toEqual({
    added: 2,
    changed: 0,
    unchanged: 0,
  });
  expect(await auditTrail()).toMatchObject([
    { action: 'importCameras', detail: '+2 ~0 −0' },
  ]);
  const before = await everything();
  expect(await bulk(listed(1), listed(2))).toEqual({
    added: 0,
    changed: 0,
    unchanged: 2,
  });
  expect(await everything()).toEqual(before);
});

test('an edit made during an import survives it, and so does a retirement', async () => {
  await bulk(listed(1));
  const [{ id }] = await allIn(checks);
  beforeNextWrite(() => save({ speedLimit: 70 }, id));
  await bulk(listed(1, { speedLimit: 80, note: 'Viaduct' }));
  expect(await checkOf(id)).toMatchObject({ speedLimit: 70, note: 'Viaduct' });

  await retire(id);
  await bulk(listed(1));
  expect(await allIn(checks)).toMatchObject([{ number: 1, status: 'removed' }]);
});

test('a new camera that is saved twice is one camera, as last saved', async () => {
  const saveForm = speedLimit =>
    call(moderator, 'saveCamera', {
      actionId: 'form',
      camera: { ...CAMERA, speedLimit },
    });
  expect(await saveForm(100)).toEqual(await saveForm(80));
  expect(await allIn(checks)).toMatchObject([{ number: 1, speedLimit: 80 }]);
});
