import { readdirSync, readFileSync } from 'node:fs';

export const read = (file: string) => readFileSync(file, 'utf8');

const servicesCode = readdirSync('src/services', { recursive: true })
  .map(String)
  .filter(file => file.endsWith('.ts'))
  .map(file => read(`src/services/${file}`))
  .join('\n');

/** The names of one kind that the adapters use. */
export function namesInServices(kind: RegExp): string[] {
  const names = [...new Set(servicesCode.match(kind))].sort();
  expect(names).not.toEqual([]);
  return names;
}

export const COMPLETE_SETTINGS = {
  FIREBASE_PROJECT_ID: 'demo-kiekuit',
  FIREBASE_API_KEY: 'firebase-key',
  ANDROID_MAPS_API_KEY: 'android-key',
  IOS_MAPS_API_KEY: 'ios-key',
  BUILD_NUMBER: '7',
  PRIVACY_POLICY_URL: 'https://example.com/privacy',
  ANDROID_KEYSTORE_FILE: 'package.json',
  ANDROID_KEYSTORE_PASSWORD: 'store-secret',
  ANDROID_KEY_ALIAS: 'upload',
  ANDROID_KEY_PASSWORD: 'key-secret',
  IOS_TEAM_ID: 'ABCDE12345',
};
