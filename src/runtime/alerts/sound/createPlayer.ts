import { SECOND_MS } from '../../../../domain/time/durations';
import { currentLanguage } from '../../../content/i18n';
import type { Loudspeaker, SpeechResult } from '../../../types/device.types';
import type { Sound } from './announcements';

const PATIENCE_MS = {
  firstWord: 7 * SECOND_MS,
  /** A quarter of the usual pace, for a voice that is set to slow. */
  perLetter: 300,
  tone: 3 * SECOND_MS,
  hush: SECOND_MS,
};

type Outcome = SpeechResult | 'failed' | 'stuck';
type AudioCall = (
  allow: (moreMs: number) => void,
) => Promise<SpeechResult | void>;

/** Audio calls can hang for good, as when Bluetooth connects midway. */
const outcomeOf = (call: AudioCall, patienceMs: number) =>
  new Promise<Outcome>(resolve => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function allow(moreMs: number) {
      clearTimeout(timer);
      timer = setTimeout(() => resolve('stuck'), moreMs);
    }
    allow(patienceMs);
    call(allow)
      .then(
        result => resolve(result ?? 'ended'),
        () => resolve('failed'),
      )
      .finally(() => clearTimeout(timer));
  });

/** A loudspeaker whose calls always end and never fail. */
export function createPlayer(loudspeaker: Loudspeaker) {
  let lastSpeech: Outcome = 'ended';

  const hush = () => outcomeOf(() => loudspeaker.hush(), PATIENCE_MS.hush);

  async function cutOffIfStuck(call: AudioCall, patienceMs: number) {
    const outcome = await outcomeOf(call, patienceMs);
    if (outcome === 'stuck') {
      await hush();
    }
    return outcome;
  }

  async function beep({ tones }: Sound) {
    for (const tone of tones) {
      await cutOffIfStuck(() => loudspeaker.play(tone), PATIENCE_MS.tone);
    }
  }

  const say = (words: string) =>
    cutOffIfStuck(
      allow =>
        loudspeaker.speak(words, currentLanguage(), () =>
          allow(
            Math.max(
              PATIENCE_MS.firstWord,
              words.length * PATIENCE_MS.perLetter,
            ),
          ),
        ),
      PATIENCE_MS.firstWord,
    );

  /** Falls back on the tone. */
  async function speak(
    sound: Sound & { words: string },
    isStale: () => boolean,
  ) {
    // A voice that hung may hang again, and the driver cannot wait to find out.
    const beepsFirst = lastSpeech === 'stuck';
    if (beepsFirst) {
      await beep(sound);
    }
    lastSpeech = await say(sound.words);
    if (lastSpeech !== 'ended' && !beepsFirst && !isStale()) {
      await beep(sound);
    }
    return lastSpeech;
  }

  return { speak, beep, hush };
}
