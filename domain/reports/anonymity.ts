import { DAY_MS } from '../time/durations';

/** After a check closes; public checks must not add up to a travel diary. */
export const REPORTER_SHOWN_MS = DAY_MS;

export const NO_REPORTER = { reporterId: null, reporterName: null };
