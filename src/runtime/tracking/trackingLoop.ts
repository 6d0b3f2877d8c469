import { listen } from '../../store/listen';
import { selectPhase } from '../../store/selectors/driveSelectors';
import { roadsLoaded } from '../../store/slices/roadsSlice';
import type { StoreState } from '../../store/store.types';
import { together } from '../../utils/disposables';
import type { Loop } from '../runtime.types';
import { follow } from '../subscriptions';
import { createFixHandler } from './createFixHandler';
import { pollHealth } from './pollHealth';
import { runService } from './runService';
import { selectWatchMode, watchPosition } from './watchPosition';

const selectNeedsScreen = (state: StoreState) =>
  state.phone.foreground &&
  selectPhase(state) === 'driving' &&
  selectWatchMode(state) !== null;

/** From the phone's position to the drive slice. */
export const trackingLoop: Loop = (store, { device }) => {
  const fixHandler = createFixHandler(store, device);
  return together(
    runService(store, device),
    listen(store, roadsLoaded, fixHandler.stepWaitingFixes),
    watchPosition(store, device, fixHandler),
    pollHealth(store),
    follow(store, selectNeedsScreen, awake => device.keepScreenAwake(awake)),
  );
};
