import { hectometreField } from '../records/fields';
import type { RoadNetwork, RoadPosition } from '../roads/roads.types';
import { followRoad } from './followRoad';

/** Posts further apart than this say nothing of the road between them. */
const LONGEST_GAP_M = 8000;
/** Nor do two that are both further off than this. */
const NEAREST_WITHIN_M = 2500;
/** How far two posts' numbers may disagree with the road between them. */
const JUMP_M = 300;
/** How far the numbering is carried on past the last post. */
const RUN_OUT_M = 1000;
/** This near to a post, its own number is right whichever way they count. */
const AT_POST_M = 200;
/** A road may share another's number, or have none, for this long. */
const BREAK_M = 1000;
/** More than one a side, since a table holds the odd misplaced post. */
const POSTS_PER_SIDE = 4;

interface NearbyPost {
  /** Along the road; negative is behind. */
  aheadM: number;
  hectometre: number;
}

type Pair = [NearbyPost, NearbyPost];

/** The nearest posts ahead (1) or behind (-1). */
function postsBeyond(roads: RoadNetwork, from: RoadPosition, sign: 1 | -1) {
  const found: NearbyPost[] = [];
  for (const step of followRoad(roads, from, sign, BREAK_M)) {
    const { link, enteredM, isOwnRoad } = step;
    if (enteredM > LONGEST_GAP_M || found.length >= POSTS_PER_SIDE) {
      break;
    }
    for (const { alongM, hectometre } of isOwnRoad ? link.posts : []) {
      const metres = enteredM + (sign === 1 ? alongM : link.lengthM - alongM);
      if (metres >= 0) {
        found.push({ aheadM: sign * metres, hectometre });
      }
    }
  }
  return found.sort(nearestFirst).slice(0, POSTS_PER_SIDE);
}

const awayM = (post?: NearbyPost) => Math.abs(post?.aheadM ?? Infinity);
const nearestFirst = (a: NearbyPost, b: NearbyPost) => awayM(a) - awayM(b);

const gapM = ([a, b]: Pair) => Math.abs(b.aheadM - a.aheadM);
const numberedM = ([a, b]: Pair) =>
  Math.abs(b.hectometre - a.hectometre) * 1000;

const agree = (pair: Pair) =>
  gapM(pair) <= LONGEST_GAP_M &&
  Math.abs(numberedM(pair) - gapM(pair)) < Math.min(JUMP_M, gapM(pair) / 2);

const interpolated = ([a, b]: Pair) =>
  a.hectometre -
  (a.aheadM * (b.hectometre - a.hectometre)) / (b.aheadM - a.aheadM);

/** Those around the position or, past the last post, those that lead up to it. */
function pairsOf(near: NearbyPost[], far: NearbyPost[]): Pair[] {
  const [nearest, ...others] = near;
  const around = near
    .filter(post => awayM(post) <= NEAREST_WITHIN_M)
    .flatMap(post => far.map((other): Pair => [post, other]))
    .sort((a, b) => gapM(a) - gapM(b));
  const isPastLast =
    awayM(nearest) <= RUN_OUT_M && awayM(far[0]) > NEAREST_WITHIN_M;
  return nearest && isPastLast
    ? around.concat(others.reverse().map(post => [nearest, post]))
    : around;
}

/** The numbers rise along the right-hand carriageway, and fall along the left. */
const sideOf = ([a, b]: Pair) =>
  (b.hectometre - a.hectometre) * (b.aheadM - a.aheadM) > 0 ? 'Re' : 'Li';

/** What a post would read at this position; null where the posts do not tell. */
export function postAt(roads: RoadNetwork, position: RoadPosition) {
  const behind = postsBeyond(roads, position, -1);
  const ahead = postsBeyond(roads, position, 1);
  const [near, far] =
    awayM(behind[0]) < awayM(ahead[0]) ? [behind, ahead] : [ahead, behind];
  const pair = pairsOf(near, far).find(agree);
  const km = pair
    ? interpolated(pair)
    : near.find(post => awayM(post) <= AT_POST_M)?.hectometre;
  return {
    hectometre: hectometreField.safeParse(km).data ?? null,
    side: pair ? sideOf(pair) : null,
  };
}
