import type { LatLng } from 'leaflet';

/** Calls a handler with as much of the library's event as the app reads. */
export function emit<Event>(
  handler: ((event: Event) => void) | undefined,
  { lat, lng }: LatLng,
): void {
  handler?.({
    nativeEvent: {
      action: 'press',
      coordinate: { latitude: lat, longitude: lng },
    },
  } as Event);
}
