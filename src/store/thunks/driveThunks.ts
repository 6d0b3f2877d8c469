import { clockReadingOf } from '../../utils/clock';
import { driveTransitioned } from '../slices/driveSlice';
import type { Thunk } from '../store.types';

export const switchPause = (isPaused: boolean) =>
  driveTransitioned({ type: 'pauseSwitched', isPaused });

export const switchMute =
  (isMuted: boolean): Thunk =>
  (dispatch, _getState, { device }) => {
    const at = clockReadingOf(device);
    dispatch(driveTransitioned({ type: 'muteSwitched', isMuted, at }));
  };

export const installVoice =
  (): Thunk<Promise<void>> =>
  (_dispatch, _getState, { device }) =>
    device.loudspeaker.installVoice().catch(console.warn);
