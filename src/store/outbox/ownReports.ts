import type { CallInput } from '../../../domain/contracts/callables';
import type { Backend, PastReport } from '../../types/backend.types';
import { serverData } from '../serverData';
import type { Thunk } from '../store.types';
import { refreshChecks } from '../sync/refreshChecks';

interface HistoryRequest {
  userId: string;
  count: number;
  /** The history is fetched again whenever one of these changes. */
  freshFor: unknown[];
}

export const { useOwnReportsQuery } = serverData.injectEndpoints({
  endpoints: build => ({
    ownReports: build.query<PastReport[], HistoryRequest>({
      query:
        ({ userId, count }) =>
        (backend: Backend) =>
          backend.reportHistory(userId, count),
    }),
  }),
});

/** Sent at once, not queued: the form keeps its input when this fails. */
export const amendReport =
  (details: CallInput<'amendReport'>): Thunk<Promise<void>> =>
  async (dispatch, _getState, { backend }) => {
    await backend.call('amendReport', details);
    void dispatch(refreshChecks());
  };
