import { readdirSync } from 'node:fs';
import { XMLParser } from 'fast-xml-parser';
import { name as appName } from '../../../app.json';
import { palettes } from '../../../src/theme/palettes';
import { androidSettings } from '../../../tools/settings/buildSettings';
import { COMPLETE_SETTINGS, namesInServices, read } from './projectFiles';

const MAIN = 'android/app/src/main';
const gradle = read('android/app/build.gradle');
const manifestText = read(`${MAIN}/AndroidManifest.xml`);
const { manifest } = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
}).parse(manifestText, true);
const { application } = manifest;

test('the manifest asks for the permissions that the app uses, and no more', () => {
  const asked = manifest['uses-permission']
    .filter(({ node }) => node !== 'remove')
    .map(({ name }) => name.replace('android.permission.', ''));
  expect(asked.sort()).toEqual([
    ...namesInServices(/ACCESS_\w+_LOCATION/g),
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'POST_NOTIFICATIONS',
  ]);
  expect(manifest['uses-permission']).toContainEqual({
    name: 'android.permission.SCHEDULE_EXACT_ALARM',
    node: 'remove',
  });
});

test("Notifee's service has the type that the app starts it with", () => {
  const types = namesInServices(/(?<=FOREGROUND_SERVICE_TYPE_)\w+/g);
  expect(application.service).toMatchObject({
    name: 'app.notifee.core.ForegroundService',
    foregroundServiceType: types.join('|').toLowerCase(),
    replace: 'android:foregroundServiceType',
  });
});

test('speech engines can be found', () => {
  expect(manifest.queries.intent.action.name).toBe(
    'android.intent.action.TTS_SERVICE',
  );
});

test('the sign-in link opens the one activity', () => {
  expect(application.activity.launchMode).toBe('singleTask');
  expect(application.activity['intent-filter']).toContainEqual(
    expect.objectContaining({
      autoVerify: 'true',
      data: {
        scheme: 'https',
        host: '${linkHost}',
        pathPrefix: '/__/auth/links',
      },
    }),
  );
  const [, applicationId] = gradle.match(/applicationId "(.+)"/)!;
  expect(read('src/api/accounts.ts')).toContain(`'${applicationId}'`);
});

test('Gradle reads settings that exist, and signing stays out of the app', () => {
  const readFrom = (variable: string) =>
    gradle.match(new RegExp(`(?<=${variable}\\.)(?!PROBLEM)\\w+`, 'g'))!;
  const given = isRelease =>
    Object.keys(androidSettings(COMPLETE_SETTINGS, isRelease));
  expect(readFrom('appSettings').sort()).toEqual(given(false).sort());
  expect(given(true)).toEqual(
    expect.arrayContaining(readFrom('releaseSettings')),
  );
  expect(given(false).join()).not.toMatch(/PASSWORD|KEYSTORE/);
  expect(application['meta-data']).toEqual({
    name: 'com.google.android.geo.API_KEY',
    value: '${mapsKey}',
  });
  expect(gradle.match(/(?<=Placeholders\[")\w+(?="\] = appSettings)/g)).toEqual(
    ['mapsKey', 'linkHost'],
  );
});

test('every resource that is named exists', () => {
  const files = readdirSync(`${MAIN}/res`, { recursive: true }).map(String);
  const xml = files
    .filter(file => file.endsWith('.xml'))
    .reduce((all, file) => all + read(`${MAIN}/res/${file}`), manifestText);
  const missing = [...xml.matchAll(/@(\w+)\/(?!abc_)(\w+)/g)].filter(
    ([, type, name]) =>
      !xml.includes(`<${type} name="${name}"`) &&
      !files.some(file => file.startsWith(type) && file.includes(`${name}.`)),
  );
  expect(missing.map(([reference]) => reference)).toEqual([]);
  expect(xml).toContain(`<color name="navy">${palettes.light.hero}<`);
});

test('the activity shows the registered app, and survives being restored', () => {
  const activity = read(`${MAIN}/java/nl/kiekuit/app/MainActivity.kt`);
  expect(activity).toContain(`getMainComponentName(): String = "${appName}"`);
  expect(activity).toMatch(/RNScreensFragmentFactory\(\)\s+super\.onCreate/);
});
