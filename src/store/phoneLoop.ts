import { SECOND_MS } from '../../domain/time/durations';
import { i18n } from '../content/i18n';
import { phoneChanged } from './slices/phoneSlice';
import type { Loop } from './store.types';
import { every, follow, together } from './subscriptions';

const CLOCK_TICK_MS = 10 * SECOND_MS;

/** Mirrors the phone's connection, visibility, permissions and language. */
export const phoneLoop: Loop = (store, { device, backend }) => {
  const tick = () => store.dispatch(phoneChanged({ now: Date.now() }));

  function applyLanguage() {
    const { language } = store.getState().preferences;
    const wanted = language === 'system' ? device.language() : language;
    if (wanted !== i18n.language) {
      void i18n.changeLanguage(wanted);
    }
  }

  return together(
    device.observeOnline(online => {
      if (online !== store.getState().phone.online) {
        void backend.setOnline(online);
        store.dispatch(phoneChanged({ online }));
      }
    }),
    device.observeForeground(foreground => {
      store.dispatch(phoneChanged({ foreground, now: Date.now() }));
      // Both may have been changed in the system's settings meanwhile.
      applyLanguage();
      device.access
        .read()
        .then(access => store.dispatch(phoneChanged({ access })), console.warn);
    }),
    follow(store, state => state.preferences.language, applyLanguage),
    follow(
      store,
      state => state.phone.foreground,
      foreground => (foreground ? every(CLOCK_TICK_MS, tick) : undefined),
    ),
  );
};
