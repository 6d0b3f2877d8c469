import type { Point } from '../../../domain/geo/sphere';
import type { Preferences } from '../../../domain/preferences/preferences';
import type { Credentials } from '../../../src/types/accounts.types';
import type { Conditions } from '../../hardware/hardware.types';
import type { EmulatorAddresses } from '../emulatedFirebase';

export interface Installation {
  preferences?: Partial<Preferences>;
  user?: Credentials;
}

/** What the phone page starts from. In localStorage, it survives a restart. */
export interface PhoneSetup {
  emulators: EmulatorAddresses;
  conditions: Partial<Conditions>;
  textScale: number;
  /** Where the phone stands still, giving a fix every second. */
  position?: Point | null;
  /** For the next launch only: the app is installed afresh. */
  installation?: Installation | null;
  /** For the next launch only. */
  launchLink?: string | null;
}

export const SETUP_KEY = 'kiekuit.phone';

export function readSetup(): PhoneSetup {
  const stored = localStorage.getItem(SETUP_KEY);
  if (!stored) {
    throw new Error('This phone is not set up. Open the demo page first.');
  }
  return JSON.parse(stored);
}

export const writeSetup = (setup: PhoneSetup) =>
  localStorage.setItem(SETUP_KEY, JSON.stringify(setup));

export const changeSetup = (changes: Partial<PhoneSetup>) =>
  writeSetup({ ...readSetup(), ...changes });
