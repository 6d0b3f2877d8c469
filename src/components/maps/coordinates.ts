import type { LatLng, Region } from 'react-native-maps';
import type { Point } from '../../../domain/geo/sphere';
import type { Bounds } from '../../../domain/maps/bounds';

export const toLatLng = ({ lat, lng }: Point): LatLng => ({
  latitude: lat,
  longitude: lng,
});

export const toPoint = ({ latitude, longitude }: LatLng): Point => ({
  lat: latitude,
  lng: longitude,
});

export const toRegion = ({ south, west, north, east }: Bounds): Region => ({
  latitude: (south + north) / 2,
  longitude: (west + east) / 2,
  latitudeDelta: north - south,
  longitudeDelta: east - west,
});

export const toBounds = (region: Region): Bounds => ({
  south: region.latitude - region.latitudeDelta / 2,
  west: region.longitude - region.longitudeDelta / 2,
  north: region.latitude + region.latitudeDelta / 2,
  east: region.longitude + region.longitudeDelta / 2,
});
