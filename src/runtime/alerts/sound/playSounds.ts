import type { DriveEvent } from '../../../../domain/drive/drive.types';
import { listen } from '../../../store/listen';
import { fixReceived, sampleRequested } from '../../../store/slices/driveSlice';
import { quickReportQueued } from '../../../store/slices/outboxSlice';
import type { AppStore } from '../../../store/store.types';
import type { Loudspeaker, Unsubscribe } from '../../../types/device.types';
import { together } from '../../../utils/disposables';
import {
  announceEvent,
  announceReported,
  announceSample,
} from './announcements';
import { createSoundQueue } from './createSoundQueue';

const isAudible = (event: DriveEvent) =>
  event.kind !== 'passed' && event.announce;

export function playSounds(
  store: AppStore,
  loudspeaker: Loudspeaker,
): Unsubscribe {
  const enqueue = createSoundQueue(store, loudspeaker);
  return together(
    listen(store, fixReceived, ({ payload }) =>
      enqueue(payload.events.filter(isAudible).map(announceEvent)),
    ),
    listen(store, sampleRequested, () => enqueue([announceSample()])),
    listen(store, quickReportQueued, () => enqueue([announceReported()])),
  );
}
