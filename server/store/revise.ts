import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { commit, type Writes } from './commit';

const PAGE_SIZE = 200;

/** Lists the writes for one document, or answers false if it needs none. */
type Revision<Shape> = (
  writes: Writes,
  found: QueryDocumentSnapshot<Shape>,
) => boolean | void | Promise<boolean | void>;

/** Changes all that a query finds, a page to a commit, and answers how many. */
export async function revise<Shape>(
  query: Query<Shape>,
  change: Revision<Shape>,
): Promise<number> {
  let changed = 0;
  for (let rest = query; ;) {
    const page = rest.limit(PAGE_SIZE);
    const { last, outcomes } = await commit(async writes => {
      const { docs } = await page.get();
      return {
        last: docs[PAGE_SIZE - 1],
        outcomes: await Promise.all(
          docs.map(async found => change(writes, found)),
        ),
      };
    });
    changed += outcomes.filter(outcome => outcome !== false).length;
    if (!last) {
      return changed;
    }
    rest = query.startAfter(last);
  }
}
