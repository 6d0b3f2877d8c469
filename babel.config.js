const { BUNDLED_SETTINGS } = require('./tools/settings/bundled');

const inlineSettings = [
  'transform-inline-environment-variables',
  { include: BUNDLED_SETTINGS },
];

module.exports = api => ({
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // Tests read the variables as they run, so Jest caches no old value.
    ...(api.env('test') ? [] : [inlineSettings]),
    // zod uses `export * as`, which the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
});
