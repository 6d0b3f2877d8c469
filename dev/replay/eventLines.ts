import { SECOND_MS } from '../../domain/time/durations';
import { shown } from '../../tools/files/cells';
import type { ReplayEvent } from './listenToDrive';

const tenths = (value: number) => Math.round(value * 10) / 10;

const secondsInto = ({ at }: ReplayEvent, startAt: number) =>
  tenths((at - startAt) / SECOND_MS);

function detailsOf(event: ReplayEvent) {
  switch (event.kind) {
    case 'speech':
      return { text: event.text };
    case 'tone':
      return { tone: event.tone };
    case 'speeding': {
      const { cause, overKmh, limitsKmh } = event;
      return { cause, overKmh, limitsKmh };
    }
    case 'warning': {
      const { level, distanceM, limitsKmh, announce } = event;
      return { level, distanceM: Math.round(distanceM), limitsKmh, announce };
    }
    case 'passed':
      return { closestM: Math.round(event.closestM) };
    case 'sectionJoined':
      return { limitsKmh: event.limitsKmh };
    case 'sectionEnd':
    case 'chainEnd':
      return {
        averageKmh: event.averageKmh && tenths(event.averageKmh),
        limitsKmh: event.limitsKmh,
      };
  }
}

export const jsonLine = (event: ReplayEvent, startAt: number) =>
  JSON.stringify({
    event: event.kind,
    time: secondsInto(event, startAt),
    ...('check' in event && { checkId: event.check.id }),
    ...detailsOf(event),
  });

const limitsInWords = (limitsKmh: number[]) =>
  limitsKmh.length ? `, limit ${limitsKmh.join(' or ')}` : '';

const averageInWords = (kmh: number | null) =>
  kmh === null ? 'average unknown' : `average ${tenths(kmh)} km/h`;

function inWords(event: ReplayEvent): string {
  switch (event.kind) {
    case 'speech':
      return `“${event.text}”`;
    case 'tone':
      return `♪ ${event.tone} tone`;
    case 'speeding':
      return `${event.overKmh} km/h too fast for the ${event.cause}${limitsInWords(event.limitsKmh)}`;
    case 'warning':
      return `${event.level} warning at ${Math.round(event.distanceM)} m${limitsInWords(event.limitsKmh)}`;
    case 'passed':
      return `passed at ${Math.round(event.closestM)} m`;
    case 'sectionJoined':
      return `joined${limitsInWords(event.limitsKmh)}`;
    case 'sectionEnd':
      return `ended, ${averageInWords(event.averageKmh)}${limitsInWords(event.limitsKmh)}`;
    case 'chainEnd':
      return `the worst part of the control, ${averageInWords(event.averageKmh)}`;
  }
}

export function textLine(event: ReplayEvent, startAt: number): string {
  const time = secondsInto(event, startAt).toFixed(1).padStart(8);
  const subject =
    'check' in event ? `${event.check.type} ${shown(event.check.id)}: ` : '';
  return `${time} s  ${subject}${inWords(event)}`;
}
