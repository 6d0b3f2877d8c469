import type { Tags } from './osm.types';

const ZONE_LIMITS = new Map([
  ['NL:zone30', '30'],
  ['NL:urban', '50'],
  ['NL:zone60', '60'],
  ['NL:rural', '80'],
  ['NL:motorroad', '100'],
]);

const DAY_RULE = /^(\d+)@(?:Mo-Su)?0?6:00-19:00$/;
const NIGHT_RULE = /^(\d+)@(?:Mo-Su)?19:00-0?6:00$/;

/**
 * Mappers give either the day's or the night's limit as the exception. Other
 * conditions, such as heavy traffic, cannot be known from the clock.
 */
export function limitTexts(tags: Tags = {}): {
  speedLimit?: string;
  nightSpeedLimit?: string;
} {
  const usual = ZONE_LIMITS.get(tags.maxspeed ?? '') ?? tags.maxspeed;
  const rules = (tags['maxspeed:conditional'] ?? '')
    .replace(/[\s()]/g, '')
    .split(';');
  const limitBy = (pattern: RegExp) =>
    rules.map(rule => pattern.exec(rule)?.[1]).find(Boolean);
  const byDay = limitBy(DAY_RULE);
  return {
    speedLimit: byDay ?? usual,
    nightSpeedLimit: limitBy(NIGHT_RULE) ?? (byDay && usual),
  };
}
