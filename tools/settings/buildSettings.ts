import { existsSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { version } from '../../package.json';

type Variables = Record<string, string | undefined>;

const text = z.string('is missing');
const apiKey = text.regex(
  /^[\w-]+$/,
  'holds more than letters, digits, - and _',
);
const buildNumber = text.regex(
  /^[1-9]\d{0,8}$/,
  'is not a whole number above 0',
);
const teamId = text.regex(/^[A-Z\d]{10}$/, 'is not ten capitals and digits');

const everyBuild = z.object({
  FIREBASE_PROJECT_ID: text.regex(/^[a-z][a-z\d-]+$/, 'is not a project id'),
  FIREBASE_API_KEY: apiKey,
  BUILD_NUMBER: buildNumber.default('1'),
});

const everyRelease = {
  BUILD_NUMBER: buildNumber,
  PRIVACY_POLICY_URL: text.pipe(
    z.url({ protocol: /^https$/, error: 'is not an https:// address' }),
  ),
};

const androidDebug = everyBuild.extend({ ANDROID_MAPS_API_KEY: apiKey });
const androidRelease = androidDebug.extend({
  ...everyRelease,
  ANDROID_KEYSTORE_FILE: text
    .refine(existsSync, 'names no file')
    .transform(file => path.resolve(file)),
  ANDROID_KEYSTORE_PASSWORD: text,
  ANDROID_KEY_ALIAS: text,
  ANDROID_KEY_PASSWORD: text,
});

const iosDebug = everyBuild.extend({
  IOS_MAPS_API_KEY: apiKey,
  IOS_TEAM_ID: teamId.default(''),
});
const iosRelease = iosDebug.extend({
  ...everyRelease,
  IOS_TEAM_ID: teamId,
});

function settingsFrom<Settings extends z.output<typeof everyBuild>>(
  variables: Variables,
  schema: z.ZodType<Settings>,
) {
  const filledIn = Object.entries(variables).filter(([, value]) => value);
  const { data, error } = schema.safeParse(Object.fromEntries(filledIn));
  if (error) {
    throw new Error(
      [
        'Kiekuit cannot be built with these settings:',
        ...error.issues.map(issue => `  ${issue.path.join()} ${issue.message}`),
        'Copy .env.example to .env and fill it in (see docs/phones.md).',
      ].join('\n'),
    );
  }
  const linkHost = `${data.FIREBASE_PROJECT_ID}.firebaseapp.com`;
  return { ...data, VERSION: version, LINK_HOST: linkHost };
}

export const androidSettings = (variables: Variables, isRelease: boolean) =>
  settingsFrom(variables, isRelease ? androidRelease : androidDebug);

/**
 * Xcode hands its settings to scripts as variables. These have other names than
 * those in .env, or an old value would win over a new one.
 */
export function xcconfig(variables: Variables, isRelease: boolean): string {
  const settings = settingsFrom(variables, isRelease ? iosRelease : iosDebug);
  return `// Written from .env by "npm run settings -- ios".
MARKETING_VERSION = ${settings.VERSION}
CURRENT_PROJECT_VERSION = ${settings.BUILD_NUMBER}
DEVELOPMENT_TEAM = ${settings.IOS_TEAM_ID}
KIEKUIT_LINK_HOST = ${settings.LINK_HOST}
KIEKUIT_MAPS_KEY = ${settings.IOS_MAPS_API_KEY}
`;
}
