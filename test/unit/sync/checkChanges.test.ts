import fc from 'fast-check';
import { checkSchema } from '../../../domain/records/check';
import {
  isUrgentChange,
  outdatesDigest,
} from '../../../domain/sync/checkChanges';
import {
  decodeCheckPack,
  encodeCheckPack,
} from '../../../domain/sync/checkPack';
import { isDigestDue, isDigestUsable } from '../../../domain/sync/digest';
import { HOUR_MS, MINUTE_MS } from '../../../domain/time/durations';
import { decodeAll } from '../../../src/api/decoding';
import { aCamera, aMobileCheck, MORNING } from '../../support/checks';

const REPORT = aMobileCheck({ confirmCount: 1, note: 'Grey van' });

const confirmedAt = (check, at) => ({
  ...check,
  confirmCount: check.confirmCount + 1,
  lastConfirmedAt: at,
  expiresAt: at + 3 * HOUR_MS,
});

test.each([
  ['nothing', {}, false, false],
  ['a confirm', confirmedAt(REPORT, MORNING + 1), false, false],
  ['a Gone vote', { goneCount: 1 }, false, false],
  ['a field that no phone reads', { trustTaken: 5 }, false, false],
  ['a vote taken back', { confirmCount: 0 }, true, false],
  ['an earlier expiry', { expiresAt: MORNING + HOUR_MS }, true, false],
  ['a road filled in', { roadNumber: 'A2' }, true, false],
  ['a note taken off', { note: null }, true, true],
  ['a new name', { reporterName: 'Eva' }, true, true],
  ['a withdrawal', { goneCount: 3, status: 'withdrawn' }, true, true],
])('%s', (_, changes, isUrgent, isDigestOutdated) => {
  const after = { ...REPORT, ...changes };
  expect(isUrgentChange(REPORT, after, MORNING)).toBe(isUrgent);
  expect(outdatesDigest(REPORT, after)).toBe(isDigestOutdated);
});

test('whenever the confirms come, a listening phone never expires a live check', () => {
  const gaps = fc.array(
    fc.oneof(
      fc.integer({ min: 1, max: 179 }),
      fc.integer({ min: 155, max: 179 }),
    ),
    { maxLength: 5 },
  );
  fc.assert(
    fc.property(gaps, fc.nat(30), (minutesApart, digestAge) => {
      const due = minutesApart.map((_, last) =>
        minutesApart.slice(0, last + 1).reduce((sum, gap) => sum + gap),
      );
      const history = [];
      let [stored, held, digestAt] = [REPORT, REPORT, MORNING];
      for (let now = MORNING; now < stored.expiresAt; now += MINUTE_MS) {
        if (held.expiresAt <= now) {
          return false;
        }
        if (due.includes(history.length)) {
          const after = confirmedAt(stored, now);
          held = isUrgentChange(stored, after, now) ? after : held;
          stored = after;
        }
        history.unshift(stored);
        if (isDigestDue(digestAt, now)) {
          const age = isDigestUsable(now - digestAge * MINUTE_MS, now)
            ? digestAge
            : 0;
          digestAt = now - age * MINUTE_MS;
          held = history[age].expiresAt > held.expiresAt ? history[age] : held;
        }
      }
      return true;
    }),
    { seed: 18, numRuns: 500 },
  );
});

test('a pack gives back its checks, whatever their words', () => {
  const notes = fc.array(fc.string({ unit: 'grapheme', maxLength: 12 }));
  fc.assert(
    fc.property(notes, texts => {
      const checks = texts.map((note, index) =>
        (index % 2 ? aCamera : aMobileCheck)({ id: `check-${index}`, note }),
      );
      expect(
        decodeAll(checkSchema, decodeCheckPack(encodeCheckPack(checks))),
      ).toEqual(checks);
    }),
    { seed: 6 },
  );
});
