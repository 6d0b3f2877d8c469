import {
  collection,
  documentId,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  type Timestamp,
  where,
  type Firestore,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';
import {
  CAMERA_TYPES,
  checkSchema,
  checkStatusField,
  OPEN_STATUSES,
  type Check,
} from '../../domain/records/check';
import type { CheckFeed } from '../types/backend.types';
import { decodeAll } from './decoding';
import { exactTimestamp } from './exactTimestamp';

const PAGE_SIZE = 1000;
const IDS_PER_QUERY = 30;

const IN_GROUP = {
  mobile: where('type', '==', 'mobile'),
  cameras: where('type', 'in', CAMERA_TYPES),
};

/** A phone expires checks by itself, so hearing of that is not worth a read. */
const NOT_EXPIRED = where(
  'status',
  'in',
  checkStatusField.exclude(['expired']).options,
);

/** Pages from a snapshot, so by the query's order and then by id. */
async function readAll(rest: Query): Promise<Check[]> {
  const checks: Check[] = [];
  for (;;) {
    const { docs } = await getDocsFromServer(query(rest, limit(PAGE_SIZE)));
    checks.push(...decodeAll(checkSchema, docs));
    if (docs.length < PAGE_SIZE) {
      return checks;
    }
    rest = query(rest, startAfter(docs[PAGE_SIZE - 1]));
  }
}

export function createCheckFeed(db: Firestore): CheckFeed {
  const checks = collection(db, 'checks');
  const updatedAfter = (ms: number, order: 'asc' | 'desc' = 'asc') =>
    query(
      checks,
      where('updatedAt', '>', exactTimestamp(ms)),
      orderBy('updatedAt', order),
    );

  return {
    async newestUpdate() {
      const { docs } = await getDocsFromServer(
        query(updatedAfter(0, 'desc'), limit(1)),
      );
      const stamp: Timestamp | undefined = docs[0]?.get('updatedAt');
      return stamp?.toMillis() ?? 0;
    },

    open: group =>
      readAll(
        query(checks, IN_GROUP[group], where('status', 'in', OPEN_STATUSES)),
      ),

    changedAfter: (ms, group) =>
      readAll(query(updatedAfter(ms), group ? IN_GROUP[group] : NOT_EXPIRED)),

    observeAfter(ms, onChanges, onLost) {
      // A snapshot from the cache may be partial: hold it until the server confirms.
      const unconfirmed: QueryDocumentSnapshot[] = [];
      return onSnapshot(
        query(updatedAfter(ms), NOT_EXPIRED),
        { includeMetadataChanges: true },
        snapshot => {
          for (const { type, doc } of snapshot.docChanges()) {
            if (type !== 'removed') {
              unconfirmed.push(doc);
            }
          }
          if (!snapshot.metadata.fromCache) {
            onChanges(decodeAll(checkSchema, unconfirmed.splice(0)));
          }
        },
        onLost,
      );
    },

    async byIds(ids) {
      const reads: Promise<Check[]>[] = [];
      for (let from = 0; from < ids.length; from += IDS_PER_QUERY) {
        const some = ids.slice(from, from + IDS_PER_QUERY);
        reads.push(readAll(query(checks, where(documentId(), 'in', some))));
      }
      return (await Promise.all(reads)).flat();
    },
  };
}
