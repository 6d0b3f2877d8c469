import { hectometreField } from '../records/fields';
import { pathAhead, pathBehind } from '../roads/pathAhead';
import type { Link, RoadNetwork, RoadPosition } from '../roads/roads.types';

/** Posts further apart than this say nothing of the road between them. */
const LONGEST_GAP_M = 5000;
/** How far two posts' numbers may disagree with the road between them. */
const JUMP_M = 250;
/** How far the numbering is carried on past the last post. */
const RUN_OUT_M = 600;
/** This near to a post, its own number is right whichever way they count. */
const AT_POST_M = 150;
/** More than one a side, since a table holds the odd misplaced post. */
const POSTS_PER_SIDE = 4;

interface NearbyPost {
  /** Along the road; negative is behind. */
  aheadM: number;
  hectometre: number;
}

type Pair = [NearbyPost, NearbyPost];

/** The A9 goes on as the N9, and its numbering with it. */
export const sharesNumbering = (a: string | null, b: string | null) =>
  a !== null && b !== null && a.slice(1) === b.slice(1);

/** The nearest posts on `links`, which lead ahead of `from` (1) or back (-1). */
function postsAlong(from: RoadPosition, links: readonly Link[], sign: 1 | -1) {
  const into = (link: Link, alongM: number) =>
    sign === 1 ? alongM : link.lengthM - alongM;
  const found: NearbyPost[] = [];
  let linkStartM = -into(from.link, from.alongM);
  for (const link of links) {
    if (sharesNumbering(link.road.number, from.link.road.number)) {
      for (const { alongM, hectometre } of link.posts) {
        const metres = linkStartM + into(link, alongM);
        if (metres >= 0 && metres <= LONGEST_GAP_M) {
          found.push({ aheadM: sign * metres, hectometre });
        }
      }
    }
    linkStartM += link.lengthM;
  }
  return found.sort(nearestFirst).slice(0, POSTS_PER_SIDE);
}

const nearestFirst = (a: NearbyPost, b: NearbyPost) =>
  Math.abs(a.aheadM) - Math.abs(b.aheadM);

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
function pairsOf(behind: NearbyPost[], ahead: NearbyPost[]): Pair[] {
  const around = behind.flatMap(a => ahead.map((b): Pair => [a, b]));
  const [last, ...earlier] = [...behind, ...ahead];
  return around.length === 0 && last && Math.abs(last.aheadM) <= RUN_OUT_M
    ? earlier.reverse().map(post => [last, post])
    : around.sort((a, b) => gapM(a) - gapM(b));
}

/** The numbers rise along the right-hand carriageway, and fall along the left. */
const sideOf = ([a, b]: Pair) =>
  (b.hectometre - a.hectometre) * (b.aheadM - a.aheadM) > 0 ? 'Re' : 'Li';

/** What a post would read at this position; null where the posts do not tell. */
export function postAt(roads: RoadNetwork, position: RoadPosition) {
  const before = pathBehind(roads, position, LONGEST_GAP_M).links;
  const after = pathAhead(roads, position, LONGEST_GAP_M).links;
  const behind = postsAlong(position, [...before].reverse(), -1);
  const ahead = postsAlong(position, after, 1);
  const pair = pairsOf(behind, ahead).find(agree);
  const km = pair
    ? interpolated(pair)
    : [...behind, ...ahead]
        .sort(nearestFirst)
        .find(post => Math.abs(post.aheadM) <= AT_POST_M)?.hectometre;
  return {
    hectometre: hectometreField.safeParse(km).data ?? null,
    side: pair ? sideOf(pair) : null,
  };
}
