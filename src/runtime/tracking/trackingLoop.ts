import { selectPhase } from '../../store/selectors/driveSelectors';
import type { StoreState } from '../../store/store.types';
import { together } from '../../utils/disposables';
import type { Loop } from '../runtime.types';
import { follow } from '../subscriptions';
import { createFixHandler } from './createFixHandler';
import { pollHealth } from './pollHealth';
import { runService } from './runService';
import { watchPosition } from './watchPosition';

const selectNeedsScreen = (state: StoreState) =>
  state.phone.foreground && selectPhase(state) === 'driving';

/** From the phone's position to the drive slice. */
export const trackingLoop: Loop = (store, { device }) =>
  together(
    runService(store, device),
    watchPosition(store, device, createFixHandler(store, device)),
    pollHealth(store),
    follow(store, selectNeedsScreen, awake => device.keepScreenAwake(awake)),
  );
