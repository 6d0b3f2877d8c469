import simplify from 'simplify-js';
import type { Point } from '../geo/sphere';
import { withPosts } from '../roads/buildNetwork';
import { positionsNear } from '../roads/positionsNear';
import type {
  HectometrePost,
  NearPosition,
  RoadNetwork,
} from '../roads/roads.types';
import { sharesNumbering } from './followRoad';

export interface ListedPost extends Point {
  /** Null leaves it to the map. */
  roadNumber: string | null;
  hectometre: number;
}

/** A road's carriageways share its numbering, so a post serves them all. */
const ACROSS_M = 80;
const UNNAMED_WITHIN_M = 15;
const ABREAST_M = 5;
const TOLERANCE_M = 20;
/** A link whose numbers span less than this keeps only its first. */
const SHORT_SPAN_KM = 0.35;

const isAbreast = ({ distanceM, rightM }: NearPosition) =>
  distanceM - Math.abs(rightM) < ABREAST_M;

function positionsOf(network: RoadNetwork, post: ListedPost): NearPosition[] {
  const near = positionsNear(network, post, ACROSS_M).filter(isAbreast);
  const beneath = new Set(
    near
      .filter(({ distanceM }) => distanceM <= UNNAMED_WITHIN_M)
      .flatMap(({ link }) => link.road.number ?? []),
  );
  const [onlyRoad = null] = beneath.size === 1 ? beneath : [];
  return near.filter(({ link }) =>
    sharesNumbering(link.road.number, post.roadNumber ?? onlyRoad),
  );
}

/** Leaves out the posts that follow from their neighbours, to keep the pack small. */
function thinned(posts: HectometrePost[]): HectometrePost[] {
  const kept = simplify(
    posts
      .map(post => ({ x: post.alongM, y: post.hectometre * 1000 }))
      .sort((a, b) => a.x - b.x),
    TOLERANCE_M,
  ).map(({ x, y }) => ({ alongM: x, hectometre: y / 1000 }));
  const [first, last] = kept;
  const oneWillDo =
    first &&
    last &&
    kept.length === 2 &&
    Math.abs(last.hectometre - first.hectometre) <= SHORT_SPAN_KM;
  return oneWillDo ? [first] : kept;
}

/** The network with these posts on its roads, and how many of them found none. */
export function snapPosts(network: RoadNetwork, posts: readonly ListedPost[]) {
  const byLink = new Map<number, HectometrePost[]>();
  let strayCount = 0;
  for (const post of posts) {
    const positions = positionsOf(network, post);
    strayCount += positions.length === 0 ? 1 : 0;
    for (const { link, alongM } of positions) {
      const onLink = byLink.get(link.id) ?? [];
      onLink.push({ alongM, hectometre: post.hectometre });
      byLink.set(link.id, onLink);
    }
  }
  return {
    network: withPosts(network, link => thinned(byLink.get(link.id) ?? [])),
    strayCount,
  };
}
