import { bearingDeg, metresBetween, type Point } from '../../domain/geo/sphere';

export interface Place extends Point {
  headingDeg: number;
}

interface Vertex extends Point {
  alongM: number;
}

export interface Route {
  vertices: readonly Vertex[];
  lengthM: number;
}

export function routeThrough(points: readonly Point[]): Route {
  const vertices: Vertex[] = [];
  let alongM = 0;
  for (const { lat, lng } of points) {
    const last = vertices.at(-1);
    const stepM = last ? metresBetween(last, { lat, lng }) : 0;
    alongM += stepM;
    if (!last || stepM > 0) {
      vertices.push({ lat, lng, alongM });
    }
  }
  if (vertices.length < 2) {
    throw new Error('A route needs two different points.');
  }
  return { vertices, lengthM: alongM };
}

function segmentAt({ vertices }: Route, alongM: number): [Vertex, Vertex] {
  let low = 0;
  let high = vertices.length - 1;
  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if ((vertices[middle] as Vertex).alongM <= alongM) {
      low = middle;
    } else {
      high = middle;
    }
  }
  return [vertices[low] as Vertex, vertices[high] as Vertex];
}

/** Where a car is after so many metres; it stops at the route's ends. */
export function placeOn(route: Route, metres: number): Place {
  const alongM = Math.min(route.lengthM, Math.max(0, metres));
  const [from, to] = segmentAt(route, alongM);
  const share = (alongM - from.alongM) / (to.alongM - from.alongM);
  return {
    lat: from.lat + share * (to.lat - from.lat),
    lng: from.lng + share * (to.lng - from.lng),
    headingDeg: bearingDeg(from, to),
  };
}
