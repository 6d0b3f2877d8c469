import {
  AbortController,
  AbortSignal,
} from 'abort-controller/dist/abort-controller';
// eslint-disable-next-line @react-native/no-deep-imports -- it has no other export
import { URL, URLSearchParams } from 'react-native/Libraries/Blob/URL';

const ONLY_IN_NODE: [object, string[]][] = [
  [globalThis, ['crypto', 'structuredClone', 'TextDecoder', 'ReadableStream']],
  [
    Intl,
    [
      'DisplayNames',
      'ListFormat',
      'Locale',
      'PluralRules',
      'RelativeTimeFormat',
      'Segmenter',
    ],
  ],
  [Array.prototype, ['toSorted']],
  [Object, ['groupBy']],
  [Map, ['groupBy']],
];

/** Takes away what a phone lacks, and brings in React Native's plainer versions. */
export function narrowToHermes() {
  for (const [owner, names] of ONLY_IN_NODE) {
    names.forEach(name => Reflect.deleteProperty(owner, name));
  }
  Object.assign(globalThis, {
    AbortController,
    AbortSignal,
    URL,
    URLSearchParams,
    RN$Bridgeless: true,
  });
  Object.defineProperty(globalThis, 'navigator', {
    value: { product: 'ReactNative' },
  });
}
