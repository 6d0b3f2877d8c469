import { SECOND_MS } from '../../../../domain/time/durations';
import { displayName } from '../../../../app.json';
import { listen } from '../../../store/listen';
import { remarkUnspoken } from '../../../store/slices/driveSlice';
import type { AppStore } from '../../../store/store.types';
import type { Notifier, Unsubscribe } from '../../../types/device.types';
import { channelOf } from '../../../utils/channelOf';
import { createBriefNotices } from './showNotice';

const STAYS_MS = 20 * SECOND_MS;

/** Shows what a call kept from being said. */
export function notifyUnspoken(
  store: AppStore,
  notifier: Notifier,
): Unsubscribe {
  const showBriefly = createBriefNotices(notifier);
  return listen(store, remarkUnspoken, ({ payload: body }) =>
    showBriefly(
      {
        id: 'unspoken',
        channel: channelOf('warnings'),
        title: displayName,
        body,
      },
      STAYS_MS,
    ),
  );
}
