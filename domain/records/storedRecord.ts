/** What the app's and the server's Firestore snapshots have in common. */
export interface StoredDocument {
  id: string;
  data(): Record<string, unknown> | undefined;
}

const isTimestamp = (value: unknown): value is { toMillis(): number } =>
  typeof (value as { toMillis?: unknown } | null)?.toMillis === 'function';

/** A document as the schemas expect it: with its id, and times as numbers. */
export function plainRecord(document: StoredDocument): Record<string, unknown> {
  const record: Record<string, unknown> = {
    ...document.data(),
    id: document.id,
  };
  for (const [field, value] of Object.entries(record)) {
    if (isTimestamp(value)) {
      record[field] = value.toMillis();
    }
  }
  return record;
}
