import fc from 'fast-check';
import { clockLeadOf } from '../../../domain/sync/clockLead';
import { COMMIT_DELAY_MS, cursorAfter } from '../../../domain/sync/cursor';

const EPOCH = 1_800_000_000_000;
const seconds = (max: number) => fc.nat(max).map(count => count * 1000);

const writes = fc.array(
  fc.record({
    stamp: seconds(120).map(ms => EPOCH + ms),
    delayMs: seconds(COMMIT_DELAY_MS / 1000),
  }),
  { maxLength: 40, size: 'max' },
);
const pauses = fc.array(
  fc.record({ awakeMs: seconds(15), asleepMs: seconds(5) }),
  { maxLength: 25, size: 'max' },
);

test('the cursor never passes a write that was not seen', () => {
  fc.assert(
    fc.property(writes, pauses, (written, waits) => {
      let newest = { stamp: 0, heardAtMs: 0 };
      let [serverMs, uptimeMs] = [EPOCH, 0];
      for (const { awakeMs, asleepMs } of waits) {
        serverMs += awakeMs + asleepMs;
        uptimeMs += awakeMs;
        const isSeen = write => write.stamp + write.delayMs <= serverMs;
        const stamp = Math.max(...written.filter(isSeen).map(w => w.stamp));
        if (stamp > newest.stamp) {
          newest = { stamp, heardAtMs: uptimeMs };
        }
        const cursor = cursorAfter(newest, uptimeMs);
        expect(
          written.filter(write => write.stamp <= cursor && !isSeen(write)),
        ).toEqual([]);
      }
    }),
    { seed: 3, numRuns: 1000 },
  );
});

test('once nothing can be committing, the newest write is not read again', () => {
  const newest = { stamp: EPOCH, heardAtMs: 0 };
  expect(cursorAfter(newest, 0)).toBe(EPOCH - COMMIT_DELAY_MS);
  expect(cursorAfter(newest, COMMIT_DELAY_MS)).toBe(EPOCH);
});

test('a clock is corrected to within the round trip, and never too far', () => {
  const leads = fc.oneof(fc.constant(0), fc.integer());
  fc.assert(
    fc.property(leads, seconds(20), seconds(20), (leadMs, upMs, downMs) => {
      const found = clockLeadOf({
        serverTime: EPOCH,
        askedAt: EPOCH + leadMs - upMs,
        answeredAt: EPOCH + leadMs + downMs,
      });
      expect(Math.abs(found - leadMs)).toBeLessThanOrEqual(upMs + downMs);
      expect(Math.abs(found)).toBeLessThanOrEqual(Math.abs(leadMs));
    }),
    { seed: 5 },
  );
});
