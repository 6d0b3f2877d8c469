import {
  collection,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  where,
  type Firestore,
  type Query,
} from 'firebase/firestore';
import { isClosedReport, withWordsFrom } from '../../domain/checks/words';
import { checkSchema } from '../../domain/records/check';
import { reportEntrySchema } from '../../domain/records/reportEntry';
import type { PastReport } from '../types/backend.types';
import { createCheckFeed } from './checkFeed';
import { withDeadline } from './deadline';
import { decodeAll } from './decoding';

/** A closed check shows in this user's own words, never in another reporter's. */
export async function readReportHistory(
  db: Firestore,
  userId: string,
  count: number,
): Promise<PastReport[]> {
  const newest = async (list: Query) =>
    (
      await withDeadline(
        getDocsFromServer(
          query(list, orderBy('reportedAt', 'desc'), limit(count)),
        ),
      )
    ).docs;
  const [entryDocs, closedDocs] = await Promise.all([
    newest(collection(db, 'users', userId, 'reports')),
    newest(
      query(collection(db, 'closedChecks'), where('reporterId', '==', userId)),
    ),
  ]);
  const entries = decodeAll(reportEntrySchema, entryDocs);
  const closed = decodeAll(checkSchema, closedDocs);
  const published = await createCheckFeed(db).byIds([
    ...new Set(entries.map(entry => entry.checkId)),
  ]);
  return entries.flatMap(entry => {
    const isIt = ({ id }: { id: string }) => id === entry.checkId;
    const own = closed.find(isIt) ?? entry.sighting;
    const check = published.find(isIt) ?? own;
    if (!check) {
      return [];
    }
    return {
      ...entry,
      check: own && isClosedReport(check) ? withWordsFrom(check, own) : check,
    };
  });
}
