import type { DriveEvent } from '../../../domain/drive/drive.types';
import type { Loop, StoreState } from '../store.types';
import { follow, together } from '../subscriptions';
import { clearAfterPassing, lookBackOn } from './afterPassing';
import { notifyStoppages } from './notices/notifyStoppages';
import { notifyWarnings } from './notices/notifyWarnings';
import { runCheckUps } from './runCheckUps';
import { runService } from './runService';
import { announceCue, announceEvent } from './sound/announcements';
import { createSoundQueue } from './sound/createSoundQueue';
import { takeFixes } from './takeFixes';
import { watchPosition } from './watchPosition';

const isAudible = (event: DriveEvent) =>
  event.kind !== 'passed' && event.announce;

const selectNeedsScreen = ({ phone, drive }: StoreState) =>
  phone.foreground && drive.pace === 'driving';

/** From the phone's position to the screen, the loudspeaker and notifications. */
export const driveLoop: Loop = (store, { device }) => {
  const enqueueSounds = createSoundQueue(store, device.loudspeaker);
  const takeFix = takeFixes(store, events => {
    enqueueSounds(events.filter(isAudible).map(announceEvent));
    events.forEach(event => store.dispatch(lookBackOn(event)));
  });

  return together(
    runService(store, device),
    watchPosition(store, device, takeFix),
    runCheckUps(store),
    notifyWarnings(store, device.notifier),
    notifyStoppages(store, device.notifier),
    clearAfterPassing(store),
    follow(store, selectNeedsScreen, awake => device.keepScreenAwake(awake)),
    follow(
      store,
      state => state.drive.cue,
      cue => enqueueSounds(cue ? [announceCue(cue.kind)] : []),
    ),
  );
};
