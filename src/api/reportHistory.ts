import {
  collection,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  type Firestore,
} from 'firebase/firestore';
import { reportEntrySchema } from '../../domain/records/reportEntry';
import type { PastReport } from '../types/backend.types';
import { createCheckFeed } from './checkFeed';
import { decodeAll } from './decoding';

export async function readReportHistory(
  db: Firestore,
  userId: string,
  count: number,
): Promise<PastReport[]> {
  const { docs } = await getDocsFromServer(
    query(
      collection(db, 'users', userId, 'reports'),
      orderBy('reportedAt', 'desc'),
      limit(count),
    ),
  );
  const entries = decodeAll(reportEntrySchema, docs);
  const checks = await createCheckFeed(db).byIds([
    ...new Set(entries.map(entry => entry.checkId)),
  ]);
  const checksById = new Map(checks.map(check => [check.id, check]));
  return entries.flatMap(entry => {
    const check = checksById.get(entry.checkId);
    return check ? [{ ...entry, check }] : [];
  });
}
