import { i18n } from '../../../content/i18n';
import { selectQuestion } from '../../../store/selectors/driveSelectors';
import type { AppStore, StoreState } from '../../../store/store.types';
import { answerStillThere } from '../../../store/thunks/spotterThunks';
import type { Notifier, Unsubscribe } from '../../../types/device.types';
import { channelOf } from '../../../utils/channelOf';
import { together } from '../../../utils/disposables';
import { follow } from '../../subscriptions';
import { showNotice } from './showNotice';

const selectUnseenQuestion = (state: StoreState) =>
  state.phone.foreground ? null : selectQuestion(state);

/** Asks "Still there?" for as long as the Dashboard would. */
export function notifyStillThere(
  store: AppStore,
  notifier: Notifier,
): Unsubscribe {
  const ask = () =>
    showNotice(notifier, {
      id: 'stillThere',
      channel: channelOf('questions'),
      title: i18n.t('drive.stillThere.title'),
      body: i18n.t('drive.stillThere.text'),
      buttons: [
        { id: 'confirm', label: i18n.t('drive.stillThere.yes') },
        { id: 'gone', label: i18n.t('drive.stillThere.gone') },
      ],
    });

  return together(
    follow(store, selectUnseenQuestion, check => (check ? ask() : undefined)),
    ...(['confirm', 'gone'] as const).map(kind =>
      notifier.onButtonPressed(kind, () =>
        store.dispatch(answerStillThere(kind)),
      ),
    ),
  );
}
