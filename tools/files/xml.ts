import { XMLParser, XMLValidator, type XMLMetaData } from 'fast-xml-parser';
import { FileError, lineError } from './fileError';

/** Attributes and children by their names, without namespaces. */
export type XmlElement = Record<string | symbol, unknown>;

const METADATA = XMLParser.getMetaDataSymbol() as symbol;
const MAX_DEPTH = 32;

export const isXml = (text: string) => /^\s*</.test(text);

const isElement = (node: unknown): node is XmlElement =>
  typeof node === 'object' && node !== null;

export const elementsAt = (root: XmlElement, ...path: string[]) =>
  path.reduce(
    (parents, name) =>
      parents.flatMap(parent => parent[name]).filter(isElement),
    [root],
  );

/** The elements of a name at any depth. */
export const elementsIn = (root: XmlElement, name: string): XmlElement[] =>
  Object.keys(root).flatMap(key =>
    key === name
      ? elementsAt(root, key)
      : elementsAt(root, key).flatMap(child => elementsIn(child, name)),
  );

export const textOf = (node: unknown): string =>
  String((isElement(node) ? node['#text'] : node) ?? '').trim();

/** The attributes and texts at any depth, by their names in lower case. */
export function textsIn(element: XmlElement): Partial<Record<string, string>> {
  const entries = (name: string, node: unknown): [string, string][] =>
    isElement(node)
      ? Object.entries(node).flatMap(([key, child]) =>
          entries(key === '#text' || Array.isArray(node) ? name : key, child),
        )
      : [[name.toLowerCase(), textOf(node)]];
  return Object.fromEntries(entries('', element).filter(([, text]) => text));
}

function lineFinder(text: string) {
  let [line, counted] = [1, 0];
  // Counts on from the element before, which is seldom far off.
  return (element: XmlElement) => {
    const { startIndex = counted } = (element[METADATA] ?? {}) as XMLMetaData;
    const breaks = text.substring(counted, startIndex).split('\n').length - 1;
    line += startIndex < counted ? -breaks : breaks;
    counted = startIndex;
    return line;
  };
}

/** Parses GPX, KML or any other XML, and finds the line of each element. */
export function parseXml(written: string) {
  // The parser counts its positions in text with plain line ends.
  const text = written.replace(/\r\n?/g, '\n');
  const verdict = XMLValidator.validate(text);
  if (verdict !== true) {
    const { line, msg } = verdict.err;
    // The validator lists the tags left open as a fault of line 1.
    throw msg.startsWith("Invalid '[")
      ? lineError(text.trimEnd().split('\n').length, 'the file is cut short')
      : lineError(line, `broken XML (${msg})`);
  }
  try {
    const root: XmlElement = new XMLParser({
      ignoreAttributes: false,
      attributeNamePrefix: '',
      removeNSPrefix: true,
      parseTagValue: false,
      // Without this, numbered characters such as &#233; stay as they are.
      htmlEntities: true,
      alwaysCreateTextNode: true,
      captureMetaData: true,
      maxNestedTags: MAX_DEPTH,
    }).parse(text);
    return { root, lineOf: lineFinder(text) };
  } catch (error) {
    throw new FileError(`broken XML (${(error as Error).message})`);
  }
}
