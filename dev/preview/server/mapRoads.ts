import { Router } from 'express';
import { lazy } from '../../../domain/places/lazy';
import type { RoadNetwork } from '../../../domain/roads/roads.types';
import type { RoadLine } from '../../map/roads';

const rounded = (deg: number) => Number(deg.toFixed(5));

/** The roads that the browser's map draws, in place of Google's tiles. */
export function mapRoads(roads: RoadNetwork) {
  const lines = lazy(() =>
    roads.allLinks().map(({ road, points }): RoadLine => ({
      kind: road.kind,
      points: points.map(({ lat, lng }) => [rounded(lat), rounded(lng)]),
    })),
  );
  return Router().get('/map/roads', (_request, response) =>
    response.json(lines()),
  );
}
