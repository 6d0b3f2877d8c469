import { nextNumber, UNNUMBERED } from '../../domain/reports/dayCounter';
import { coalesced } from '../store/coalesced';
import { checks, mobileCounter } from '../store/collections';
import { commit } from '../store/commit';
import { findCheck, saveCheck } from './storedCheck';

/**
 * Gives a new report its number, which is when phones hear of it. One commit
 * serves all that are waiting, so a crowd does not queue on the day's counter.
 */
export const numberReport = coalesced((checkIds: string[]) =>
  commit(async (writes, now) => {
    const [read, reports] = await Promise.all([
      mobileCounter.get(),
      Promise.all(checkIds.map(findCheck)),
    ]);
    const before = read.data();
    let counter = before;
    for (const report of reports) {
      if (report?.check.number === UNNUMBERED) {
        counter = nextNumber(counter, now);
        saveCheck(writes, report, {
          number: counter.last,
          numberDay: counter.day,
        });
      }
    }
    if (counter && counter !== before) {
      writes.put(read, counter);
    }
  }),
);

/** A call that died halfway may have left a report without its number. */
export async function numberStragglers(): Promise<void> {
  const { docs } = await checks.where('number', '==', UNNUMBERED).get();
  await Promise.all(docs.map(({ id }) => numberReport(id)));
}
