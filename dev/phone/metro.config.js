const { mergeConfig } = require('@react-native/metro-config');
// eslint-disable-next-line import-x/no-restricted-paths -- it extends the root config
const appConfig = require('../../metro.config');

const APP_ENTRY = require.resolve('../../index.js');

/** The app as it ships, except that its entry opens the emulators. */
module.exports = mergeConfig(appConfig, {
  cacheVersion: `${appConfig.cacheVersion},${process.env.EMULATOR_ADDRESSES}`,
  resolver: {
    resolveRequest: (context, name, platform) =>
      context.resolveRequest(
        context,
        context.originModulePath === APP_ENTRY
          ? name.replace('src/api/firebaseClients', 'dev/phone/firebaseClients')
          : name,
        platform,
      ),
  },
});
