import type { Browser } from '@playwright/test';
import type { Point } from '../../domain/geo/sphere';
import { NOTHING_GRANTED } from '../hardware/chassis';
import type { Conditions } from '../hardware/hardware.types';
import {
  SETUP_KEY,
  type Installation,
  type PhoneSetup,
} from '../preview/phone/setup';
import { openRadioLink } from '../preview/server/radioLink';
import { Phone } from './Phone';
import { watchForFaults } from './watchForFaults';

interface StartingState extends Partial<Conditions>, Installation {
  /** False gives a fresh install that has no permissions yet. */
  welcomed?: boolean;
  position?: Point;
  textScale?: number;
}

export interface PhoneOptions extends StartingState {
  colorScheme?: 'light' | 'dark';
  width?: number;
  height?: number;
  pixelRatio?: number;
}

function setupFor({
  welcomed = true,
  preferences,
  user,
  position,
  textScale = 1,
  ...conditions
}: StartingState): Omit<PhoneSetup, 'emulators'> {
  return {
    conditions: { ...(welcomed ? null : NOTHING_GRANTED), ...conditions },
    textScale,
    position: position && { lat: position.lat, lng: position.lng },
    installation: {
      user,
      preferences: welcomed
        ? { disclaimerAccepted: true, welcomeFinished: true, ...preferences }
        : preferences,
    },
  };
}

/** Starts the app, served at `origin`, on a phone that shares nothing with others. */
export async function openPhone(
  browser: Browser,
  origin: string,
  {
    colorScheme = 'light',
    width = 390,
    height = 844,
    pixelRatio = 1,
    ...state
  }: PhoneOptions = {},
): Promise<Phone> {
  const link = await openRadioLink();
  const { online = true, user } = state;
  // Signing in takes a connection, even for a phone that then starts offline.
  link.setConnected(online || user !== undefined);
  const setup = JSON.stringify({
    ...setupFor(state),
    emulators: link.addresses,
  });
  const context = await browser.newContext({
    colorScheme,
    viewport: { width, height },
    deviceScaleFactor: pixelRatio,
    storageState: {
      cookies: [],
      origins: [{ origin, localStorage: [{ name: SETUP_KEY, value: setup }] }],
    },
  });
  const faults = watchForFaults(context, link.addresses);
  const phone = new Phone(await context.newPage(), link, faults);
  try {
    await phone.page.goto(`${origin}/phone.html`);
    await phone.untilStarted();
  } catch (cause) {
    await phone.close();
    throw new Error(['The app did not start.', ...faults].join('\n'), {
      cause,
    });
  }
  link.setConnected(online);
  return phone;
}
