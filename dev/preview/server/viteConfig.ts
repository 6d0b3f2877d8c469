import path from 'node:path';
import type { InlineConfig, Plugin } from 'vite';
import { worklets } from './worklets';

const ROOT = path.resolve('dev/preview');
const PLATFORM = path.join(ROOT, 'phone/platform');

/** Each package's web build, and our file that adds to it. */
const EXTENDED: Record<string, { web: string; ours: string }> = {
  'react-native': { web: 'react-native-web', ours: 'reactNative.ts' },
  'react-native-safe-area-context': {
    web: 'react-native-safe-area-context',
    ours: 'safeArea.tsx',
  },
};

const phonePlatform: Plugin = {
  name: 'phone-platform',
  enforce: 'pre',
  resolveId: {
    filter: { id: new RegExp(`^(${Object.keys(EXTENDED).join('|')})$`) },
    handler(name, importer = '') {
      const { web, ours } = EXTENDED[name]!;
      const isOurs = path.resolve(importer, '..') === PLATFORM;
      return this.resolve(isOurs ? web : path.join(PLATFORM, ours), importer);
    },
  },
};

const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js'];

export const viteConfig = (outDir: string): InlineConfig => ({
  configFile: false,
  envDir: false,
  root: ROOT,
  appType: 'mpa',
  logLevel: 'error',
  plugins: [phonePlatform, worklets],
  define: {
    __DEV__: 'false',
    global: 'globalThis',
    'process.env.PRIVACY_POLICY_URL': JSON.stringify('/en/privacy.html'),
  },
  resolve: {
    alias: { 'react-native-maps': path.resolve('dev/map/index.tsx') },
    extensions: [
      ...EXTENSIONS.map(end => `.web${end}`),
      ...EXTENSIONS,
      '.json',
    ],
  },
  build: {
    outDir,
    emptyOutDir: true,
    reportCompressedSize: false,
    rolldownOptions: {
      input: ['index.html', 'phone.html'].map(page => path.join(ROOT, page)),
      moduleTypes: { '.js': 'jsx' },
      output: { keepNames: true },
    },
  },
});
