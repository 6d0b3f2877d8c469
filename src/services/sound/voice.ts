import { Platform, type EventSubscription } from 'react-native';
import Tts, { type TtsEvent } from 'react-native-tts';
import type { Language, SpeechResult } from '../../types/device.types';

const ACCENTS = { nl: ['nl-NL', 'nl-BE'], en: ['en-GB', 'en-US'] } as const;

interface Speech {
  text: string;
  language: Language;
  onStart?: () => void;
}

async function chooseVoice(language: Language) {
  const [preferred, other] = ACCENTS[language];
  await Tts.getInitStatus();
  await Tts.setDefaultLanguage(preferred).catch(() =>
    Tts.setDefaultLanguage(other),
  );
}

/** Once Android has updated its engine, every voice is "missing" until it is chosen anew. */
const prepareVoice = (language: Language) =>
  chooseVoice(language).catch(async error => {
    const engine = (await Tts.engines()).find(each => each.default);
    if (!engine) {
      throw error;
    }
    await Tts.setDefaultEngine(engine.name);
    await chooseVoice(language);
  });

export const hasVoice = (language: Language) =>
  prepareVoice(language).then(
    () => true,
    () => false,
  );

export async function installVoice() {
  await Tts.requestInstallData().catch(() => Tts.requestInstallEngine());
}

function utter({ text, onStart }: Speech, hushed: AbortSignal) {
  const subscriptions: EventSubscription[] = [];
  return new Promise<SpeechResult>((resolve, reject) => {
    const on = (name: string, settle: () => void) =>
      subscriptions.push(
        Tts.addListener(name, (event: TtsEvent) =>
          utteranceId.then(id => id === event.utteranceId && settle(), reject),
        ),
      );
    const end = () => resolve('ended');
    on('tts-start', () => onStart?.());
    on('tts-finish', end);
    on('tts-cancel', end);
    // iOS has no such event, and listening for one is an error there.
    if (Platform.OS === 'android') {
      on('tts-error', () => reject(new Error('The speech engine failed')));
    }
    hushed.addEventListener('abort', end);
    // Despite its typings, speak() gives a promise.
    const utteranceId = Promise.resolve(Tts.speak(text));
    utteranceId.catch(error =>
      error.code === 'in_call' ? resolve('inCall') : reject(error),
    );
  }).finally(() => subscriptions.forEach(each => each.remove()));
}

export async function say(
  speech: Speech,
  hushed: AbortSignal,
): Promise<SpeechResult> {
  await prepareVoice(speech.language);
  // On iOS this also selects the category that the silent switch leaves alone.
  await Tts.setDucking(true);
  if (hushed.aborted) {
    return 'ended';
  }
  hushed.addEventListener('abort', () => Tts.stop(false).catch(console.warn));
  return utter(speech, hushed);
}
