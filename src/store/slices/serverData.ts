import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { Adapters } from '../../types/adapters.types';
import type { Backend } from '../../types/backend.types';

const askBackend: BaseQueryFn<(backend: Backend) => Promise<unknown>> = async (
  request,
  { extra },
) => {
  try {
    return { data: (await request((extra as Adapters).backend)) ?? null };
  } catch (error) {
    return { error };
  }
};

/** What a screen fetches while it is open. Each feature injects its endpoints. */
export const serverData = createApi({
  reducerPath: 'serverData',
  baseQuery: askBackend,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});
