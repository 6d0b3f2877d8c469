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

/** Null while standing: a phone that wakes up in a hotel has no driver to tell. */
const selectIsDrivingAbroad = ({ drive: { status } }: StoreState) =>
  isOnTheMove(status) ? status.isAbroad : null;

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
  let wasAbroad = false;
  return together(
    follow(store, selectIsSilenced, isSilenced => {
      if (isSilenced) {
        loudspeaker.hush().catch(console.warn);
      }
    }),
    listen(store, driveStepped, ({ payload }) =>
      announce(...payload.events.flatMap(event => announceEvent(event) ?? [])),
    ),
    follow(store, selectIsDrivingAbroad, isAbroad => {
      if (isAbroad !== null && isAbroad !== wasAbroad) {
        wasAbroad = isAbroad;
        announce(announceBorder(isAbroad));
      }
    }),
    listen(store, sampleRequested, () => enqueue([announceSample()])),
    listen(store, quickReportQueued, () => announce(announceReported())),
    listen(store, reportKept, () => announce(announceKept())),
  );
}
