import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';
import {
  isClosedReport,
  NO_WORDS,
  withWordsFrom,
} from '../../domain/checks/words';
import { RefusalError } from '../../domain/contracts/refusal';
import type { JudgedCheck } from '../../domain/moderation/judgedCheck';
import { checks, closedChecks } from '../store/collections';
import type { Writes } from '../store/commit';
import { existing } from '../store/documents';

type Read = DocumentSnapshot<JudgedCheck>;

/** A whole check, and the one or two documents that it is kept in. */
export interface StoredCheck {
  check: JudgedCheck;
  /** A closed report keeps this for a few days. */
  published: Read | null;
  /** Only a closed report has one. */
  privateCopy: Read | null;
}

export async function withPrivateCopy(published: Read): Promise<StoredCheck> {
  const check = existing(published);
  const copy =
    isClosedReport(check) && (await closedChecks.doc(check.id).get());
  return copy && copy.exists
    ? {
        check: {
          ...withWordsFrom(check, existing(copy)),
          isDisowned: !!existing(copy).isDisowned,
        },
        published,
        privateCopy: copy,
      }
    : { check, published, privateCopy: null };
}

export async function findCheck(id: string): Promise<StoredCheck | undefined> {
  const published = await checks.doc(id).get();
  if (published.exists) {
    return withPrivateCopy(published);
  }
  const privateCopy = await closedChecks.doc(id).get();
  const check = privateCopy.data();
  return check && { check, published: null, privateCopy };
}

export async function readCheck(id: string): Promise<StoredCheck> {
  const stored = await findCheck(id);
  if (!stored) {
    throw new RefusalError({ reason: 'notFound' });
  }
  return stored;
}

/** The fields in which `record` differs from what was read; null if none. */
function differences(read: Read, record: JudgedCheck) {
  const before = existing(read);
  const fields = Object.entries(record).filter(
    ([field, value]) =>
      !isDeepStrictEqual(value, before[field as keyof JudgedCheck]),
  );
  return fields.length > 0
    ? (Object.fromEntries(fields) as Partial<JudgedCheck>)
    : null;
}

function publish(writes: Writes, published: Read, check: JudgedCheck) {
  const isClosed = isClosedReport(check);
  const changes = differences(
    published,
    isClosed
      ? { ...check, ...NO_WORDS, contributorIds: [], isDisowned: false }
      : check,
  );
  if (!changes) {
    return;
  }
  // Phones have dropped it, and a shared stamp would link one user's reports.
  if (isClosed && isClosedReport(existing(published))) {
    writes.updateUnnoticed(published, changes);
  } else {
    writes.update(published, changes);
  }
}

/**
 * Every change to a report comes through here. In the commit that closes one,
 * its words and authors move to the private copy; a restored one gets them back.
 */
export function saveCheck(
  writes: Writes,
  { check, published, privateCopy }: StoredCheck,
  changes: Partial<JudgedCheck> = {},
): JudgedCheck {
  const saved = { ...check, ...changes };
  const contributorIds = saved.additions?.map(({ authorId }) => authorId) ?? [];
  if (contributorIds.length > 0 || saved.contributorIds) {
    saved.contributorIds = contributorIds;
  }
  if (published) {
    publish(writes, published, saved);
  }
  if (isClosedReport(saved) && privateCopy) {
    writes.update(privateCopy, saved);
  } else if (isClosedReport(saved)) {
    writes.create(closedChecks.doc(saved.id), saved);
  } else if (privateCopy) {
    writes.delete(privateCopy);
  }
  return saved;
}
