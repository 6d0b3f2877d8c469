import { isDirectionInferred } from '../checks/directionName';
import { nearestTown } from '../places/towns';
import type { Check } from '../records/check';
import { roadNumberField } from '../records/fields';

export const QUERY_MAX_LENGTH = 100;

const OTHER_NAMES = new Map([
  ['Den Haag', "'s-Gravenhage The Hague"],
  ["'s-Hertogenbosch", 'Den Bosch'],
  ['Friesland', 'Fryslân'],
]);

/** Whoever types one of these means the city; the filter offers the province. */
const NAMED_AFTER_A_CITY = ['Groningen', 'Utrecht'];

const TOWARDS = ['richting', 'direction'];
const FILLERS = [...TOWARDS, 'hm', 'bij', 'near'];

/** A road ("a 2"), a number ("#217"), a hectometre ("45,3") or a word. */
const TERM = /\b[ans][\s-]*\d{1,3}\b(?![.,]\d)|#\s*\d+|\d+[.,]\d\b|[a-z\d]+/g;

const folded = (text: string) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** Each word has a space in front, so that a term can match its beginning. */
const wordsOf = (text: string) =>
  folded(` ${text} ${OTHER_NAMES.get(text) ?? ''}`).replace(/[^a-z\d]+/g, ' ');

interface Entry {
  check: Check;
  words: string;
  /** Apart, or "leiden" would find every camera on a road to Leiden. */
  inferredWords: string;
}

function entriesOf(checks: readonly Check[]): Entry[] {
  // Most texts recur, and folding is the slow part.
  const known = new Map<string, string>();
  function words(text: string | null) {
    if (text && !known.has(text)) {
      known.set(text, wordsOf(text));
    }
    return (text && known.get(text)) || '';
  }
  return checks.map(check => ({
    check,
    words:
      words(nearestTown(check).name) +
      words(check.street) +
      words(check.roadNumber) +
      words(isDirectionInferred(check) ? '' : check.direction) +
      words(check.note) +
      words(NAMED_AFTER_A_CITY.includes(check.province) ? '' : check.province),
    inferredWords: words(isDirectionInferred(check) ? check.direction : ''),
  }));
}

const roadIn = (term: string) => roadNumberField.safeParse(term).data;

function testFor(
  term: string,
  asksDirection: boolean,
): (entry: Entry) => boolean {
  const road = roadIn(term);
  const number = Number(term.replace('#', '').replace(',', '.'));
  if (road) {
    return ({ check }) => check.roadNumber === road;
  }
  if (term.startsWith('#')) {
    return ({ check }) => check.number === number;
  }
  if (/[.,]/.test(term)) {
    return ({ check }) => check.hectometre === number;
  }
  if (/^\d+$/.test(term)) {
    const word = ` ${term} `;
    return ({ check, words }) =>
      check.number === number ||
      check.roadNumber?.slice(1) === term ||
      Math.floor(check.hectometre ?? NaN) === number ||
      words.includes(word);
  }
  const beginning = ` ${term}`;
  return ({ words, inferredWords }) =>
    words.includes(beginning) ||
    (asksDirection && inferredWords.includes(beginning));
}

/**
 * The search over `checks`, by town, street, road, direction, number or note.
 * It keeps those that match every term of a query, in their order.
 */
export function checkSearch(checks: readonly Check[]) {
  let entries: Entry[] | undefined;
  return (query: string): readonly Check[] => {
    const text = folded(query.slice(0, QUERY_MAX_LENGTH));
    const terms = text.match(TERM);
    if (!terms) {
      // "#217" and "'s-Hertogenbosch" begin with a sign.
      return /[^\s#'’]/.test(text) ? [] : checks;
    }
    const asksDirection = terms.some(
      term => TOWARDS.includes(term) || roadIn(term),
    );
    const tests = terms
      .filter(term => !FILLERS.includes(term))
      .map(term => testFor(term, asksDirection));
    entries ??= entriesOf(checks);
    return tests
      .reduce((found, test) => found.filter(test), entries)
      .map(entry => entry.check);
  };
}
