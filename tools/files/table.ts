import { numberIn, shown } from './cells';
import { FormatError, lineError } from './fileError';
import { readRows, type Row } from './rows';

export interface Layout<Column extends string> {
  /** Each column's other titles, likeliest first. */
  names: Record<Column, readonly string[]>;
  required: readonly NoInfer<Column>[];
}

export interface TableRow<Column extends string> {
  line: number;
  /** Empty cells are left out. */
  cells: Partial<Record<Column, string>>;
  /** Why the cells cannot be trusted to stand under their titles. */
  fault: string | null;
}

/** With the first row under it, which tells what its columns hold. */
type Header = Row & { sample?: string[] };

/** "Max. snelheid (km/u)" and "max_snelheid" are the same title. */
export const bareWord = (title: string) =>
  title
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\([^()]*\)|\[[^[\]]*\]|[^a-z\d]/g, '');

const MAX_DEG = 180;

/** Dutch tables often give the national grid's metres as x and y, beside degrees. */
const isGridMetres = (word: string, cell?: string) =>
  /^[xy]$/.test(word) && numberIn(cell) > MAX_DEG;

function positionsIn<Column extends string>(
  { cells: titles, sample = [] }: Omit<Header, 'line'>,
  { names }: Layout<Column>,
): Map<Column, number> {
  const words = titles.map(bareWord);
  const positions = new Map<Column, number>();
  for (const column of Object.keys(names) as Column[]) {
    const found = [column, ...names[column]]
      .map(bareWord)
      .filter(name => words.includes(name));
    const word =
      found.find(name => !isGridMetres(name, sample[words.indexOf(name)])) ??
      found[0];
    if (word) {
      positions.set(column, words.indexOf(word));
    }
  }
  return positions;
}

export function isHeader<Column extends string>(
  titles: string[],
  layout: Layout<Column>,
): boolean {
  const positions = positionsIn({ cells: titles }, layout);
  return layout.required.every(column => positions.has(column));
}

export const columnsIn = <Column extends string>(
  header: Header,
  layout: Layout<Column>,
) => [...positionsIn(header, layout).keys()];

export function unreadTitles<Column extends string>(
  header: Header,
  layout: Layout<Column>,
): string[] {
  const read = new Set(positionsIn(header, layout).values());
  return header.cells.filter((title, position) => title && !read.has(position));
}

function refuseTwinTitles(header: Row, positions: Iterable<number>): void {
  const words = header.cells.map(bareWord);
  for (const position of positions) {
    if (words.includes(words[position] ?? '', position + 1)) {
      const title = shown(header.cells[position] ?? '');
      throw lineError(header.line, `two columns are named ${title}`);
    }
  }
}

/** Gives the function that puts a row's cells under the header's columns. */
export function rowReader<Column extends string>(
  header: Header,
  layout: Layout<Column>,
) {
  const positions = positionsIn(header, layout);
  refuseTwinTitles(header, positions.values());
  return (row: Row): TableRow<Column> => {
    const cells: TableRow<Column>['cells'] = {};
    for (const [column, position] of positions) {
      if (row.cells[position]) {
        cells[column] = row.cells[position];
      }
    }
    const fault = row.cells.slice(header.cells.length).some(Boolean)
      ? 'the row has more cells than the header; put quotes around a value that holds the separator'
      : null;
    return { line: row.line, cells, fault };
  };
}

/** What stands above the header is a title or a comment. */
export function splitAtHeader<Column extends string>(
  rows: Row[],
  layout: Layout<Column>,
) {
  const start = rows.findIndex(({ cells }) => isHeader(cells, layout));
  const header = rows[start];
  if (!header) {
    const columns = layout.required.join(', ');
    throw new FormatError(`line 1: no header names the columns ${columns}`);
  }
  const body = rows.slice(start + 1);
  return { header: { ...header, sample: body[0]?.cells }, body };
}

/** Reads CSV or TSV as people save it. */
export function readTable<Column extends string>(
  text: string,
  layout: Layout<Column>,
): TableRow<Column>[] {
  const rows = readRows(text, cells => isHeader(cells, layout));
  const { header, body } = splitAtHeader(rows, layout);
  return body.map(rowReader(header, layout));
}
