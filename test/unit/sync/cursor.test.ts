import fc from 'fast-check';
import {
  advance,
  COMMIT_DELAY_MS,
  syncProgressAt,
  serverTimeAtLeast,
} from '../../../domain/sync/cursor';

const EPOCH = 1_800_000_000_000;
const seconds = (max: number) => fc.nat(max).map(count => count * 1000);

const writes = fc.array(
  fc.record({
    stamp: seconds(120).map(ms => EPOCH + ms),
    delayMs: seconds(COMMIT_DELAY_MS / 1000),
  }),
  { maxLength: 40, size: 'max' },
);
const polls = fc.array(
  fc.record({ idleMs: seconds(15), asleepMs: seconds(5), tookMs: seconds(12) }),
  {
    maxLength: 15,
    size: 'max',
  },
);

test('the cursor never passes a write that was not seen', () => {
  fc.assert(
    fc.property(writes, polls, (written, asked) => {
      const seen = new Set();
      let progress = syncProgressAt(0);
      let [serverMs, uptimeMs] = [EPOCH, 0];
      for (const { idleMs, asleepMs, tookMs } of asked) {
        serverMs += idleMs + asleepMs;
        uptimeMs += idleMs;
        const askedAtLeast = serverTimeAtLeast(progress, uptimeMs);
        const pageAfter = stamp =>
          written.filter(
            write =>
              write.stamp > stamp && write.stamp + write.delayMs <= serverMs,
          );

        // The second page is read later, and only looks past the first.
        const first = pageAfter(progress.cursor);
        serverMs += tookMs;
        uptimeMs += tookMs;
        const answer = [
          ...first,
          ...pageAfter(
            Math.max(progress.cursor, ...first.map(write => write.stamp)),
          ),
        ];

        answer.forEach(write => seen.add(write));
        const newest = Math.max(0, ...answer.map(write => write.stamp));
        progress = advance(progress, {
          newest,
          uptimeMs,
          elapsedMs: tookMs,
          askedAtLeast,
        });
        expect(
          written.filter(
            write => write.stamp <= progress.cursor && !seen.has(write),
          ),
        ).toEqual([]);
      }
    }),
    { seed: 3, numRuns: 1000 },
  );
});

test('once nothing can be committing, the newest write is not read again', () => {
  const heard = advance(syncProgressAt(0), {
    newest: EPOCH,
    uptimeMs: 0,
    elapsedMs: 0,
    askedAtLeast: 0,
  });
  expect(heard.cursor).toBe(EPOCH - COMMIT_DELAY_MS);

  const uptimeMs = 60_000;
  const askedAtLeast = serverTimeAtLeast(heard, uptimeMs);
  const newest = EPOCH + 30_000;
  expect(
    advance(heard, { newest, uptimeMs, elapsedMs: 0, askedAtLeast }).cursor,
  ).toBe(newest);
});
