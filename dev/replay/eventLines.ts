import { SECOND_MS } from '../../domain/time/durations';
import { shown } from '../../tools/files/cells';
import type { TimedEvent } from '../drives/driveThrough';

const tenths = (value: number) => Math.round(value * 10) / 10;

const secondsInto = ({ at }: TimedEvent, startAt: number) =>
  tenths((at - startAt) / SECOND_MS);

function detailsOf(event: TimedEvent) {
  switch (event.kind) {
    case 'warning': {
      const { level, distanceM, limitsKmh, announce } = event;
      return { level, distanceM: Math.round(distanceM), limitsKmh, announce };
    }
    case 'passed':
      return { closestM: Math.round(event.closestM) };
    case 'sectionEnd':
      return {
        averageKmh: tenths(event.averageKmh),
        limitsKmh: event.limitsKmh,
      };
  }
}

export const jsonLine = (event: TimedEvent, startAt: number) =>
  JSON.stringify({
    event: event.kind,
    time: secondsInto(event, startAt),
    checkId: event.check.id,
    ...detailsOf(event),
  });

const limitsInWords = (limitsKmh: number[]) =>
  limitsKmh.length ? `, limit ${limitsKmh.join(' or ')}` : '';

function inWords(event: TimedEvent): string {
  switch (event.kind) {
    case 'warning':
      return `${event.level} warning at ${Math.round(event.distanceM)} m${limitsInWords(event.limitsKmh)}`;
    case 'passed':
      return `passed at ${Math.round(event.closestM)} m`;
    case 'sectionEnd':
      return `ended, average ${tenths(event.averageKmh)} km/h${limitsInWords(event.limitsKmh)}`;
  }
}

export function textLine(event: TimedEvent, startAt: number): string {
  const time = secondsInto(event, startAt).toFixed(1).padStart(8);
  const { type, id } = event.check;
  return `${time} s  ${type} ${shown(id)}: ${inWords(event)}`;
}
