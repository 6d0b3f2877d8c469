import type { DriveEvent } from '../../../../domain/drive/drive.types';
import { listen } from '../../../store/listen';
import {
  selectIsMuted,
  selectIsPaused,
} from '../../../store/selectors/driveSelectors';
import { fixReceived, sampleRequested } from '../../../store/slices/driveSlice';
import { reportKept } from '../../../store/slices/keptReportsSlice';
import { quickReportQueued } from '../../../store/slices/outboxSlice';
import type { AppStore, StoreState } from '../../../store/store.types';
import type { Loudspeaker, Unsubscribe } from '../../../types/device.types';
import { together } from '../../../utils/disposables';
import { follow } from '../../subscriptions';
import {
  announceEvent,
  announceKept,
  announceReported,
  announceSample,
  type Announcement,
} from './announcements';
import { createSoundQueue } from './createSoundQueue';

const isAudible = (event: DriveEvent) =>
  event.kind !== 'passed' && event.announce;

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
    listen(store, fixReceived, ({ payload }) =>
      announce(...payload.events.filter(isAudible).map(announceEvent)),
    ),
    listen(store, sampleRequested, () => enqueue([announceSample()])),
    listen(store, quickReportQueued, () => announce(announceReported())),
    listen(store, reportKept, () => announce(announceKept())),
  );
}
