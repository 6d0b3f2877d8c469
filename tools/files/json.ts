import { printParseErrorCode, visit } from 'jsonc-parser';
import { FileError } from './fileError';

const MAX_DEPTH = 32;

/** "CloseBraceExpected" becomes "close brace expected". */
const inWords = (code: string) => code.replace(/\B[A-Z]/g, ' $&').toLowerCase();

/** Parses JSON, and finds the line of each object in its top-level lists. */
export function parseJson(text: string) {
  const lines = new Map<string, number>();
  let depth = 0;

  function enter(line: number): void {
    depth += 1;
    if (depth > MAX_DEPTH) {
      throw new FileError(`line ${line}: nested more than ${MAX_DEPTH} deep`);
    }
  }
  function leave(): void {
    depth -= 1;
  }

  visit(
    text,
    {
      onObjectBegin(_offset, _length, linesAbove, _column, path) {
        if (depth === 2) {
          lines.set(path().join('/'), linesAbove + 1);
        }
        enter(linesAbove + 1);
      },
      onArrayBegin: (_offset, _length, linesAbove) => enter(linesAbove + 1),
      onObjectEnd: leave,
      onArrayEnd: leave,
      onError(code, _offset, _length, linesAbove) {
        const cause = inWords(printParseErrorCode(code));
        throw new FileError(`line ${linesAbove + 1}: broken JSON (${cause})`);
      },
    },
    { disallowComments: true },
  );

  return {
    value: JSON.parse(text) as unknown,
    lineOf: (list: string, index: number) => lines.get(`${list}/${index}`) ?? 1,
  };
}
