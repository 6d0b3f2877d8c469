import type { FoundUser } from '../../../domain/contracts/moderatorCalls';
import type { AuditEvent } from '../../../domain/records/auditEvent';
import type { Check } from '../../../domain/records/check';
import type { Correction } from '../../../domain/records/correction';
import type { Profile } from '../../../domain/records/profile';
import type { Suggestion } from '../../../domain/records/suggestion';
import type { Vote } from '../../../domain/records/vote';
import type { PastReport } from '../../types/backend.types';
import type {
  Bookmark,
  InboxFilter,
  ListPage,
  ModerationReads,
  UserGroup,
  VoteFilter,
  WaitingCounts,
} from '../../types/moderation.types';
import { serverData } from './serverData';

const HISTORY_LENGTH = 20;
const providesTags = ['moderation'] as const;

const moderationData = serverData
  .enhanceEndpoints({ addTagTypes: providesTags })
  .injectEndpoints({
    endpoints: build => {
      const paged = <Entry, Filter = void>(
        read: (
          reads: ModerationReads,
          after: Bookmark,
          filter: Filter,
        ) => Promise<ListPage<Entry>>,
      ) =>
        build.infiniteQuery<ListPage<Entry>, Filter, Bookmark>({
          providesTags,
          // Otherwise reopening a list would read every page that was scrolled to.
          keepUnusedDataFor: 0,
          infiniteQueryOptions: {
            initialPageParam: null,
            getNextPageParam: page => page.next,
          },
          query:
            ({ pageParam, queryArg }) =>
            backend =>
              read(backend.moderation, pageParam, queryArg),
        });

      return {
        flagged: paged<Check>((reads, after) => reads.flaggedChecks(after)),
        corrections: paged<Correction>((reads, after) =>
          reads.corrections(after),
        ),
        votedGoneCameras: build.query<Check[], void>({
          providesTags,
          query: () => backend => backend.moderation.votedGoneCameras(),
        }),
        users: paged<Profile, UserGroup>((reads, after, group) =>
          reads.users(group, after),
        ),
        inbox: paged<Suggestion, InboxFilter>((reads, after, filter) =>
          reads.suggestions(filter, after),
        ),
        audit: paged<AuditEvent>((reads, after) => reads.auditEvents(after)),
        votes: paged<Vote, VoteFilter>((reads, after, filter) =>
          reads.votes(filter, after),
        ),
        waiting: build.query<WaitingCounts, void>({
          providesTags,
          query: () => backend => backend.moderation.waiting(),
        }),
        wholeCheck: build.query<Check | null, string>({
          providesTags,
          query: checkId => backend => backend.moderation.check(checkId),
        }),
        userProfile: build.query<Profile | null, string>({
          providesTags,
          query: userId => backend => backend.moderation.profile(userId),
        }),
        userReports: build.query<PastReport[], string>({
          providesTags,
          query: userId => backend =>
            backend.reportHistory(userId, HISTORY_LENGTH),
        }),
        // Each look-up is audited, so it is neither cached nor repeated unasked.
        userSearch: build.mutation<{ users: FoundUser[] }, string>({
          query: query => backend => backend.call('lookUpUsers', { query }),
        }),
      };
    },
  });

export const {
  useFlaggedInfiniteQuery,
  useCorrectionsInfiniteQuery,
  useVotedGoneCamerasQuery,
  useUsersInfiniteQuery,
  useInboxInfiniteQuery,
  useAuditInfiniteQuery,
  useVotesInfiniteQuery,
  useWaitingQuery,
  useWholeCheckQuery,
  useUserProfileQuery,
  useUserReportsQuery,
  useUserSearchMutation,
} = moderationData;

export const reloadModeration = () =>
  moderationData.util.invalidateTags([...providesTags]);
