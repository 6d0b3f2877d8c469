import { weakMapMemoize } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { metresBetween, type Point } from '../../../../domain/geo/sphere';
import { camerasByType } from '../../../../domain/lists/camerasByType';
import { filterChecks } from '../../../../domain/lists/filters';
import { orderOf, sortChecks } from '../../../../domain/lists/sorting';
import type { Check, CheckType } from '../../../../domain/records/check';
import { useValueInView } from '../../../hooks/useValueInView';
import {
  selectCameras,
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

/** The rows of one segment, and the counts of all four. */
export function useSegmentRows(type: CheckType) {
  const cameras = useValueInView(selectCameras);
  const all = {
    mobile: useValueInView(selectShownMobile),
    ...useMemo(() => camerasByType(cameras), [cameras]),
  };
  const counts = {
    mobile: useFiltered(all.mobile, 'mobile').length,
    fixed: useFiltered(all.fixed, 'fixed').length,
    section: all.section.length,
    local: all.local.length,
  };

  const chosen = useValueInView(state => state.preferences.listSort);
  const order = orderOf(type, chosen, useValueInView(selectHasPosition));
  const from = useValueInView(
    state => (order === 'nearest' ? selectMotion(state) : null),
    isSamePlace,
  );
  const checks = all[type];
  const sorted = useMemo(
    () => (from ? sortChecks(checks, order, from) : sortedOnce(checks, order)),
    [checks, order, from],
  );
  const rows = useFiltered(sorted, type);
  return {
    rows,
    counts,
    order,
    from,
    hiddenCount: checks.length - rows.length,
    isFallbackOrder: type === 'mobile' && order !== chosen,
  };
}
