import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { commit, type Writes } from './commit';

const PAGE_SIZE = 200;

/** Changes all that a query finds, page by page, so that it finds no more. */
export async function drain<Shape>(
  query: Query<Shape>,
  change: (writes: Writes, found: QueryDocumentSnapshot<Shape>) => void,
): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    hasMore = await commit(async writes => {
      const { docs } = await query.limit(PAGE_SIZE).get();
      docs.forEach(found => change(writes, found));
      return docs.length === PAGE_SIZE;
    });
  }
}
