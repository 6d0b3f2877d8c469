import type * as Leaflet from 'leaflet';
import { createContext } from 'react';

/** Children mount only once their parent exists, as they do on a phone. */
export const MapContext = createContext(undefined as unknown as Leaflet.Map);
export const MarkerContext = createContext(
  undefined as unknown as Leaflet.Marker,
);
