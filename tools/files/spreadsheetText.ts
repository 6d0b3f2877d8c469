/** What a spreadsheet would run, unquote, or turn into a number or date. */
const NOT_TAKEN_AS_TEXT = /^'*(["=+\-@＝＋－＠]|\d[\d\s.,:/%eE-]*$)/;

/** Marks text with the apostrophe that makes a spreadsheet leave it alone. */
export const guardText = (text: string) =>
  NOT_TAKEN_AS_TEXT.test(text) ? `'${text}` : text;

/** Undoes `guardText`; 's-Hertogenbosch keeps its own apostrophe. */
export const unguardText = (cell: string) =>
  cell.startsWith("'") && NOT_TAKEN_AS_TEXT.test(cell) ? cell.slice(1) : cell;
