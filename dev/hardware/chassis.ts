import type { Activity, Conditions, DeviceEvent } from './hardware.types';
import { createObservable, createSignal } from './observable';

const EVERYDAY_CONDITIONS: Conditions = {
  location: 'whileUsing',
  preciseLocation: true,
  notifications: true,
  refusals: {},
  online: true,
  foreground: true,
  gps: true,
  rooted: false,
  mocked: false,
  language: 'en',
  speech: 'works',
  inCall: false,
};

/** A phone on which the app has asked for nothing yet. */
export const NOTHING_GRANTED = {
  location: 'denied',
  notifications: false,
} satisfies Partial<Conditions>;

/** The state that the simulated parts share. */
export const createChassis = (conditions: Partial<Conditions>) => ({
  conditions: createObservable({ ...EVERYDAY_CONDITIONS, ...conditions }),
  activity: createObservable<Activity>({
    watch: null,
    service: null,
    notices: [],
    screenAwake: false,
  }),
  events: createSignal<DeviceEvent>(),
});

export type Chassis = ReturnType<typeof createChassis>;
