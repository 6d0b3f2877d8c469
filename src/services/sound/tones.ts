import Sound from 'react-native-sound';
import type { Tone } from '../../types/device.types';

const load = (tone: Tone) =>
  new Promise<Sound>((resolve, reject) => {
    const sound = new Sound(`tone_${tone}.wav`, Sound.MAIN_BUNDLE, error =>
      error ? reject(new Error(`No ${tone} tone to play`)) : resolve(sound),
    );
  });

const playToEnd = (sound: Sound, hushed: AbortSignal) =>
  new Promise<void>((resolve, reject) => {
    hushed.addEventListener('abort', () => resolve());
    sound.play(isPlayed =>
      isPlayed ? resolve() : reject(new Error('The tone did not play')),
    );
  });

export async function playTone(tone: Tone, hushed: AbortSignal) {
  // Speech shares the category. Without mixing, the driver's music would stop.
  Sound.setCategory('Playback', true);
  const sound = await load(tone);
  try {
    if (!hushed.aborted) {
      await playToEnd(sound, hushed);
    }
  } finally {
    // iOS plays a tone that is still loaded again whenever a phone call ends.
    sound.release();
  }
}

/** iOS keeps music ducked for as long as the app's audio session is active. */
export const endAudioSession = () => Sound.setActive(false);
