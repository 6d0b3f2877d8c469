import type { CSSProperties } from 'react';
import type { MapStyleElement } from 'react-native-maps';

/** The CSS variable that each rule of a Google Maps style feeds. */
const VARIABLES: Record<string, string> = {
  'water geometry': '--water',
  'landscape geometry': '--land',
  'landscape.man_made geometry': '--built-up',
  'road.highway geometry.fill': '--motorway',
  'administrative geometry.stroke': '--border',
  'all labels.text.fill': '--label',
};

export const paintOf = (style: MapStyleElement[]): CSSProperties =>
  Object.fromEntries(
    style.flatMap(({ featureType, elementType, stylers }) => {
      const variable = VARIABLES[`${featureType} ${elementType}`];
      return variable
        ? [[variable, (stylers[0] as { color: string }).color]]
        : [];
    }),
  );
