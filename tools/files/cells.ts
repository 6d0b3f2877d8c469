export const POINT_COLUMNS = {
  lat: ['latitude', 'breedtegraad', 'breedte', 'y'],
  lng: ['lon', 'long', 'longitude', 'lengtegraad', 'lengte', 'x'],
};

/** A cell's number, with a decimal point or comma; NaN for anything else. */
export const numberIn = (cell = '') =>
  /^[-+]?\d+([.,]\d+)?(e[-+]?\d+)?$/i.test(cell)
    ? Number(cell.replace(',', '.'))
    : NaN;

const MAX_SHOWN_CHARS = 40;

/** A file's text, made short and harmless for a message in a terminal. */
export const shown = (text: string) =>
  JSON.stringify(
    text.length > MAX_SHOWN_CHARS ? `${text.slice(0, MAX_SHOWN_CHARS)}…` : text,
  );
