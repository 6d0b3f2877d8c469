import {
  printParseErrorCode,
  visit,
  type JSONPath,
  type JSONVisitor,
} from 'jsonc-parser';
import { FileError, lineError } from './fileError';

const MAX_DEPTH = 32;
const MAX_ITEMS = 500_000;
/** Inside the document and inside one of its lists. */
const ITEM_DEPTH = 2;

/** "CloseBraceExpected" becomes "close brace expected". */
const inWords = (code: string) => code.replace(/\B[A-Z]/g, ' $&').toLowerCase();

/** Parses JSON, and finds the line of each item in its top-level lists. */
export function parseJson(text: string) {
  const lines = new Map<string, number>();
  let depth = 0;

  function locate(linesAbove: number, path: () => JSONPath): void {
    if (depth === ITEM_DEPTH) {
      lines.set(path().join('/'), linesAbove + 1);
    }
    if (lines.size > MAX_ITEMS) {
      throw new FileError(`the file lists more than ${MAX_ITEMS} items`);
    }
    if (depth > MAX_DEPTH) {
      throw lineError(linesAbove + 1, `nested more than ${MAX_DEPTH} deep`);
    }
  }
  const enter: JSONVisitor['onObjectBegin'] = (
    _offset,
    _length,
    linesAbove,
    _column,
    path,
  ) => {
    locate(linesAbove, path);
    depth += 1;
  };
  const leave = () => {
    depth -= 1;
  };

  visit(
    text,
    {
      onLiteralValue: (_value, _offset, _length, linesAbove, _column, path) =>
        locate(linesAbove, path),
      onObjectBegin: enter,
      onArrayBegin: enter,
      onObjectEnd: leave,
      onArrayEnd: leave,
      onError(code, _offset, _length, linesAbove) {
        const cause = inWords(printParseErrorCode(code));
        throw lineError(linesAbove + 1, `broken JSON (${cause})`);
      },
    },
    { disallowComments: true },
  );

  return {
    value: JSON.parse(text) as unknown,
    lineOf: (list: string, index: number) => lines.get(`${list}/${index}`) ?? 1,
  };
}
