import type { StoreState } from '../store.types';

/** What to add to the phone's clock to get the server's. */
export const selectClockOffsetMs = ({ checks }: StoreState) =>
  -checks.clockLeadMs;

export const selectServerTime = (state: StoreState, phoneTime: number) =>
  phoneTime + selectClockOffsetMs(state);

/** The coarse time on screen, by the server's clock. */
export const selectNow = (state: StoreState) =>
  selectServerTime(state, state.phone.now);
