import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

export type Random = ReturnType<typeof seededRandom>;

export function seededRandom(seed: number) {
  const generator = mersenne(seed);
  const unit = () => uniformFloat64(generator);
  return {
    between: (least: number, most: number) => least + unit() * (most - least),
    chance: (share: number) => unit() < share,
    oneOf: <T>(choices: readonly T[]) =>
      choices[Math.floor(unit() * choices.length)] as T,
    /** Normally distributed around 0. */
    noise: (deviation: number) =>
      deviation *
      Math.sqrt(-2 * Math.log(1 - unit())) *
      Math.cos(2 * Math.PI * unit()),
  };
}
