import type { AuditEvent } from '../../domain/records/auditEvent';
import type { Check } from '../../domain/records/check';
import type { Correction } from '../../domain/records/correction';
import type { Profile } from '../../domain/records/profile';
import type { Suggestion } from '../../domain/records/suggestion';
import type { Vote } from '../../domain/records/vote';

/** The last entry of the page before; null asks for the first page. */
export type Bookmark = { at: number; id: string } | null;

export interface ListPage<Entry> {
  entries: Entry[];
  next: Bookmark;
}

export type InboxFilter = Partial<Pick<Suggestion, 'category' | 'status'>>;
export type UserGroup = 'newest' | 'flagged' | 'banned';
export type VoteFilter = Pick<Vote, 'checkId'> | Pick<Vote, 'userId'>;
/** Flagged checks, flagged accounts and new messages. */
export type WaitingCounts = Record<'queue' | 'users' | 'inbox', number>;

/** Each list is newest first. */
export interface ModerationReads {
  flaggedChecks(after: Bookmark): Promise<ListPage<Check>>;
  corrections(after: Bookmark): Promise<ListPage<Correction>>;
  /** Phones drop these from their cache. In no order. */
  votedGoneCameras(): Promise<Check[]>;
  users(group: UserGroup, after: Bookmark): Promise<ListPage<Profile>>;
  suggestions(
    filter: InboxFilter,
    after: Bookmark,
  ): Promise<ListPage<Suggestion>>;
  auditEvents(after: Bookmark): Promise<ListPage<AuditEvent>>;
  votes(filter: VoteFilter, after: Bookmark): Promise<ListPage<Vote>>;
  waiting(): Promise<WaitingCounts>;
  /** With its text and reporter, also when it is closed. */
  check(checkId: string): Promise<Check | null>;
  profile(userId: string): Promise<Profile | null>;
}
