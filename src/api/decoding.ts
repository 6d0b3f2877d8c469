import { z } from 'zod';
import {
  plainRecord,
  type StoredDocument,
} from '../../domain/records/storedRecord';

/** A malformed document is skipped, so that it cannot stop the others. */
export function decodeAll<Decoded>(
  schema: z.ZodType<Decoded>,
  documents: StoredDocument[],
): Decoded[] {
  return documents.flatMap(document => {
    const result = schema.safeParse(plainRecord(document));
    if (result.success) {
      return [result.data];
    }
    console.warn(
      `Skipped document ${document.id}`,
      z.prettifyError(result.error),
    );
    return [];
  });
}
