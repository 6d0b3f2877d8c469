/** The only settings that may enter the JavaScript bundle. None is a secret. */
exports.BUNDLED_SETTINGS = [
  'APP_VERSION',
  'FIREBASE_API_KEY',
  'FIREBASE_PROJECT_ID',
  'PRIVACY_POLICY_URL',
];
