import {
  collection,
  doc,
  documentId,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  where,
  type Firestore,
  type Query,
  type QueryDocumentSnapshot,
  type QuerySnapshot,
  type Timestamp,
} from 'firebase/firestore';
import { assemblePack } from '../../domain/packs/pack';
import {
  CAMERA_TYPES,
  checkSchema,
  checkStatusField,
  OPEN_STATUSES,
  type Check,
} from '../../domain/records/check';
import { decodeCheckPack } from '../../domain/sync/checkPack';
import type { CheckFeed } from '../types/backend.types';
import { together } from '../utils/disposables';
import { startDeadline, withDeadline } from './deadline';
import { decodeAll } from './decoding';
import { exactTimestamp } from './exactTimestamp';
import { createPackSource } from './packSource';

const PAGE_SIZE = 250;
const IDS_PER_QUERY = 30;

/** A phone expires checks by itself, so hearing of that is not worth a read. */
const NOT_EXPIRED = where(
  'status',
  'in',
  checkStatusField.exclude(['expired']).options,
);

const IS_CAMERA = where('type', 'in', CAMERA_TYPES);

const updatedAfter = (
  among: Query,
  ms: number,
  order: 'asc' | 'desc' = 'asc',
) =>
  query(
    among,
    where('updatedAt', '>', exactTimestamp(ms)),
    orderBy('updatedAt', order),
  );

const readPage = async (rest: Query, size: number) =>
  (await withDeadline(getDocsFromServer(query(rest, limit(size))))).docs;

/** Pages from a snapshot, so by the query's order and then by id. */
async function readAll(rest: Query): Promise<Check[]> {
  const checks: Check[] = [];
  for (;;) {
    const docs = await readPage(rest, PAGE_SIZE);
    checks.push(...decodeAll(checkSchema, docs));
    if (docs.length < PAGE_SIZE) {
      return checks;
    }
    rest = query(rest, startAfter(docs[PAGE_SIZE - 1]));
  }
}

export function createCheckFeed(db: Firestore): CheckFeed {
  const checks = collection(db, 'checks');
  const packs = createPackSource(db);

  return {
    async pack(group) {
      const manifest = await packs.manifest(group);
      if (!manifest) {
        return null;
      }
      const bytes = await assemblePack(manifest, id => packs.part(group, id));
      try {
        const packed = decodeAll(checkSchema, decodeCheckPack(bytes));
        return { checks: packed, readAt: manifest.publishedAt };
      } catch (error) {
        console.warn(`The ${group} pack is unreadable`, error);
        return null;
      }
    },

    async newestUpdate() {
      const [newest] = await readPage(updatedAfter(checks, 0, 'desc'), 1);
      const stamp: Timestamp | undefined = newest?.get('updatedAt');
      return stamp?.toMillis() ?? 0;
    },

    openMobile: () =>
      readAll(
        query(
          checks,
          where('type', '==', 'mobile'),
          where('status', 'in', OPEN_STATUSES),
        ),
      ),

    async camerasChanged({ after, until, tooMany }) {
      const changed = query(
        updatedAfter(checks, after),
        where('updatedAt', '<=', exactTimestamp(until)),
        IS_CAMERA,
      );
      if (tooMany === undefined) {
        return readAll(changed);
      }
      const docs = await readPage(changed, tooMany);
      return docs.length < tooMany ? decodeAll(checkSchema, docs) : null;
    },

    changedAfter: ms => readAll(query(updatedAfter(checks, ms), NOT_EXPIRED)),

    observeAfter(ms, onChanges, onLost) {
      const endDeadline = startDeadline(onLost);
      const queries = [
        query(updatedAfter(checks, ms), IS_CAMERA),
        updatedAfter(collection(db, 'mobileUpdates'), ms),
      ];
      // A snapshot from the cache may be partial: hold it until the server confirms.
      const waiting = new Set(queries);
      const unconfirmed: QueryDocumentSnapshot[] = [];
      let delivery: ReturnType<typeof setTimeout> | undefined;

      function hear(source: Query, snapshot: QuerySnapshot) {
        for (const change of snapshot.docChanges()) {
          if (change.type !== 'removed') {
            unconfirmed.push(change.doc);
          }
        }
        waiting[snapshot.metadata.fromCache ? 'add' : 'delete'](source);
        // One answer can be for both queries, and the cursor must not pass half of it.
        clearTimeout(delivery);
        delivery = setTimeout(deliver);
      }

      function deliver() {
        if (waiting.size === 0) {
          endDeadline();
          onChanges(decodeAll(checkSchema, unconfirmed.splice(0)));
        }
      }

      const stops = queries.map(source =>
        onSnapshot(
          source,
          { includeMetadataChanges: true },
          snapshot => hear(source, snapshot),
          onLost,
        ),
      );
      return together(...stops, endDeadline, () => clearTimeout(delivery));
    },

    observeOne: (id, onChange) =>
      onSnapshot(
        doc(checks, id),
        read =>
          decodeAll(checkSchema, read.exists() ? [read] : []).forEach(onChange),
        error => console.warn('A check is no longer followed', error.code),
      ),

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
