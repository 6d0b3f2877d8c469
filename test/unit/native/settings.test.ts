import path from 'node:path';
import { parse } from 'dotenv';
import { version } from '../../../package.json';
import { firebaseOptions } from '../../../src/config/firebaseOptions';
import {
  androidSettings,
  xcconfig,
} from '../../../tools/settings/buildSettings';
import { COMPLETE_SETTINGS, read } from './projectFiles';

const example = parse(read('.env.example'));

function buildBothReleases(changes: object) {
  androidSettings({ ...COMPLETE_SETTINGS, ...changes }, true);
  xcconfig({ ...COMPLETE_SETTINGS, ...changes }, true);
}

test('.env.example lists every setting, and holds no value', () => {
  expect(Object.keys(example)).toEqual(Object.keys(COMPLETE_SETTINGS));
  expect(Object.values(example).join('')).toBe('');
});

test.each(Object.keys(example))('a release stops without %s', name => {
  expect(() => buildBothReleases({ [name]: '' })).toThrow(`${name} is missing`);
});

test.each([
  ['FIREBASE_PROJECT_ID', 'demo-kiekuit.firebaseapp.com'],
  ['IOS_MAPS_API_KEY', '<your key>'],
  ['BUILD_NUMBER', '1.0.0'],
  ['PRIVACY_POLICY_URL', 'example.com/privacy'],
  ['ANDROID_KEYSTORE_FILE', 'nowhere.jks'],
  ['IOS_TEAM_ID', 'Kiekuit'],
])('a release stops at %s=%s', (name, value) => {
  expect(() => buildBothReleases({ [name]: value })).toThrow(name);
});

test('a debug build needs no signing, and is told all that it lacks at once', () => {
  expect(() => androidSettings(example, false)).toThrow(
    ':\n  FIREBASE_PROJECT_ID is missing\n  FIREBASE_API_KEY is missing\n  ANDROID_MAPS_API_KEY is missing\nCopy',
  );
});

test("both builds get package.json's version and the sign-in link's host", () => {
  expect(androidSettings(COMPLETE_SETTINGS, true)).toMatchObject({
    VERSION: version,
    LINK_HOST: 'demo-kiekuit.firebaseapp.com',
    ANDROID_KEYSTORE_FILE: path.resolve('package.json'),
  });
  expect(parse(xcconfig(COMPLETE_SETTINGS, true))).toEqual({
    MARKETING_VERSION: version,
    CURRENT_PROJECT_VERSION: '7',
    DEVELOPMENT_TEAM: 'ABCDE12345',
    KIEKUIT_LINK_HOST: 'demo-kiekuit.firebaseapp.com',
    KIEKUIT_MAPS_KEY: 'ios-key',
  });
});

test('a bundle made without settings says so when it starts', () => {
  const environment = jest.replaceProperty(process, 'env', {});
  expect(firebaseOptions).toThrow('FIREBASE_API_KEY');
  environment.restore();
});
