import { nextNumber, UNNUMBERED } from '../../domain/reports/dayCounter';
import { coalesced } from '../store/coalesced';
import { checks, mobileCounter } from '../store/collections';
import { commit } from '../store/commit';
import { saveCheck, withPrivateCopy } from './storedCheck';

/**
 * Gives every new report its number, which is when phones hear of it. One commit
 * serves all that are waiting, so a crowd does not queue on the day's counter.
 */
export const numberReports = coalesced(() =>
  commit(async (writes, now) => {
    const [read, { docs }] = await Promise.all([
      mobileCounter.get(),
      checks.where('number', '==', UNNUMBERED).get(),
    ]);
    docs.sort((a, b) => a.createTime.toMillis() - b.createTime.toMillis());
    let counter = read.data();
    for (const report of await Promise.all(docs.map(withPrivateCopy))) {
      counter = nextNumber(counter, now);
      saveCheck(writes, report, {
        number: counter.last,
        numberDay: counter.day,
      });
    }
    if (counter && docs.length > 0) {
      writes.put(read, counter);
    }
  }),
);
