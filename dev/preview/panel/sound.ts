import type { DeviceEvent } from '../../hardware/hardware.types';

const VOICES = { nl: 'nl-NL', en: 'en-GB' };

/** Lets the browser sound what the phone would. */
export function sound(event: DeviceEvent) {
  if (event.kind === 'spoken') {
    const utterance = new SpeechSynthesisUtterance(event.text);
    utterance.lang = VOICES[event.language];
    speechSynthesis.speak(utterance);
  } else if (event.kind === 'played') {
    const file = new URL(
      `../../../android/app/src/main/res/raw/tone_${event.tone}.wav`,
      import.meta.url,
    );
    // Browsers refuse to play until the page has been clicked.
    new Audio(file.href).play().catch(console.warn);
  }
}
