const reactNative = require('@react-native/eslint-config/flat');
const {
  createTypeScriptImportResolver,
} = require('eslint-import-resolver-typescript');
const { importX } = require('eslint-plugin-import-x');
const noFolderCycle = require('./tools/lint/noFolderCycle');

const leaves = [
  'src/types',
  'src/config',
  'src/content',
  'src/theme',
  'src/utils',
];
const screenParts = [
  'src/components',
  'src/contexts',
  'src/hooks',
  'src/store',
];

/** What each folder may import, besides itself and `domain/`. */
const folderImports = {
  domain: [],
  server: [],
  tools: ['server'],
  dev: ['src', 'server', 'tools', 'test/emulator'],
  src: [],
  ...Object.fromEntries(
    leaves.map(leaf => [leaf, leaves.filter(other => other !== leaf)]),
  ),
  'src/api': leaves,
  'src/services': leaves,
  'src/store': leaves,
  'src/runtime': [...leaves, 'src/store'],
  'src/contexts': leaves,
  'src/hooks': [...leaves, 'src/store'],
  'src/components': [...leaves, 'src/contexts'],
  'src/screens': [...leaves, ...screenParts],
  'src/navigation': [...leaves, ...screenParts, 'src/screens'],
};

/** Packages that only one folder of the app may import. */
const packageHomes = {
  'src/api': ['firebase', 'firebase/*'],
  'src/components/maps': ['react-native-maps'],
  'src/services': [
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-community/geolocation',
    '@react-native-community/netinfo',
    '@sayem314/react-native-keep-awake',
    'jail-monkey',
    'react-native-localize',
    'react-native-permissions',
    'react-native-sound',
    'react-native-tts',
  ],
};

const packagesAwayFrom = folder => ({
  'no-restricted-imports': [
    'error',
    {
      patterns: Object.entries(packageHomes)
        .filter(([home]) => home !== folder)
        .map(([home, names]) => ({
          group: names.map(name => `/${name}`),
          message: `Import this in ${home}/ only.`,
        })),
    },
  ],
});

module.exports = [
  { ignores: ['android/', 'ios/', 'out/', '**/build/'] },
  ...reactNative,
  {
    plugins: {
      'import-x': importX,
      kiekuit: { rules: { 'no-folder-cycle': noFolderCycle } },
    },
    settings: {
      'import-x/resolver-next': [createTypeScriptImportResolver()],
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
    },
    rules: {
      'no-void': ['error', { allowAsStatement: true }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'kiekuit/no-folder-cycle': 'error',
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: Object.entries(folderImports).map(([folder, allowed]) => ({
            target: folder,
            from: '.',
            except: [
              ...new Set([folder, 'domain']),
              'node_modules',
              'app.json',
              'firestore.indexes.json',
              'package.json',
              ...allowed,
            ],
            message: 'docs/architecture.md lists what each folder may import.',
          })),
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['{domain,server,src}/**/*.{ts,tsx}'],
    rules: { 'no-console': ['error', { allow: ['warn', 'error'] }] },
  },
  {
    files: ['domain/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['*react*', '*firebase*', '@redux*', 'node:*'] },
      ],
    },
  },
  ...['src', ...Object.keys(packageHomes)].map(folder => ({
    files: [`${folder}/**/*.{ts,tsx}`],
    rules: packagesAwayFrom(folder),
  })),
];
