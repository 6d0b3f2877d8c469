import { MINUTE_MS } from '../time/durations';
import { isOnTheMove, type DriveStatus, type Phase } from './driveMachine';

/** Everything that decides whether a warning would reach the driver. */
export interface Health extends DriveStatus {
  permission: 'always' | 'whileUsing' | 'denied' | 'blocked';
  isPrecise: boolean;
  mayNotify: boolean;
  /** Speech is wanted, in a language that the phone cannot speak. */
  lacksVoice: boolean;
  wantsWarnings: boolean;
  wantsBackground: boolean;
  canSync: boolean;
  /** Null when checks were never fetched. */
  dataAgeMs: number | null;
}

const OLD_DATA_MS = 30 * MINUTE_MS;

export function freshnessOf({ dataAgeMs }: Health) {
  if (dataAgeMs === null) {
    return 'none';
  }
  return dataAgeMs < OLD_DATA_MS ? 'fresh' : 'old';
}

type Tests = Record<string, (health: Health) => boolean>;

/** With one of these, nothing warns. The first explains those after it. */
const OUTAGES = {
  paused: ({ isPaused }) => isPaused,
  noPermission: ({ permission }) =>
    permission === 'denied' || permission === 'blocked',
  locationOff: ({ isLocationOff }) => isLocationOff,
  approximate: ({ isPrecise }) => !isPrecise,
  abroad: ({ isAbroad }) => isAbroad,
  noGps: ({ signal }) => signal === 'lost' || signal === 'longLost',
  allTypesOff: ({ wantsWarnings }) => !wantsWarnings,
  noChecks: ({ canSync, dataAgeMs }) => !canSync && dataAgeMs === null,
} satisfies Tests;

/** With these, warnings work, but not everywhere or not for every check. */
const LIMITATIONS = {
  serviceStopped: ({ service }) => service === 'failed',
  needsAlways: ({ wantsBackground, permission }) =>
    wantsBackground && permission === 'whileUsing',
  oldData: health => !health.canSync && freshnessOf(health) === 'old',
  notificationsBlocked: health =>
    !health.mayNotify && !OUTAGES.noPermission(health),
  noVoice: ({ lacksVoice }) => lacksVoice,
} satisfies Tests;

type Outage = keyof typeof OUTAGES;
type Limitation = keyof typeof LIMITATIONS;
export type Problem = Outage | Limitation;

const foundAmong = <Name extends string>(
  tests: Record<Name, Tests[string]>,
  health: Health,
) => (Object.keys(tests) as Name[]).filter(name => tests[name](health));

export const outageOf = (health: Health): Outage | null =>
  foundAmong(OUTAGES, health)[0] ?? null;

export const limitationsOf = (health: Health): Limitation[] =>
  foundAmong(LIMITATIONS, health);

/** A pause or an outage suspends the phase, which goes on when it is over. */
export function driveModeOf(health: Health): Phase | 'paused' | 'hindered' {
  if (health.isPaused) {
    return 'paused';
  }
  return outageOf(health) ? 'hindered' : health.phase;
}

export type StopReason =
  Outage | 'serviceStopped' | 'needsAlways' | 'appHidden';

/** Why nothing warns with the app out of sight, if that is worth a notification. */
export function stopReasonOf(health: Health): StopReason | null {
  const { service, signal, wantsWarnings, wantsBackground, isPaused } = health;
  if (!wantsWarnings || isPaused) {
    return null;
  }
  const outage = outageOf(health);
  // A tunnel, or a phone that was carried indoors, has no signal either.
  const mayBeHarmless =
    outage === 'noGps' && !(signal === 'longLost' && isOnTheMove(health));
  // The border is announced aloud, and there is nothing to mend.
  if (outage && outage !== 'abroad' && !mayBeHarmless) {
    return outage;
  }
  return (
    {
      off: wantsBackground ? 'needsAlways' : 'appHidden',
      failed: 'serviceStopped',
      running: null,
    } as const
  )[service];
}
