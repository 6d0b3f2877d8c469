export const seedsFrom = (first: number, length: number) =>
  Array.from({ length }, (_, offset) => first + offset);

export const percentOf = <T>(all: readonly T[], counts: (item: T) => boolean) =>
  (100 * all.filter(counts).length) / all.length;
