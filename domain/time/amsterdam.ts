import { DAY_MS, HOUR_MS } from './durations';

// Hermes has no dependable time-zone support, so the EU rule is applied here:
// clocks change at 01:00 UTC on the last Sundays of March and October.
const MARCH = 2;
const OCTOBER = 9;

function clockChangeAt(year: number, month: number): number {
  const lastDay = Date.UTC(year, month + 1, 0, 1);
  return lastDay - new Date(lastDay).getUTCDay() * DAY_MS;
}

function offsetMs(at: number): number {
  const year = new Date(at).getUTCFullYear();
  const isSummer =
    at >= clockChangeAt(year, MARCH) && at < clockChangeAt(year, OCTOBER);
  return (isSummer ? 2 : 1) * HOUR_MS;
}

/** A date whose UTC fields read as Amsterdam's wall clock. */
const wallClock = (at: number) => new Date(at + offsetMs(at));

/** `YYYY-MM-DD` */
export const amsterdamDay = (at: number) =>
  wallClock(at).toISOString().slice(0, 10);

/** `HH:MM` */
export const amsterdamTime = (at: number) =>
  wallClock(at).toISOString().slice(11, 16);

export const amsterdamHour = (at: number) => wallClock(at).getUTCHours();

/** 0 is Sunday. */
export const amsterdamWeekday = (at: number) => wallClock(at).getUTCDay();

/** The moment at which the day `YYYY-MM-DD` begins in Amsterdam. */
export function amsterdamMidnight(day: string): number {
  const utcMidnight = Date.parse(day);
  return utcMidnight - offsetMs(utcMidnight);
}
