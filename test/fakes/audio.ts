import { existsSync } from 'node:fs';
import { NativeModules } from 'react-native';
import { emit, emitterOf, isIos, rejection } from './nativeSide';

const IOS_BUNDLE = 'ios/Kiekuit/Tones';
const ANDROID_RESOURCES = 'android/app/src/main/res/raw';

function createSession() {
  const session = {
    heard: [] as string[],
    music: 'full' as 'full' | 'ducked' | 'stopped',
    mixes: false,
    activate() {
      const survives = session.mixes && session.music !== 'stopped';
      session.music = survives ? 'ducked' : 'stopped';
    },
    deactivate() {
      session.music = session.music === 'ducked' ? 'full' : session.music;
    },
  };
  return session;
}

type Session = ReturnType<typeof createSession>;

/** TextToSpeech.m and TextToSpeechModule.java, as patched. */
function fakeSpeech(session: Session) {
  let isReady = isIos;
  let utteranceId: string | null = null;

  function end(event: string) {
    if (utteranceId) {
      session.deactivate();
      emit(event, { utteranceId });
      utteranceId = null;
    }
  }

  const speech = {
    voices: ['nl-NL', 'en-GB'],
    voice: '',
    isInPhoneCall: false,
    finish: () => end('tts-finish'),
    fail: () => end('tts-error'),
  };

  NativeModules.TextToSpeech = {
    ...emitterOf('tts-start', 'tts-finish', 'tts-progress', 'tts-cancel'),
    getInitStatus: async () => (isReady = true),
    setDucking: async ducks => (session.mixes = ducks),
    async setDefaultLanguage(voice) {
      if (!isReady || !speech.voices.includes(voice)) {
        return rejection(isReady ? 'not_found' : 'not_ready');
      }
      speech.voice = voice;
    },
    async speak(text) {
      if (speech.isInPhoneCall && !isIos) {
        return rejection('Android AudioManager error');
      }
      session.activate();
      session.heard.push(text);
      return (utteranceId = `hash of ${text}`);
    },
    stop: async () => end('tts-cancel'),
  };
  return speech;
}

/** RNSound.mm and Sound.kt, as patched. They find the projects' real files. */
function fakePlayer(session: Session) {
  const loaded = new Map<number, string>();
  let last: { key: number; onEnd: (isPlayed: boolean) => void } | undefined;

  function playLast() {
    const file = last && loaded.get(last.key);
    if (file) {
      session.activate();
      session.heard.push(file.split('/').pop()!);
    }
  }

  NativeModules.RNSound = {
    ...emitterOf('onPlayChange'),
    getDirectories: () => ({ MainBundlePath: IOS_BUNDLE }),
    setCategory: (category, mixes) =>
      (session.mixes = category === 'Playback' && mixes),
    setActive: isActive =>
      isActive ? session.activate() : session.deactivate(),
    async prepare(name, key, _options, onLoad) {
      const file = isIos ? name : `${ANDROID_RESOURCES}/${name}.wav`;
      await Promise.resolve();
      loaded.set(key, file);
      onLoad(existsSync(file) ? null : { message: 'resource not found' });
    },
    play(key, onEnd) {
      last = { key, onEnd };
      playLast();
    },
    release(key) {
      loaded.delete(key);
      if (!isIos) {
        session.deactivate();
      }
    },
  };
  return {
    finish: (isPlayed = true) => last?.onEnd(isPlayed),
    endPhoneCall: () => isIos && playLast(),
  };
}

export function fakeAudio() {
  const audio = createSession();
  return { audio, speech: fakeSpeech(audio), player: fakePlayer(audio) };
}
