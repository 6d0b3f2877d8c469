import { CsvError, parse } from 'csv-parse/sync';
import { FileError, FormatError, lineError } from './fileError';

export interface Row {
  line: number;
  cells: string[];
}

/** The comma comes last, since the others go with decimal commas. */
const SEPARATORS = ['\t', ';', '|', ','];
const LINE_BREAK = /\r\n|\n|\r/;
/** How far down a table may start, below its titles and comments. */
const MAX_PREAMBLE_LINES = 100;
const MAX_LINES = 500_000;
const MAX_LINE_CHARS = 20_000;

const LENIENT = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  trim: true,
};

const unbalancedQuote = (line: number) =>
  lineError(line, 'a quote (") is not closed where its cell ends');

const isDecimal = (cell: string) => /^[\s"]*-?\d+[.,]\d+[\s"]*$/.test(cell);

function splitRows(text: string, delimiter: string): Row[] {
  const rows: Row[] = [];
  let line = 1;
  // Every row of ours has two coordinates; a line of a note does not.
  const isRow = (cells: string[]) =>
    cells.length > 2 && cells.filter(isDecimal).length > 1;
  // Between two stray quotes, such as ditto marks, all rows become one cell.
  const hasSwallowedRows = (cell: string) =>
    LINE_BREAK.test(cell) &&
    cell.includes(delimiter) &&
    (cell.startsWith('"') ||
      cell.split(LINE_BREAK).some(part => isRow(part.split(delimiter))));

  function collect(cells: string[]): null {
    if (cells.some(hasSwallowedRows)) {
      throw unbalancedQuote(line);
    }
    const trimmed = cells.map(cell => cell.trim());
    if (trimmed.some(Boolean)) {
      rows.push({ line, cells: trimmed });
    }
    line += cells.join().split(LINE_BREAK).length;
    return null;
  }

  try {
    parse(text, { ...LENIENT, delimiter, on_record: collect });
  } catch (error) {
    throw error instanceof CsvError ? unbalancedQuote(line) : error;
  }
  return rows;
}

const cellsOfLine = (line: string, delimiter: string): string[] =>
  parse(line, { ...LENIENT, delimiter, skip_records_with_error: true })[0] ??
  [];

/**
 * The filled rows, split by whichever separator makes `isStart` accept one near
 * the top. None when no separator does.
 */
export function readRows(
  text: string,
  isStart: (cells: string[]) => boolean,
): Row[] {
  const lines = text.split(LINE_BREAK, MAX_LINES + 1);
  if (lines.length > MAX_LINES) {
    throw new FileError(`the file has more than ${MAX_LINES} lines`);
  }
  if (lines.some(({ length }) => length > MAX_LINE_CHARS)) {
    throw new FormatError(`a line has more than ${MAX_LINE_CHARS} characters`);
  }
  for (const line of lines.slice(0, MAX_PREAMBLE_LINES)) {
    const separator = SEPARATORS.find(each => isStart(cellsOfLine(line, each)));
    if (separator) {
      return splitRows(text, separator);
    }
  }
  return [];
}
