/** A whole number of at most 32 bits; the lowest comes first. */
export type Rank<Item> = (item: Item) => number;

/**
 * Packs each rank with its item's place into one number, so that the engine
 * sorts them without calling back into JavaScript. Exact up to 2 million items.
 */
function sortByRank<Item>(items: readonly Item[], rankOf: Rank<Item>): Item[] {
  const count = items.length;
  const packed = new Float64Array(count);
  for (let place = 0; place < count; place++) {
    packed[place] = rankOf(items[place] as Item) * count + place;
  }
  packed.sort();
  return items.map((_item, order) => {
    const value = packed[order] as number;
    return items[value - Math.floor(value / count) * count] as Item;
  });
}

/** Sorts by the first rank; each later one settles the ties of those before. */
export const sortByRanks = <Item>(
  items: readonly Item[],
  ranks: Rank<Item>[],
) =>
  ranks.reduceRight<readonly Item[]>(
    (sorted, rankOf) => sortByRank(sorted, rankOf),
    items,
  );
