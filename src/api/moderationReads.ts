import {
  collection,
  doc,
  documentId,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
  type DocumentReference,
  type Firestore,
  type Query,
} from 'firebase/firestore';
import type { z } from 'zod';
import { isClosedReport, withWordsFrom } from '../../domain/checks/words';
import { auditEventSchema } from '../../domain/records/auditEvent';
import {
  CAMERA_TYPES,
  checkSchema,
  FLAG_REASONS,
  type Check,
} from '../../domain/records/check';
import { correctionSchema } from '../../domain/records/correction';
import { profileSchema } from '../../domain/records/profile';
import { suggestionSchema } from '../../domain/records/suggestion';
import { voteSchema } from '../../domain/records/vote';
import type {
  Bookmark,
  ListPage,
  ModerationReads,
} from '../types/moderation.types';
import { withDeadline } from './deadline';
import { decodeAll } from './decoding';
import { exactTimestamp } from './exactTimestamp';

const PAGE_SIZE = 20;
const MAX_VOTED_GONE = 500;

async function readPage<Entry>(
  schema: z.ZodType<Entry>,
  list: Query,
  timeField: string,
  after: Bookmark,
): Promise<ListPage<Entry>> {
  const first = query(
    list,
    orderBy(timeField, 'desc'),
    orderBy(documentId(), 'desc'),
    limit(PAGE_SIZE),
  );
  const { docs } = await withDeadline(
    getDocsFromServer(
      after
        ? query(first, startAfter(exactTimestamp(after.at), after.id))
        : first,
    ),
  );
  const last = docs[PAGE_SIZE - 1];
  return {
    entries: decodeAll(schema, docs),
    next: last ? { at: last.get(timeField).toMillis(), id: last.id } : null,
  };
}

async function readOne<Entry>(
  schema: z.ZodType<Entry>,
  ref: DocumentReference,
) {
  const snapshot = await withDeadline(getDocFromServer(ref));
  return decodeAll(schema, snapshot.exists() ? [snapshot] : [])[0] ?? null;
}

const count = async (list: Query) =>
  (await withDeadline(getCountFromServer(list))).data().count;

export function createModerationReads(db: Firestore): ModerationReads {
  const users = collection(db, 'users');
  const flaggedUsers = query(users, where('flaggedAt', '>', exactTimestamp(0)));
  const flaggedChecks = query(
    collection(db, 'checks'),
    where('flagReason', 'in', FLAG_REASONS),
  );
  const corrections = query(
    collection(db, 'corrections'),
    where('status', '==', 'waiting'),
  );
  const privateCopy = (id: string) =>
    readOne(checkSchema, doc(db, 'closedChecks', id));

  async function withWords(check: Check): Promise<Check> {
    const copy = isClosedReport(check) && (await privateCopy(check.id));
    return copy ? withWordsFrom(check, copy) : check;
  }

  return {
    async flaggedChecks(after) {
      const page = await readPage(
        checkSchema,
        flaggedChecks,
        'reportedAt',
        after,
      );
      return {
        ...page,
        entries: await Promise.all(page.entries.map(withWords)),
      };
    },

    corrections: after =>
      readPage(correctionSchema, corrections, 'createdAt', after),

    async votedGoneCameras() {
      const { docs } = await withDeadline(
        getDocsFromServer(
          query(
            collection(db, 'checks'),
            where('type', 'in', CAMERA_TYPES),
            where('status', '==', 'withdrawn'),
            limit(MAX_VOTED_GONE),
          ),
        ),
      );
      return decodeAll(checkSchema, docs);
    },

    users(group, after) {
      const banned = query(users, where('bannedUntil', '>', Timestamp.now()));
      const lists = {
        newest: [users, 'createdAt'],
        flagged: [flaggedUsers, 'flaggedAt'],
        banned: [banned, 'bannedUntil'],
      } as const;
      const [list, timeField] = lists[group];
      return readPage(profileSchema, list, timeField, after);
    },

    suggestions({ category, status }, after) {
      const matching = query(
        collection(db, 'suggestions'),
        ...(category ? [where('category', '==', category)] : []),
        ...(status ? [where('status', '==', status)] : []),
      );
      return readPage(suggestionSchema, matching, 'createdAt', after);
    },

    auditEvents: after =>
      readPage(auditEventSchema, collection(db, 'auditEvents'), 'at', after),

    votes(filter, after) {
      const matching = query(
        collection(db, 'votes'),
        ...Object.entries(filter).map(([field, id]) => where(field, '==', id)),
      );
      return readPage(voteSchema, matching, 'createdAt', after);
    },

    async waiting() {
      const [flagged, proposed, accounts, inbox] = await Promise.all([
        count(flaggedChecks),
        count(corrections),
        count(flaggedUsers),
        count(
          query(collection(db, 'suggestions'), where('status', '==', 'new')),
        ),
      ]);
      return { queue: flagged + proposed, users: accounts, inbox };
    },

    async check(checkId) {
      const published = await readOne(checkSchema, doc(db, 'checks', checkId));
      return published ? withWords(published) : privateCopy(checkId);
    },

    profile: userId => readOne(profileSchema, doc(users, userId)),
  };
}
