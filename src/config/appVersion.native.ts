/** Set by metro.config.js: an import would bring all of package.json along. */
export const APP_VERSION = process.env.APP_VERSION!;
