import type { Backend, PastReport } from '../../types/backend.types';
import { serverData } from './serverData';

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
