import { at, dualCarriageway } from '../../dev/roads/sketch';
import { snapPosts } from '../../domain/addresses/snapPosts';
import { buildNetwork } from '../../domain/roads/buildNetwork';

export const aPost = (northM: number, hectometre: number) => ({
  ...at(15, northM),
  roadNumber: 'A2',
  hectometre,
});

/**
 * An A2 from Tilburg due north to Amsterdam, with its carriageways 10 m either
 * side of `at(0, 0)`, where the posts read 45.0.
 */
export const motorway = ({
  road = {},
  ways = [],
  posts = [-2000, 0, 2000].map(northM => aPost(northM, 45 + northM / 1000)),
} = {}) =>
  snapPosts(
    buildNetwork([
      ...dualCarriageway([at(0, -50_000), at(0, 45_000)], {
        number: 'A2',
        ...road,
      }),
      ...ways,
    ]),
    posts,
  ).network;
