import { SECOND_MS } from '../../domain/time/durations';
import { i18n } from '../content/i18n';
import {
  appHidden,
  appShown,
  clockTicked,
  connectionChanged,
  permissionsChanged,
  voiceChecked,
} from '../store/slices/phoneSlice';
import { clockReadingOf } from '../utils/clock';
import { every, together } from '../utils/disposables';
import type { Loop } from './runtime.types';
import { follow } from './subscriptions';

const CLOCK_TICK_MS = 10 * SECOND_MS;

/** Mirrors the phone's connection, visibility, permissions, language and voice. */
export const phoneLoop: Loop = (store, { device }) => {
  const tick = () => store.dispatch(clockTicked(Date.now()));

  function applyLanguage() {
    const { language } = store.getState().preferences;
    const wanted = language === 'system' ? device.language() : language;
    if (wanted !== i18n.language) {
      void i18n.changeLanguage(wanted);
    }
    if (store.getState().phone.foreground) {
      void device.loudspeaker
        .hasVoice(wanted)
        .then(hasVoice => store.dispatch(voiceChecked(hasVoice)));
    }
  }

  return together(
    device.observeOnline(online => {
      if (online !== store.getState().phone.online) {
        store.dispatch(connectionChanged(online));
      }
    }),
    device.observeForeground(foreground => {
      if (foreground !== store.getState().phone.foreground) {
        store.dispatch(
          (foreground ? appShown : appHidden)(clockReadingOf(device)),
        );
      }
      // Both may have been changed in the system's settings meanwhile.
      applyLanguage();
      device.permissions
        .read()
        .then(
          permissions => store.dispatch(permissionsChanged(permissions)),
          console.warn,
        );
    }),
    follow(store, state => state.preferences.language, applyLanguage),
    follow(
      store,
      state => state.phone.foreground,
      foreground => (foreground ? every(CLOCK_TICK_MS, tick) : undefined),
    ),
  );
};
