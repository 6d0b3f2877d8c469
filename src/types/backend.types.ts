import type {
  CallAnswer,
  CallInput,
  CallName,
} from '../../domain/contracts/callables';
import type { PackManifest, PackName } from '../../domain/packs/pack';
import type { Check } from '../../domain/records/check';
import type { ReportEntry } from '../../domain/records/reportEntry';
import type { OpenGroup } from '../../domain/sync/cachedChecks';
import type { Accounts } from './accounts.types';
import type { Unsubscribe } from './device.types';
import type { ModerationReads } from './moderation.types';

/** Every method answers from the server or fails; none answers from a cache. */
export interface CheckFeed {
  /** A group's open checks as last published; null without a readable pack. */
  pack(group: OpenGroup): Promise<{ checks: Check[]; readAt: number } | null>;
  /** The latest `updatedAt` of all; 0 when there are no checks. */
  newestUpdate(): Promise<number>;
  openMobile(): Promise<Check[]>;
  /** By `updatedAt`. Null, after that many reads, when there are `tooMany`. */
  camerasChanged(span: {
    after: number;
    until: number;
    tooMany?: number;
  }): Promise<Check[] | null>;
  /** The delta: every change but an expiry, the oldest first. */
  changedAfter(updatedAt: number): Promise<Check[]>;
  /** The same, as it happens. After `onLost` it must be started again. */
  observeAfter(
    updatedAt: number,
    onChanges: (checks: Check[]) => void,
    onLost: (error: Error) => void,
  ): Unsubscribe;
  observeOne(id: string, onChange: (check: Check) => void): Unsubscribe;
  byIds(ids: string[]): Promise<Check[]>;
}

export interface PackSource {
  /** Null when the pack was never published. */
  manifest(name: PackName): Promise<PackManifest | null>;
  /** Fails once a later edition has replaced the part. */
  part(name: PackName, id: string): Promise<Uint8Array>;
}

export type PastReport = ReportEntry & { check: Check };

export interface Backend {
  /** Rejects with a `RefusalError` when final; any other error is worth a retry. */
  call<Name extends CallName>(
    name: Name,
    input: CallInput<Name>,
  ): Promise<CallAnswer<Name>>;
  /** Closes Firestore's connection, or opens one without backoff. Calls need none. */
  setOnline(online: boolean): void;
  checks: CheckFeed;
  packs: PackSource;
  accounts: Accounts;
  moderation: ModerationReads;
  /** A user's latest reports, newest first. */
  reportHistory(userId: string, count: number): Promise<PastReport[]>;
}
