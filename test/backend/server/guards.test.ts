import fc from 'fast-check';
import { payloadSchemas } from '../../../domain/contracts/callables';
import { moderatorPayloads } from '../../../domain/contracts/moderatorCalls';
import { REFUSALS } from '../../../domain/contracts/refusal';
import { aCamera, ON_THE_A2 } from '../../support/checks';
import {
  aModerator,
  aSpotter,
  call,
  confirm,
  everything,
  outcome,
  report,
  store,
  withEmptyBackend,
} from './harness';

withEmptyBackend();

test('only a suggestion and the time need no sign-in', async () => {
  for (const name of Object.keys(payloadSchemas)) {
    expect([name, await outcome(call({}, name, {}))]).toEqual([
      name,
      { sendSuggestion: 'invalidInput', serverTime: 'accepted' }[name] ??
        'signInRequired',
    ]);
  }
});

test("a moderator's call needs both the claim and the role", async () => {
  const claimOnly = { ...(await aSpotter()), moderator: true };
  const roleOnly = { ...(await aModerator()), moderator: false };
  const deleted = { uid: 'deleted', moderator: true };
  for (const name of Object.keys(moderatorPayloads)) {
    for (const caller of [await aSpotter(), claimOnly, roleOnly, deleted]) {
      expect([name, await outcome(call(caller, name, {}))]).toEqual([
        name,
        'notModerator',
      ]);
    }
  }
});

test('an action is never taken from another account than made it', async () => {
  const [maker, other] = [await aSpotter(), await aSpotter()];
  const made = { madeBy: maker.uid };
  await store(aCamera());

  expect(await outcome(report(other, made))).toBe('signInRequired');
  expect(await outcome(confirm(other, 'camera', made))).toBe('signInRequired');
  expect(await outcome(report(maker, made))).toBe('accepted');
});

test('malformed or oversized input is refused by field, and writes nothing', async () => {
  const newcomer = { uid: 'newcomer' };
  for (const [field, value] of [
    ['lat', '52'],
    ['lat', NaN],
    ['lng', 181],
    ['actionId', undefined],
    ['actionId', '../users/x'],
    ['actionId', '__id__'],
    ['direction', 'x'.repeat(61)],
    ['note', 'x'.repeat(5_000_000)],
    ['note', { nested: [] }],
    ['roadNumber', 'E35'],
    ['hectometre', 1000],
    ['province', 'Vlaanderen'],
    ['ageMs', -1],
  ]) {
    await expect(report(newcomer, { [field]: value })).rejects.toMatchObject({
      code: 'invalid-argument',
      message: `Invalid input: ${field}`,
      details: { reason: 'invalidInput', field },
    });
  }
  expect(await everything()).toEqual({});
});

test('no value in any field makes a callable fail without a reason', async () => {
  const camera = { ...ON_THE_A2, type: 'fixed', province: 'Utrecht' };
  const sound = {
    ...ON_THE_A2,
    actionId: 'action',
    checkId: 'camera',
    kind: 'confirm',
    direction: '',
    category: 'idea',
    text: 'Ten letters',
    decision: 'keep',
    camera,
    cameras: [{ ...camera, sourceId: 'node/1' }],
    query: 'test',
    userId: (await aSpotter()).uid,
    reason: 'Spam',
    until: null,
    suggestionId: 'one',
    status: 'read',
  };
  const slots = Object.entries(payloadSchemas).flatMap(([name, schema]) =>
    Object.keys(schema.shape).map(field => [name, field]),
  );
  const anyValue = fc.oneof(
    fc.jsonValue(),
    fc.double(),
    fc.string({ unit: 'binary' }),
    fc.constant('half an emoji \ud83d'),
  );

  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...slots),
      anyValue,
      async ([name, field], value) => {
        const [caller] = await Promise.all([aModerator(), store(aCamera())]);
        expect(['accepted', ...Object.keys(REFUSALS)]).toContain(
          await outcome(call(caller, name, { ...sound, [field]: value })),
        );
      },
    ),
    { seed: 3, numRuns: 150 },
  );
});
