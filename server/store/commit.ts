import { backOff } from 'exponential-backoff';
import {
  GrpcStatus,
  type DocumentReference,
  type DocumentSnapshot,
} from 'firebase-admin/firestore';
import { checkSchema, type Check } from '../../domain/records/check';
import {
  hasUpdateCopy,
  isUrgentChange,
  outdatesDigest,
} from '../../domain/sync/checkChanges';
import { correctDigest } from './checkPacks';
import { mobileUpdates } from './collections';
import { existing, toDocument } from './documents';
import { db } from './firebase';

const CONFLICT_CODES: unknown[] = [
  GrpcStatus.ABORTED,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
];

const isCheck = <Shape>({ ref }: DocumentSnapshot<Shape>) =>
  ref.parent.id === 'checks';

/** Someone else changed a document between our read and our write. */
export class WriteConflict extends Error {}

/** Writes that land only if their documents are still as they were read. */
export class Writes {
  private readonly batch = db.batch();
  private isEmpty = true;
  private isDigestOutdated = false;

  create<Shape>(ref: DocumentReference<Shape>, record: Shape): void {
    this.batch.create(ref, record);
    this.isEmpty = false;
  }

  /** For a check that no phone should fetch until it is next updated. */
  createUnnoticed(ref: DocumentReference<Check>, check: Check): void {
    this.create(ref.withConverter(null), {
      ...toDocument(check),
      updatedAt: new Date(0),
    });
  }

  /** On a check, also moves `updatedAt` if every phone must hear of the change. */
  update<Shape>(read: DocumentSnapshot<Shape>, changes: Partial<Shape>): void {
    const isAnnounced =
      isCheck(read) && this.announceIfUrgent(read.data() as Check, changes);
    this.updateUnnoticed(
      read,
      isAnnounced ? { ...changes, updatedAt: Date.now() } : changes,
    );
  }

  /** Moves a check's `updatedAt`, and changes nothing else. */
  restamp(read: DocumentSnapshot<Check>): void {
    this.announce(existing(read), existing(read));
    this.updateUnnoticed(read, { updatedAt: Date.now() });
  }

  private announceIfUrgent(before: Check, changes: object): boolean {
    const after = { ...before, ...changes };
    const isUrgent = isUrgentChange(before, after, Date.now());
    if (isUrgent) {
      this.announce(before, after);
    }
    return isUrgent;
  }

  private announce(before: Check, after: Check): void {
    this.isDigestOutdated ||= outdatesDigest(before, after);
    if (hasUpdateCopy(after)) {
      this.batch.set(mobileUpdates.doc(after.id), checkSchema.parse(after));
    } else if (hasUpdateCopy(before)) {
      this.batch.delete(mobileUpdates.doc(after.id));
    }
  }

  /** For a change that no phone needs to fetch. */
  updateUnnoticed<Shape>(
    read: DocumentSnapshot<Shape>,
    changes: Partial<Shape>,
  ): void {
    this.batch.update(read.ref, toDocument(changes), {
      lastUpdateTime: read.updateTime,
    });
    this.isEmpty = false;
  }

  /** Updates the document, or creates it if the read found none. */
  put<Shape>(read: DocumentSnapshot<Shape>, record: Shape): void {
    if (read.exists) {
      this.update(read, record);
    } else {
      this.create(read.ref, record);
    }
  }

  delete<Shape>(read: DocumentSnapshot<Shape>): void {
    this.batch.delete(read.ref, { lastUpdateTime: read.updateTime });
    if (isCheck(read)) {
      this.batch.delete(mobileUpdates.doc(read.id));
    }
    this.isEmpty = false;
  }

  async send(): Promise<void> {
    if (this.isEmpty) {
      return;
    }
    await this.batch.commit().catch((error: Error & { code?: unknown }) => {
      throw CONFLICT_CODES.includes(error.code)
        ? new WriteConflict(error.message)
        : error;
    });
    if (this.isDigestOutdated) {
      await correctDigest();
    }
  }
}

export type Plan<Answer> = (writes: Writes, now: number) => Promise<Answer>;

/**
 * Runs `plan`, which reads and then lists its writes, and lands all of those or
 * none. After a conflict the plan runs again. Unlike a transaction this holds
 * no locks, so a crowd at one check cannot time out waiting for each other.
 */
export const commit = <Answer>(plan: Plan<Answer>): Promise<Answer> =>
  backOff(
    async () => {
      const writes = new Writes();
      const answer = await plan(writes, Date.now());
      await writes.send();
      return answer;
    },
    {
      retry: error => error instanceof WriteConflict,
      jitter: 'full',
      startingDelay: 50,
      maxDelay: 2000,
      numOfAttempts: 40,
    },
  );
