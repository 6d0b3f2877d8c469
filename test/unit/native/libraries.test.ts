import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { dependencies } from '../../../package.json';
import { read } from './projectFiles';

test('every library with native code is linked on both platforms', () => {
  const config = JSON.parse(
    execFileSync(process.execPath, [
      'node_modules/react-native/cli.js',
      'config',
    ]).toString(),
  );
  const linked = Object.values<any>(config.dependencies)
    .filter(({ platforms }) => platforms.android && platforms.ios)
    .map(({ name }) => name);
  expect(linked).toContain('react-native-tts');
  expect(linked).toEqual(
    Object.keys(dependencies).filter(name =>
      existsSync(`node_modules/${name}/android/src`),
    ),
  );
});

test.each(readdirSync('patches'))('%s is applied to its version', patch => {
  const parts = patch.replace('.patch', '').split('+');
  expect(dependencies[parts.slice(0, -1).join('/')]).toBe(parts.at(-1));

  for (const diff of read(`patches/${patch}`)
    .split(/^diff .*/m)
    .slice(1)) {
    const [header, ...hunks] = diff.split(/^@@.*\n/m);
    const installed = read(header.match(/^\+\+\+ b\/(.+)/m)![1]);
    const patched = hunks.map(hunk => hunk.replace(/^-.*\n|^[+ ]/gm, ''));
    expect(patched.filter(lines => !installed.includes(lines))).toEqual([]);
  }
});

test.each([
  [
    'react-native-tts/android/src/main/java/net/no_mad/tts/TextToSpeechModule.java',
    'USAGE_ASSISTANCE_NAVIGATION_GUIDANCE',
  ],
  [
    'react-native-sound/android/src/main/java/com/zmxv/RNSound/Sound.kt',
    'USAGE_ASSISTANCE_NAVIGATION_GUIDANCE',
  ],
  [
    'react-native-tts/ios/TextToSpeech/TextToSpeech.m',
    /ModeVoicePrompt\s+options:\w+DuckOthers \| \w+InterruptSpokenAudio/,
  ],
  [
    'react-native-sound/ios/RNSound.mm',
    /ModeVoicePrompt\s+options:\w+DuckOthers \| \w+InterruptSpokenAudio/,
  ],
])('%s plays as navigation guidance', (file, usage) => {
  expect(read(`node_modules/${file}`)).toMatch(usage);
});

test("Android's map starts one renderer, however often it is attached", () => {
  const source = read(
    'node_modules/react-native-maps/android/src/main/java/com/rnmaps/maps/MapView.java',
  );
  expect(source.match(/super\.onCreate\(/g)).toHaveLength(1);
  expect(source).toMatch(
    /if \(!created\) \{\s+created = true;\s+super\.onCreate/,
  );
});
