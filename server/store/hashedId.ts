import { createHash } from 'node:crypto';

/** A document id that follows from `text` without showing it. */
export const hashedId = (text: string) =>
  createHash('sha256').update(text).digest('hex');
