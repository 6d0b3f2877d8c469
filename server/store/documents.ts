import {
  FieldValue,
  Timestamp,
  type CollectionReference,
  type DocumentData,
  type DocumentSnapshot,
} from 'firebase-admin/firestore';
import type { z } from 'zod';
import { RefusalError } from '../../domain/contracts/refusal';
import { plainRecord } from '../../domain/records/storedRecord';
import { db } from './firebase';

const INSTANT_FIELD = /^at$|At$|Until$/;

function storedValue(field: string, value: unknown): unknown {
  // Phones sync by this field, so it comes from one clock: the database's.
  if (field === 'updatedAt') {
    return FieldValue.serverTimestamp();
  }
  return typeof value === 'number' && INSTANT_FIELD.test(field)
    ? Timestamp.fromMillis(value)
    : value;
}

/** A record, or a part of one, with its times as Timestamps. */
export const toDocument = (record: object): DocumentData =>
  Object.fromEntries(
    Object.entries(record).map(([field, value]) => [
      field,
      storedValue(field, value),
    ]),
  );

/** A collection that is read and written as records of `schema`. */
export const collectionOf = <Shape extends object>(
  path: string,
  schema: z.ZodType<Shape>,
): CollectionReference<Shape> =>
  db.collection(path).withConverter<Shape>({
    toFirestore: toDocument,
    fromFirestore: snapshot => schema.parse(plainRecord(snapshot)),
  });

/** The record that a caller asked for, or a `notFound` refusal. */
export function existing<Shape>(snapshot: DocumentSnapshot<Shape>): Shape {
  const record = snapshot.data();
  if (record === undefined) {
    throw new RefusalError({ reason: 'notFound' });
  }
  return record;
}
