import Sound from 'react-native-sound';
import type { Tone } from '../../types/device.types';

/** As long as the lead-in's file. */
const LEAD_IN_MS = 400;

function load(name: Tone | 'lead_in') {
  // Speech shares the category. Without mixing, the driver's music would stop.
  Sound.setCategory('Playback', true);
  return new Promise<Sound>((resolve, reject) => {
    const sound = new Sound(`tone_${name}.wav`, Sound.MAIN_BUNDLE, error =>
      error ? reject(new Error(`No ${name} tone to play`)) : resolve(sound),
    );
  });
}

/**
 * Bluetooth and car radios swallow the start of a sound, so this gives them a
 * hum too faint to hear. Music stays ducked until it is released.
 */
export async function playLeadIn(): Promise<Sound> {
  const hum = await load('lead_in');
  hum.play();
  // Its own end is never reported during a call.
  await new Promise<void>(resolve => setTimeout(resolve, LEAD_IN_MS));
  return hum;
}

const playToEnd = (sound: Sound, hushed: AbortSignal) =>
  new Promise<void>((resolve, reject) => {
    hushed.addEventListener('abort', () => resolve());
    sound.play(isPlayed =>
      isPlayed ? resolve() : reject(new Error('The tone did not play')),
    );
  });

export async function playTone(tone: Tone, hushed: AbortSignal) {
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
