import { together } from '../../utils/disposables';
import type { Loop } from '../runtime.types';
import { showAfterPassing } from './afterPassing';
import { notifyReports } from './notifications/notifyReports';
import { notifyStillThere } from './notifications/notifyStillThere';
import { notifyUnspoken } from './notifications/notifyUnspoken';
import { notifyWarnings } from './notifications/notifyWarnings';
import { notifyWhenStopped } from './notifications/notifyWhenStopped';
import { playSounds } from './sound/playSounds';

/** From the drive to the loudspeaker, notifications and short-lived cards. */
export const alertsLoop: Loop = (store, { device }) =>
  together(
    playSounds(store, device.loudspeaker),
    notifyWarnings(store, device.notifier),
    notifyUnspoken(store, device.notifier),
    notifyStillThere(store, device.notifier),
    notifyReports(store, device.notifier),
    notifyWhenStopped(store, device.notifier),
    showAfterPassing(store),
  );
