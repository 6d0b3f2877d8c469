import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { SECOND_MS } from '../../../../../domain/time/durations';
import { Banner } from '../../../../components/common/Banner';
import { useStoreDispatch, useStoreValue } from '../../../../hooks/useStore';
import { selectRoadLimits } from '../../../../store/selectors/driveSelectors';
import { preferencesChanged } from '../../../../store/slices/preferencesSlice';
import type { StoreState } from '../../../../store/store.types';
import { every } from '../../../../utils/disposables';

const STAYS_MS = 15 * SECOND_MS;

const selectIsDue = (state: StoreState) =>
  !state.preferences.signsNoticeSeen &&
  state.phone.foreground &&
  state.drive.isDashboardShown &&
  selectRoadLimits(state).length > 0;

function Notice() {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  useEffect(
    () =>
      every(STAYS_MS, () =>
        dispatch(preferencesChanged({ signsNoticeSeen: true })),
      ),
    [dispatch],
  );
  return <Banner accent="info" text={t('drive.road.signsFirst')} />;
}

/** Comes with the first limit from the map, and goes once it has been in view. */
export function SignsFirstNotice() {
  return useStoreValue(selectIsDue) ? <Notice /> : null;
}
