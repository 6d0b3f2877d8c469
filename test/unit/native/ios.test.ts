import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { parse as parseProject } from '@bacons/xcode/json';
import { parse as parsePlist } from 'plist';
import sharp from 'sharp';
import { name as appName } from '../../../app.json';
import { xcconfig } from '../../../tools/settings/buildSettings';
import { COMPLETE_SETTINGS, namesInServices, read } from './projectFiles';

const APP = 'ios/Kiekuit';
const info: any = parsePlist(read(`${APP}/Info.plist`));
const entitlements = parsePlist(read(`${APP}/Kiekuit.entitlements`));
const appDelegate = read(`${APP}/AppDelegate.swift`);
const podfile = read('ios/Podfile');
const { objects, rootObject }: any = parseProject(
  read(`${APP}.xcodeproj/project.pbxproj`),
);
const project = objects[rootObject];
const target = objects[project.targets[0]];
const phases = target.buildPhases.map(id => objects[id]);

const configurationsOf = owner =>
  objects[owner.buildConfigurationList].buildConfigurations.map(
    id => objects[id],
  );

function pathOf(id: string): string {
  const parent = Object.keys(objects).find(other =>
    objects[other].children?.includes(id),
  );
  return path.posix.join(
    parent ? pathOf(parent) : 'ios',
    objects[id].path ?? '',
  );
}

const USAGE_KEYS = {
  LocationAccuracy: 'NSLocationTemporaryUsageDescriptionDictionary',
  LocationAlways: 'NSLocationAlwaysAndWhenInUseUsageDescription',
  LocationWhenInUse: 'NSLocationWhenInUseUsageDescription',
};

test('each permission that the app uses has its handler and its reason', () => {
  const plain = (name: string) => name.replaceAll('_', '').toLowerCase();
  const used = namesInServices(/(?<=PERMISSIONS\.IOS\.)\w+|LocationAccuracy/g);
  const handlers = podfile
    .match(/setup_permissions\(%w\[(.+)\]/)![1]
    .split(' ');
  expect(handlers.map(plain).sort()).toEqual(used.map(plain).sort());
  expect(handlers.filter(handler => !info[USAGE_KEYS[handler]])).toEqual([]);
});

test('the reasons are given in English and in Dutch', () => {
  const [english, dutch] = ['en', 'nl'].map(language =>
    Object.fromEntries(
      [
        ...read(`${APP}/${language}.lproj/InfoPlist.strings`).matchAll(
          /^"(\w+)" = "([^"]+)";/gm,
        ),
      ].map(([, key, text]) => [key, text]),
    ),
  );
  expect(english).toEqual({
    [USAGE_KEYS.LocationAlways]: info[USAGE_KEYS.LocationAlways],
    [USAGE_KEYS.LocationWhenInUse]: info[USAGE_KEYS.LocationWhenInUse],
    ...info[USAGE_KEYS.LocationAccuracy],
  });
  expect(Object.keys(dutch)).toEqual(Object.keys(english));
});

test('warnings work with the screen off, in landscape and through a Focus', () => {
  expect(info.UIBackgroundModes).toEqual(['audio', 'location']);
  expect(info.UISupportedInterfaceOrientations).toContain(
    'UIInterfaceOrientationLandscapeLeft',
  );
  expect(
    entitlements['com.apple.developer.usernotifications.time-sensitive'],
  ).toBe(true);
});

test('the sign-in link reaches the registered app', () => {
  expect(entitlements['com.apple.developer.associated-domains']).toEqual([
    'applinks:$(KIEKUIT_LINK_HOST)',
  ]);
  for (const { buildSettings } of configurationsOf(target)) {
    expect(buildSettings).toMatchObject({
      CODE_SIGN_ENTITLEMENTS: 'Kiekuit/Kiekuit.entitlements',
      PRODUCT_BUNDLE_IDENTIFIER: 'nl.kiekuit.app',
    });
  }
  expect(appDelegate).toMatch(/RCTLinkingManager\.application\([^)]+continue:/);
  expect(appDelegate).toContain(`withModuleName: "${appName}"`);
});

test('the app has a scene, which hands a launching link to React Native', () => {
  const [{ UISceneDelegateClassName }] =
    info.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;
  const [, linkKey] = read(
    'node_modules/react-native/Libraries/LinkingIOS/RCTLinkingManager.mm',
  ).match(/userActivityDictionary\[@("\w+")\]/)!;

  expect(appDelegate).toContain(
    `class ${UISceneDelegateClassName.split('.')[1]}: UIResponder, UIWindowSceneDelegate`,
  );
  expect(appDelegate).toContain(linkKey);
});

test('Google Maps is linked and gets its key', () => {
  expect(podfile).toMatch(
    /pod 'react-native-maps\/Google'.+use_native_modules!/s,
  );
  expect(appDelegate).toMatch(/"GMSApiKey".+\s+GMSServices\.provideAPIKey/);
  expect(info.GMSApiKey).toBe('$(KIEKUIT_MAPS_KEY)');
});

test('the settings are checked in each build, and nothing overrides them', () => {
  const names = xcconfig(COMPLETE_SETTINGS, true).match(/^\w+/gm)!;
  expect(
    configurationsOf(project).map(each =>
      pathOf(each.baseConfigurationReference),
    ),
  ).toEqual(['ios/Settings.xcconfig', 'ios/Settings.xcconfig']);
  for (const { buildSettings } of [project, target].flatMap(configurationsOf)) {
    expect(names.filter(name => name in buildSettings)).toEqual([]);
  }
  expect(phases.map(phase => phase.shellScript).join()).toContain(
    'check-settings.sh',
  );
});

test('the app carries its tones, texts, privacy manifest and icon font', () => {
  const resources = phases
    .find(phase => phase.isa === 'PBXResourcesBuildPhase')
    .files.map(id => objects[id].fileRef)
    .flatMap(id => objects[id].children ?? id)
    .map(pathOf);
  expect(resources.filter(file => !existsSync(file))).toEqual([]);
  expect(resources).toEqual(
    expect.arrayContaining([
      ...readdirSync(`${APP}/Tones`).map(tone => `${APP}/Tones/${tone}`),
      `${APP}/nl.lproj/InfoPlist.strings`,
      `${APP}/PrivacyInfo.xcprivacy`,
    ]),
  );
  expect(info.UIAppFonts).toEqual(
    readdirSync('node_modules/@react-native-vector-icons/material-icons/fonts'),
  );
});

test('the icon is one that the App Store accepts', async () => {
  const icon = sharp(`${APP}/Images.xcassets/AppIcon.appiconset/icon.png`);
  expect(await icon.metadata()).toMatchObject({
    width: 1024,
    height: 1024,
    hasAlpha: false,
  });
});
