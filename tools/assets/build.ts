import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import {
  adaptiveLayer,
  bareMark,
  roundIcon,
  squareIcon,
  whiteSilhouette,
} from './icons';
import { leadInWav, MELODIES, wavOf } from './tones';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Kiekuit';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LAUNCH_MARK_POINTS = 156;

type Asset = [file: string, content: Uint8Array | Promise<Uint8Array>];

const androidImages = ([density, scale]: [string, number]): Asset[] => {
  const mipmap = `${ANDROID}/mipmap-${density}`;
  const drawable = `${ANDROID}/drawable-${density}`;
  return [
    [`${mipmap}/ic_launcher.png`, roundIcon(48 * scale)],
    [`${mipmap}/ic_launcher_foreground.png`, adaptiveLayer(108 * scale)],
    [`${drawable}/ic_notification.png`, whiteSilhouette(24 * scale)],
    [`${drawable}/launch_mark.png`, bareMark(LAUNCH_MARK_POINTS * scale)],
  ];
};

const iosLaunchMark = (scale: number): Asset => [
  `${IOS}/Images.xcassets/LaunchMark.imageset/mark@${scale}x.png`,
  bareMark(LAUNCH_MARK_POINTS * scale),
];

const tonesIn = (folder: string): Asset[] => [
  [`${folder}/tone_lead_in.wav`, leadInWav()],
  ...Object.entries(MELODIES).map(([name, melody]): Asset => [
    `${folder}/tone_${name}.wav`,
    wavOf(melody),
  ]),
];

const assets: Asset[] = [
  ...Object.entries(DENSITIES).flatMap(androidImages),
  ['android/app/src/main/ic_launcher-playstore.png', squareIcon(512)],
  [`${IOS}/Images.xcassets/AppIcon.appiconset/icon.png`, squareIcon(1024)],
  ...[2, 3].map(iosLaunchMark),
  ...[`${ANDROID}/raw`, `${IOS}/Tones`].flatMap(tonesIn),
];

async function save([file, content]: Asset) {
  await mkdir(path.dirname(file), { recursive: true });
  await writeFile(file, await content);
}

void Promise.all(assets.map(save)).then(() =>
  console.log(`Wrote ${assets.length} files under android/ and ios/.`),
);
