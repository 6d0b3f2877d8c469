import { remarkUnspoken } from '../../../store/slices/driveSlice';
import type { AppStore } from '../../../store/store.types';
import type { Loudspeaker } from '../../../types/device.types';
import type { Announcement, Sound } from './announcements';
import { createPlayer } from './createPlayer';

/** Every sound goes through this queue: one at a time, nearest first. */
export function createSoundQueue(store: AppStore, loudspeaker: Loudspeaker) {
  const player = createPlayer(loudspeaker);
  let waiting: Announcement[] = [];
  let isPlaying = false;

  function takeNext() {
    const [next, ...rest] = waiting
      .flatMap(announcement => {
        const sound = announcement(store.getState());
        return sound ? { announcement, sound } : [];
      })
      .sort((a, b) => a.sound.distanceM - b.sound.distanceM || 0);
    waiting = rest.map(({ announcement }) => announcement);
    return next;
  }

  async function play(sound: Sound, announcement: Announcement) {
    const { words } = sound;
    if (words === null || !store.getState().preferences.voice) {
      return player.beep(sound);
    }
    const outcome = await player.speak(
      { ...sound, words },
      () => !announcement(store.getState()),
    );
    // A warning has a notification of its own.
    if (outcome === 'inCall' && sound.distanceM === Infinity) {
      store.dispatch(remarkUnspoken(words));
    }
  }

  async function playAll() {
    isPlaying = true;
    while (waiting.length > 0) {
      const next = takeNext();
      if (next) {
        await play(next.sound, next.announcement);
      }
      if (waiting.length === 0) {
        // Gives the music its volume back, whatever happened before.
        await player.hush();
      }
    }
    isPlaying = false;
  }

  return function enqueue(announcements: Announcement[]): void {
    waiting.push(...announcements);
    if (waiting.length > 0 && !isPlaying) {
      void playAll();
    }
  };
}
