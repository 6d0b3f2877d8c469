import { MINUTE_MS } from '../time/durations';
import type { Signal } from './signal';

/** `dismissed` is the driver's own doing: Stop, in the notification. */
export type ServiceState = 'off' | 'running' | 'dismissed' | 'failed';

/** Everything that decides whether a warning would reach the driver. */
export interface Vitals {
  permission: 'always' | 'whileUsing' | 'denied' | 'blocked';
  isPrecise: boolean;
  mayNotify: boolean;
  isLocationOff: boolean;
  signal: Signal;
  wasMoving: boolean;
  wantsWarnings: boolean;
  wantsBackground: boolean;
  service: ServiceState;
  canSync: boolean;
  /** Null when checks were never fetched. */
  dataAgeMs: number | null;
}

const OLD_DATA_MS = 30 * MINUTE_MS;

type Symptoms = Record<string, (vitals: Vitals) => boolean>;

/** With one of these, nothing warns. The first explains those after it. */
const OUTAGES = {
  noPermission: ({ permission }) =>
    permission === 'denied' || permission === 'blocked',
  locationOff: ({ isLocationOff }) => isLocationOff,
  approximate: ({ isPrecise }) => !isPrecise,
  noGps: ({ signal }) => signal === 'lost' || signal === 'longLost',
  allTypesOff: ({ wantsWarnings }) => !wantsWarnings,
  noChecks: ({ canSync, dataAgeMs }) => !canSync && dataAgeMs === null,
} satisfies Symptoms;

/** With these, warnings work, but not everywhere or not for every check. */
const HINDRANCES = {
  serviceStopped: ({ service }) =>
    service === 'failed' || service === 'dismissed',
  needsAlways: ({ wantsBackground, permission }) =>
    wantsBackground && permission === 'whileUsing',
  oldData: ({ canSync, dataAgeMs }) =>
    !canSync && (dataAgeMs ?? 0) >= OLD_DATA_MS,
  notificationsBlocked: vitals =>
    !vitals.mayNotify && !OUTAGES.noPermission(vitals),
} satisfies Symptoms;

type Outage = keyof typeof OUTAGES;
type Hindrance = keyof typeof HINDRANCES;
export type Problem = Outage | Hindrance;

const foundAmong = <Name extends string>(
  symptoms: Record<Name, Symptoms[string]>,
  vitals: Vitals,
) => (Object.keys(symptoms) as Name[]).filter(name => symptoms[name](vitals));

export const outageOf = (vitals: Vitals): Outage | null =>
  foundAmong(OUTAGES, vitals)[0] ?? null;

export const hindrancesOf = (vitals: Vitals): Hindrance[] =>
  foundAmong(HINDRANCES, vitals);

export type Stoppage = Outage | 'serviceStopped' | 'appHidden';

/** Why nothing warns with the app out of sight, if that is worth a notification. */
export function stoppageOf(vitals: Vitals): Stoppage | null {
  const { service, signal, wantsWarnings, wasMoving } = vitals;
  if (!wantsWarnings || service === 'dismissed') {
    return null;
  }
  const outage = outageOf(vitals);
  // A tunnel, or a phone that was carried indoors, has no signal either.
  const mayBeHarmless =
    outage === 'noGps' && !(signal === 'longLost' && wasMoving);
  if (outage && !mayBeHarmless) {
    return outage;
  }
  return (
    { off: 'appHidden', failed: 'serviceStopped', running: null } as const
  )[service];
}
