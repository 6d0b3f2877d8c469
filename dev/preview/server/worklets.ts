import { hash, randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { transformAsync } from '@babel/core';
import { version } from 'react-native-worklets/package.json';
import type { Plugin } from 'vite';

/** Babel takes most of a build's time, over libraries that seldom change. */
const CACHE = path.resolve('node_modules/.cache/worklets', version);

async function compile(code: string, filename: string, cached: string) {
  const result = await transformAsync(code, {
    filename,
    configFile: false,
    parserOpts: { plugins: ['jsx'] },
    plugins: ['react-native-worklets/plugin'],
  });
  const compiled = result?.code ?? code;
  // A simultaneous build must never read half a file.
  const draft = path.join(CACHE, randomUUID());
  await mkdir(CACHE, { recursive: true });
  await writeFile(draft, compiled);
  await rename(draft, cached);
  return compiled;
}

/** Without it, animations silently stand still. */
export const worklets: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: /\.[jt]sx?$/,
      code: /react-native-reanimated|["']worklet["']/,
    },
    handler(code, filename) {
      const cached = path.join(CACHE, hash('sha256', code));
      return readFile(cached, 'utf8').catch(() =>
        compile(code, filename, cached),
      );
    },
  },
};
