/// <reference types="vite/client" />
// Stands in for react-native-maps in the browser. It draws bundled outlines
// and towns, and the preview's roads, and asks no tile server.
import 'leaflet/dist/leaflet.css';
import './map.css';

export { Callout } from './Callout';
export { MapView as default } from './MapView';
export { Marker } from './Marker';
export { Polyline } from './Polyline';

export const PROVIDER_GOOGLE = 'google';
