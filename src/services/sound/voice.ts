import { Platform, type EventSubscription } from 'react-native';
import Tts, { type TtsEvent } from 'react-native-tts';
import type { Language } from '../../types/device.types';

const ACCENTS = { nl: ['nl-NL', 'nl-BE'], en: ['en-GB', 'en-US'] } as const;

async function prepareVoice(language: Language) {
  const [preferred, other] = ACCENTS[language];
  await Tts.getInitStatus();
  await Tts.setDefaultLanguage(preferred).catch(() =>
    Tts.setDefaultLanguage(other),
  );
  // On iOS this also selects the category that the silent switch leaves alone.
  await Tts.setDucking(true);
}

function utter(text: string, hushed: AbortSignal) {
  const subscriptions: EventSubscription[] = [];
  return new Promise<void>((resolve, reject) => {
    const on = (name: string, settle: () => void) =>
      subscriptions.push(
        Tts.addListener(name, (event: TtsEvent) =>
          utteranceId.then(id => id === event.utteranceId && settle(), reject),
        ),
      );
    on('tts-finish', resolve);
    on('tts-cancel', resolve);
    // iOS has no such event, and listening for one is an error there.
    if (Platform.OS === 'android') {
      on('tts-error', () => reject(new Error('The speech engine failed')));
    }
    hushed.addEventListener('abort', () => resolve());
    // Despite its typings, speak() gives a promise.
    const utteranceId = Promise.resolve(Tts.speak(text));
    utteranceId.catch(reject);
  }).finally(() => subscriptions.forEach(each => each.remove()));
}

export async function say(
  text: string,
  language: Language,
  hushed: AbortSignal,
) {
  await prepareVoice(language);
  if (!hushed.aborted) {
    hushed.addEventListener('abort', () => Tts.stop(false).catch(console.warn));
    await utter(text, hushed);
  }
}
