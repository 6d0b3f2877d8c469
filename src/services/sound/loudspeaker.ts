import type { Loudspeaker } from '../../types/device.types';
import { endAudioSession, playTone } from './tones';
import { say } from './voice';

export function createLoudspeaker(): Loudspeaker {
  const sounding = new Set<AbortController>();

  async function untilHushed(sound: (hushed: AbortSignal) => Promise<void>) {
    const controller = new AbortController();
    sounding.add(controller);
    try {
      await sound(controller.signal);
    } finally {
      sounding.delete(controller);
      if (sounding.size === 0) {
        endAudioSession();
      }
    }
  }

  return {
    speak: (text, language) =>
      untilHushed(hushed => say(text, language, hushed)),
    play: tone => untilHushed(hushed => playTone(tone, hushed)),
    hush: async () => sounding.forEach(controller => controller.abort()),
  };
}
