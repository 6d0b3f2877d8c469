import { z } from 'zod';
import type { Tags } from '../../osm/osm.types';
import type { Findings } from './entry';

export interface JsonItem {
  line: number;
  value: unknown;
}

/** Keeps what is text or a number, as text. */
export function asTags(properties: Record<string, unknown>): Tags {
  const tags: Tags = {};
  for (const [key, value] of Object.entries(properties)) {
    if (typeof value === 'string' || typeof value === 'number') {
      tags[key] = String(value).trim() || undefined;
    }
  }
  return tags;
}

export const tagsSchema = z
  .looseObject({})
  .nullish()
  .transform(tags => asTags(tags ?? {}));

/** As Overpass or GeoJSON gives it. */
function idOf(value: unknown): string | undefined {
  const { type = '', id } = tagsSchema.safeParse(value).data ?? {};
  return id && /^(node|relation)$/.test(type) ? `${type}/${id}` : id;
}

/** The items that have the right shape; the others are skipped. */
export function wellFormed<Item extends object>(
  items: JsonItem[],
  schema: z.ZodType<Item>,
  { skipped }: Findings,
): (Item & { line: number })[] {
  return items.flatMap(({ line, value }) => {
    const { data, error } = schema.safeParse(value);
    if (data) {
      return { ...data, line };
    }
    const part = error?.issues[0]?.path.join('.') || 'entry';
    const reason = `its ${part} is missing or malformed`;
    skipped.push({ line, id: idOf(value), reason });
    return [];
  });
}
