import type { Camera } from '../records/camera';

const PLACE_PREFIX = 'at/';

/** All OpenStreetMap files are editions of this one list. */
export const OSM_LIST = 'osm';

/** These name one camera whichever file they are in; a table's ids need not. */
export const isOsmId = (sourceId: string) =>
  /^(node|relation)\/\d+$/.test(sourceId);

export const isPlaceId = (sourceId: string) =>
  sourceId.startsWith(PLACE_PREFIX);

/** For a row without an id: one that survives sorting and a change of limit. */
export function placeId(camera: Camera): string {
  const { lat, lng, endLat, endLng, heading, direction } = camera;
  const degrees = [lat, lng, endLat, endLng].map(deg => deg?.toFixed(5));
  const parts = [...degrees, heading?.toFixed(0), direction];
  return PLACE_PREFIX + parts.filter(Boolean).join('/');
}
