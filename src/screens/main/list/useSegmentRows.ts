import { weakMapMemoize } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { metresBetween, type Point } from '../../../../domain/geo/sphere';
import { camerasByType } from '../../../../domain/lists/camerasByType';
import { onePerChain } from '../../../../domain/lists/chainRows';
import { filterChecks } from '../../../../domain/lists/filters';
import { orderOf, sortChecks } from '../../../../domain/lists/sorting';
import type { Check, CheckType } from '../../../../domain/records/check';
import { useCheckSearch } from '../../../hooks/useCheckSearch';
import { useValueInView } from '../../../hooks/useValueInView';
import {
  selectCameras,
  selectChains,
  selectShownMobile,
} from '../../../store/selectors/checkSelectors';
import {
  selectMotion,
  selectHasPosition,
} from '../../../store/selectors/driveSelectors';

/** Distances are measured afresh after this far, rather than at every fix. */
const REMEASURE_AFTER_M = 100;

const isSamePlace = (shown: Point | null, next: Point | null) =>
  shown && next
    ? metresBetween(shown, next) < REMEASURE_AFTER_M
    : shown === next;

/** A segment is sorted when it is first opened, and stays so until it changes. */
const sortedOnce = weakMapMemoize(sortChecks);

function useFiltered(checks: readonly Check[], type: CheckType) {
  const provinces = useValueInView(state => state.preferences.provinces);
  const roadFilter = useValueInView(state => state.preferences.roadFilter);
  return useMemo(
    () => filterChecks(checks, type, { provinces, roadFilter }),
    [checks, type, provinces, roadFilter],
  );
}

function useChainRows(sections: readonly Check[], from: Point | null) {
  const chains = useValueInView(selectChains);
  return useMemo(
    () => onePerChain(sections, chains, from),
    [sections, chains, from],
  );
}

/** The rows of one segment that match `query`, and the counts of all four. */
export function useSegmentRows(type: CheckType, query: string) {
  const chosen = useValueInView(state => state.preferences.listSort);
  const order = orderOf(type, chosen, useValueInView(selectHasPosition));
  const from = useValueInView(
    state => (order === 'nearest' ? selectMotion(state) : null),
    isSamePlace,
  );

  const cameras = useValueInView(selectCameras);
  const byType = useMemo(() => camerasByType(cameras), [cameras]);
  const found = {
    mobile: useCheckSearch(useValueInView(selectShownMobile), query),
    fixed: useCheckSearch(byType.fixed, query),
    section: useChainRows(
      useCheckSearch(byType.section, query),
      type === 'section' ? from : null,
    ),
    local: useCheckSearch(byType.local, query),
  };
  const counts = {
    mobile: useFiltered(found.mobile, 'mobile').length,
    fixed: useFiltered(found.fixed, 'fixed').length,
    section: found.section.length,
    local: found.local.length,
  };

  const checks = found[type];
  const sorted = useMemo(
    () => (from ? sortChecks(checks, order, from) : sortedOnce(checks, order)),
    [checks, order, from],
  );
  const rows = useFiltered(sorted, type);
  return {
    rows,
    counts,
    found,
    order,
    from,
    hiddenCount: checks.length - rows.length,
    isFallbackOrder: type === 'mobile' && order !== chosen,
  };
}
