import { NOTHING_GRANTED } from '../../hardware/chassis';
import type { Demo } from '../demo.types';
import { readSetup, writeSetup } from '../phone/setup';
import { demoServer } from './demoServer';

const RUN_KEY = 'kiekuit.run';

/** Reloading the page keeps the phone as it is; a new run wipes it. */
export async function preparePhone({ runId, emulators }: Demo) {
  if (localStorage.getItem(RUN_KEY) !== runId) {
    const language = navigator.language.startsWith('nl') ? 'nl' : 'en';
    localStorage.clear();
    localStorage.setItem(RUN_KEY, runId);
    writeSetup({
      emulators,
      conditions: { ...NOTHING_GRANTED, language },
      textScale: 1,
      installation: {},
    });
  }
  await demoServer.setOnline(readSetup().conditions.online ?? true);
}

export function reinstall() {
  localStorage.removeItem(RUN_KEY);
  location.reload();
}
