/** A title that can also be a size, such as "lengte", comes after x and y. */
export const POINT_COLUMNS = {
  lat: ['latitude', 'breedtegraad', 'y', 'breedte'],
  lng: ['lon', 'longitude', 'lengtegraad', 'long', 'x', 'lengte'],
};

/** A cell's number, with a decimal point or comma; NaN for anything else. */
export const numberIn = (cell = '') =>
  /^[-+]?\d+([.,]\d+)?(e[-+]?\d+)?$/i.test(cell)
    ? Number(cell.replace(',', '.'))
    : NaN;

/** The same for a coordinate, which may be written "52,1° N". */
export const coordinateIn = (cell = '') =>
  numberIn(cell.replace(/°?\s?[NEO]?$/i, ''));

const MAX_SHOWN_CHARS = 40;

/** A file's text, made short and harmless for a message in a terminal. */
export const shown = (text: string) =>
  JSON.stringify(
    text.length > MAX_SHOWN_CHARS ? `${text.slice(0, MAX_SHOWN_CHARS)}…` : text,
  );
