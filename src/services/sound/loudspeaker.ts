import type { Loudspeaker } from '../../types/device.types';
import { endAudioSession, playLeadIn, playTone } from './tones';
import { hasVoice, installVoice, say } from './voice';

export function createLoudspeaker(): Loudspeaker {
  const sounding = new Set<AbortController>();

  async function afterLeadIn<Result>(
    sound: (hushed: AbortSignal) => Promise<Result>,
  ) {
    const controller = new AbortController();
    sounding.add(controller);
    const leadIn = await playLeadIn().catch(console.warn);
    try {
      return await sound(controller.signal);
    } finally {
      leadIn?.release();
      sounding.delete(controller);
      if (sounding.size === 0) {
        endAudioSession();
      }
    }
  }

  return {
    speak: (text, language, onStart) =>
      afterLeadIn(hushed => say({ text, language, onStart }, hushed)),
    play: tone => afterLeadIn(hushed => playTone(tone, hushed)),
    hush: async () => sounding.forEach(controller => controller.abort()),
    hasVoice,
    installVoice,
  };
}
