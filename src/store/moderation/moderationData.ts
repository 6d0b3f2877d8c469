import type { CallInput } from '../../../domain/contracts/callables';
import type {
  FoundUser,
  ModeratorAnswers,
} from '../../../domain/contracts/moderatorCalls';
import { RefusalError } from '../../../domain/contracts/refusal';
import type { AuditEvent } from '../../../domain/records/auditEvent';
import type { Check } from '../../../domain/records/check';
import type { Profile } from '../../../domain/records/profile';
import type { Suggestion } from '../../../domain/records/suggestion';
import type { PastReport } from '../../types/backend.types';
import type {
  Bookmark,
  InboxFilter,
  ListPage,
  ModerationReads,
  UserGroup,
} from '../../types/moderation.types';
import { serverData } from '../serverData';
import type { Thunk } from '../store.types';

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
        users: paged<Profile, UserGroup>((reads, after, group) =>
          reads.users(group, after),
        ),
        inbox: paged<Suggestion, InboxFilter>((reads, after, filter) =>
          reads.suggestions(filter, after),
        ),
        audit: paged<AuditEvent>((reads, after) => reads.auditEvents(after)),
        userProfile: build.query<Profile | null, string>({
          providesTags,
          query: userId => backend => backend.moderation.profile(userId),
        }),
        userReports: build.query<PastReport[], string>({
          providesTags,
          query: userId => backend =>
            backend.reportHistory(userId, HISTORY_LENGTH),
        }),
        userSearch: build.query<{ users: FoundUser[] }, string>({
          providesTags,
          query: query => backend => backend.call('lookUpUsers', { query }),
        }),
      };
    },
  });

export const {
  useFlaggedInfiniteQuery,
  useUsersInfiniteQuery,
  useInboxInfiniteQuery,
  useAuditInfiniteQuery,
  useUserProfileQuery,
  useUserReportsQuery,
  useUserSearchQuery,
} = moderationData;

export const moderate =
  <Name extends keyof ModeratorAnswers>(
    name: Name,
    input: CallInput<Name>,
  ): Thunk<Promise<void>> =>
  async (dispatch, _getState, { backend }) => {
    const reload = () =>
      dispatch(moderationData.util.invalidateTags([...providesTags]));
    try {
      await backend.call(name, input);
      reload();
    } catch (error) {
      // A refusal may mean that another moderator was first.
      if (error instanceof RefusalError) {
        reload();
      }
      throw error;
    }
  };

/** One for each form, so that saving again after a lost answer doubles nothing. */
export function cameraSaver() {
  let actionId: string | undefined;
  return (input: CallInput<'saveCamera'>): Thunk<Promise<void>> =>
    (dispatch, _getState, { device }) => {
      actionId ??= device.newId();
      return dispatch(moderate('saveCamera', { ...input, actionId }));
    };
}
