import {
  collection,
  doc,
  documentId,
  getDocFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
  type Firestore,
  type Query,
} from 'firebase/firestore';
import type { z } from 'zod';
import { auditEventSchema } from '../../domain/records/auditEvent';
import { checkSchema, FLAG_REASONS } from '../../domain/records/check';
import { profileSchema } from '../../domain/records/profile';
import { suggestionSchema } from '../../domain/records/suggestion';
import type {
  Bookmark,
  ListPage,
  ModerationReads,
} from '../types/moderation.types';
import { decodeAll } from './decoding';
import { exactTimestamp } from './exactTimestamp';

const PAGE_SIZE = 20;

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
  const { docs } = await getDocsFromServer(
    after
      ? query(first, startAfter(exactTimestamp(after.at), after.id))
      : first,
  );
  const last = docs[PAGE_SIZE - 1];
  return {
    entries: decodeAll(schema, docs),
    next: last ? { at: last.get(timeField).toMillis(), id: last.id } : null,
  };
}

export function createModerationReads(db: Firestore): ModerationReads {
  const users = collection(db, 'users');
  return {
    flaggedChecks(after) {
      const flagged = query(
        collection(db, 'checks'),
        where('flagReason', 'in', FLAG_REASONS),
      );
      return readPage(checkSchema, flagged, 'reportedAt', after);
    },

    users(group, after) {
      if (group === 'newest') {
        return readPage(profileSchema, users, 'createdAt', after);
      }
      const banned = query(users, where('bannedUntil', '>', Timestamp.now()));
      return readPage(profileSchema, banned, 'bannedUntil', after);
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

    async profile(userId) {
      const snapshot = await getDocFromServer(doc(users, userId));
      return (
        decodeAll(profileSchema, snapshot.exists() ? [snapshot] : [])[0] ?? null
      );
    },
  };
}
