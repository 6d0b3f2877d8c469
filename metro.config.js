const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const dotenv = require('dotenv');
const { BUNDLED_SETTINGS } = require('./tools/settings/bundled');

dotenv.config({ path: path.join(__dirname, '.env'), quiet: true });

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel writes the settings into the code, so other settings need another cache.
  cacheVersion: BUNDLED_SETTINGS.map(name => process.env[name]).join(),
});
