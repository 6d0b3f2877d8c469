import type { FeatureCollection, MultiPolygon } from 'geojson';
import country from './data/country.json';
import provinces from './data/provinces.json';
import type { Province } from './provinces';

export type Outlines<Name> = FeatureCollection<MultiPolygon, { name: Name }>;

/** Land only: dikes, bridges and newly made land lie between these. */
export const provinceOutlines = provinces as Outlines<Province>;

/** Land and water together. */
export const countryOutline = country as Outlines<string>;
