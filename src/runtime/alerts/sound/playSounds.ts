import { isOnTheMove } from '../../../../domain/tracking/driveMachine';
import { listen } from '../../../store/listen';
import {
  selectIsMuted,
  selectIsPaused,
} from '../../../store/selectors/driveSelectors';
import {
  driveStepped,
  sampleRequested,
} from '../../../store/slices/driveSlice';
import { reportKept } from '../../../store/slices/keptReportsSlice';
import { quickReportQueued } from '../../../store/slices/outboxSlice';
import type { AppStore, StoreState } from '../../../store/store.types';
import type { Loudspeaker, Unsubscribe } from '../../../types/device.types';
import { together } from '../../../utils/disposables';
import { follow } from '../../subscriptions';
import {
  announceBorder,
  announceEvent,
  announceKept,
  announceReported,
  announceSample,
  type Announcement,
} from './announcements';
import { createSoundQueue } from './createSoundQueue';

const selectIsSilenced = (state: StoreState) =>
  selectIsMuted(state) || selectIsPaused(state);

const unlessSilenced =
  (announcement: Announcement): Announcement =>
  state =>
    selectIsSilenced(state) ? null : announcement(state);

export function playSounds(
  store: AppStore,
  loudspeaker: Loudspeaker,
): Unsubscribe {
  const enqueue = createSoundQueue(store, loudspeaker);
  const announce = (...announcements: Announcement[]) =>
    enqueue(announcements.map(unlessSilenced));
  return together(
    follow(store, selectIsSilenced, isSilenced => {
      if (isSilenced) {
        loudspeaker.hush().catch(console.warn);
      }
    }),
    listen(store, driveStepped, ({ payload }) =>
      announce(...payload.events.flatMap(event => announceEvent(event) ?? [])),
    ),
    follow(
      store,
      state => state.drive.status.isAbroad,
      isAbroad => {
        // Only to a driver: not to a phone that wakes up in a hotel.
        if (isOnTheMove(store.getState().drive.status)) {
          announce(announceBorder(isAbroad));
        }
      },
    ),
    listen(store, sampleRequested, () => enqueue([announceSample()])),
    listen(store, quickReportQueued, () => announce(announceReported())),
    listen(store, reportKept, () => announce(announceKept())),
  );
}
