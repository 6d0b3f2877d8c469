import { existsSync } from 'node:fs';
import { NativeModules } from 'react-native';
import { emit, emitterOf, isIos, rejection } from './nativeSide';

const IOS_BUNDLE = 'ios/Kiekuit/Tones';
const ANDROID_RESOURCES = 'android/app/src/main/res/raw';
const ENGINE = 'com.google.android.tts';
const BLUETOOTH_WAKES_IN_MS = 300;
const TONE_MS = 1000;

/** What the driver hears through a car radio, over Bluetooth. */
function createSession() {
  let awakeAt = Infinity;
  const session = {
    heard: [] as string[],
    music: 'full' as 'full' | 'ducked' | 'stopped',
    mixes: false,
    isInPhoneCall: false,
    activate() {
      const survives = session.mixes && session.music !== 'stopped';
      session.music = survives ? 'ducked' : 'stopped';
      awakeAt = Math.min(awakeAt, Date.now() + BLUETOOTH_WAKES_IN_MS);
    },
    deactivate() {
      session.music = session.music === 'ducked' ? 'full' : session.music;
      awakeAt = Infinity;
    },
    sound(what: string) {
      session.activate();
      if (what !== 'tone_lead_in.wav') {
        session.heard.push(
          Date.now() < awakeAt ? `(start lost) ${what}` : what,
        );
      }
    },
  };
  return session;
}

type Session = ReturnType<typeof createSession>;

/** TextToSpeech.m and TextToSpeechModule.java, as patched. */
function fakeSpeech(session: Session) {
  let isReady = isIos ? true : null;
  let isBound = true;
  let utteranceId: string | null = null;
  let ending: ReturnType<typeof setTimeout>;

  function end(event: string) {
    clearTimeout(ending);
    if (utteranceId) {
      session.deactivate();
      emit(event, { utteranceId });
      utteranceId = null;
    }
  }

  const speech = {
    voices: ['nl-NL', 'en-GB'],
    voice: '',
    lastsMs: 3000,
    cutOff: 0,
    isEngineUpdating: false,
    installersOpened: 0,
    /** Android then unbinds it, and binds nothing again. */
    updateEngine: () => (isBound = false),
    fail: () => end('tts-error'),
  };

  NativeModules.TextToSpeech = {
    ...emitterOf('tts-start', 'tts-finish', 'tts-progress', 'tts-cancel'),
    getInitStatus: async () => (isReady ??= true) || rejection('no_engine'),
    engines: async () => [{ name: ENGINE, default: true }],
    async setDefaultEngine(name) {
      if (name !== ENGINE) {
        return rejection('not_found');
      }
      isReady = isBound = !speech.isEngineUpdating;
      return isReady;
    },
    requestInstallData: async () => speech.installersOpened++,
    setDucking: async ducks => (session.mixes = ducks),
    async setDefaultLanguage(voice) {
      if (!isReady) {
        return rejection('not_ready');
      }
      if (!isBound || !speech.voices.includes(voice)) {
        return rejection(isIos ? 'not_found' : 'lang_not_supported');
      }
      speech.voice = voice;
    },
    async speak(text) {
      if (session.isInPhoneCall || !isBound) {
        return rejection(isBound ? 'in_call' : 'error');
      }
      session.sound(text);
      utteranceId = `hash of ${text}`;
      setTimeout(emit, 0, 'tts-start', { utteranceId });
      ending = setTimeout(end, speech.lastsMs, 'tts-finish');
      return utteranceId;
    },
    async stop() {
      speech.cutOff += utteranceId ? 1 : 0;
      end('tts-cancel');
    },
  };
  return speech;
}

/** RNSound.mm and Sound.kt, as patched. They find the projects' real files. */
function fakePlayer(session: Session) {
  const loaded = new Map<number, string>();
  let lastKey = -1;

  function playLast() {
    const file = loaded.get(lastKey);
    if (file) {
      session.sound(file.split('/').pop()!);
    }
  }

  const player = {
    works: true,
    endPhoneCall() {
      session.isInPhoneCall = false;
      return isIos && playLast();
    },
  };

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
      lastKey = key;
      playLast();
      setTimeout(() => loaded.has(key) && onEnd(player.works), TONE_MS);
    },
    release(key) {
      loaded.delete(key);
      if (!isIos) {
        session.deactivate();
      }
    },
  };
  return player;
}

export function fakeAudio() {
  const audio = createSession();
  return { audio, speech: fakeSpeech(audio), player: fakePlayer(audio) };
}
