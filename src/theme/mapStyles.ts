const day = {
  water: '#BFDBF7',
  land: '#F1F7EE',
  builtUp: '#DFE4DF',
  park: '#D5EBD3',
  road: '#FFFFFF',
  motorway: '#F6D98A',
  border: '#B4C0D0',
  label: '#475569',
};

const night: typeof day = {
  water: '#0C2140',
  land: '#151D2D',
  builtUp: '#263145',
  park: '#162A2C',
  road: '#334155',
  motorway: '#4A5A74',
  border: '#3B4A61',
  label: '#B6C2D2',
};

const rule = (featureType: string, elementType: string, color: string) => ({
  featureType,
  elementType,
  stylers: [{ color }],
});

const withoutLabels = (featureType: string) => ({
  featureType,
  elementType: 'labels',
  stylers: [{ visibility: 'off' }],
});

/** Roads stay; shops and stops go, so that the only pins are checks. */
const styleOf = (paint: typeof day) => [
  rule('all', 'labels.text.fill', paint.label),
  rule('all', 'labels.text.stroke', paint.land),
  rule('landscape', 'geometry', paint.land),
  rule('landscape.man_made', 'geometry', paint.builtUp),
  rule('poi', 'geometry', paint.builtUp),
  rule('poi.park', 'geometry', paint.park),
  rule('transit', 'geometry', paint.builtUp),
  rule('road', 'geometry.fill', paint.road),
  rule('road', 'geometry.stroke', paint.border),
  rule('road.highway', 'geometry.fill', paint.motorway),
  rule('administrative', 'geometry.stroke', paint.border),
  rule('water', 'geometry', paint.water),
  withoutLabels('poi'),
  withoutLabels('transit'),
];

/** In Google Maps' style format. */
export const mapStyles = { light: styleOf(day), dark: styleOf(night) };
