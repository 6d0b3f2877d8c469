import { useMemo } from 'react';
import { checkSearch } from '../../domain/lists/search';
import type { Check } from '../../domain/records/check';

export function useCheckSearch(checks: readonly Check[], query: string) {
  const search = useMemo(() => checkSearch(checks), [checks]);
  return useMemo(() => search(query), [search, query]);
}
