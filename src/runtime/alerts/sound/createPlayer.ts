import { SECOND_MS } from '../../../../domain/time/durations';
import { currentLanguage } from '../../../content/i18n';
import type { Loudspeaker } from '../../../types/device.types';
import type { Sound } from './announcements';

const PATIENCE_MS = {
  speech: 7 * SECOND_MS,
  tone: 3 * SECOND_MS,
  hush: SECOND_MS,
};

type Outcome = 'done' | 'failed' | 'stuck';

/** Audio calls can hang for good, as when Bluetooth connects midway. */
const outcomeOf = (call: Promise<void>, patienceMs: number) =>
  new Promise<Outcome>(resolve => {
    const timer = setTimeout(() => resolve('stuck'), patienceMs);
    call
      .then(
        () => resolve('done'),
        () => resolve('failed'),
      )
      .finally(() => clearTimeout(timer));
  });

/** A loudspeaker whose calls always end and never fail. */
export function createPlayer(loudspeaker: Loudspeaker) {
  let lastSpeech: Outcome = 'done';

  const hush = () => outcomeOf(loudspeaker.hush(), PATIENCE_MS.hush);

  async function cutOffIfStuck(call: Promise<void>, patienceMs: number) {
    const outcome = await outcomeOf(call, patienceMs);
    if (outcome === 'stuck') {
      await hush();
    }
    return outcome;
  }

  const beep = ({ tone }: Sound) =>
    cutOffIfStuck(loudspeaker.play(tone), PATIENCE_MS.tone);

  async function speak(sound: Sound, isStale: () => boolean) {
    // A voice that hung may hang again, and the driver cannot wait to find out.
    const beepsFirst = lastSpeech === 'stuck';
    if (beepsFirst) {
      await beep(sound);
    }
    lastSpeech = await cutOffIfStuck(
      loudspeaker.speak(sound.words, currentLanguage()),
      PATIENCE_MS.speech,
    );
    if (lastSpeech !== 'done' && !beepsFirst && !isStale()) {
      await beep(sound);
    }
  }

  return { speak, beep, hush };
}
