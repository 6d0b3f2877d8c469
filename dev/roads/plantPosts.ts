import type { ListedPost } from '../../domain/addresses/snapPosts';
import { placeOn, type Route } from '../drives/route';

/** Made-up posts, which count from the route's start. */
export const postsAlong = (
  roadNumber: string,
  route: Route,
  apartM: number,
): ListedPost[] =>
  Array.from({ length: Math.ceil(route.lengthM / apartM) }, (_, step) => {
    const { lat, lng } = placeOn(route, step * apartM);
    return { lat, lng, roadNumber, hectometre: (step * apartM) / 1000 };
  });
