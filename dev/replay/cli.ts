import { Option, program } from 'commander';
import { isInCountry } from '../../domain/places/country';
import {
  DEFAULT_PREFERENCES,
  preferencesSchema,
  SPEED_MARGINS,
  WARN_DISTANCES,
} from '../../domain/preferences/preferences';
import { ROADS_OPTION, type MapFiles } from '../../tools/cameras/mapFiles';
import { readCheckFile } from '../../tools/cameras/readCheckFile';
import { describeSkipped } from '../../tools/cameras/wording';
import { FileError } from '../../tools/files/fileError';
import { readTextFile } from '../../tools/files/readTextFile';
import { HECTOMETRES_OPTION } from '../../tools/hectometres/loadHectometres';
import { jsonLine, textLine } from './eventLines';
import { listenToDrive } from './listenToDrive';
import { parseTrack } from './parseTrack';

const TRACK_FORMATS =
  'A track is GPX, KML, or CSV with the columns time,lat,lng,speed,heading,accuracy.';

interface Options extends MapFiles {
  checks: string;
  track: string;
  distance: string;
  margin: string;
  anyRoad: boolean;
  sound: boolean;
  json: boolean;
}

const preferencesOf = ({ distance, margin, anyRoad, sound }: Options) =>
  preferencesSchema.parse({
    warnDistanceM: Number(distance) || distance,
    speedMarginKmh: Number(margin),
    roadSpeedAlert: anyRoad,
    voice: !sound,
  });

async function replay(options: Options): Promise<void> {
  const { checks, roads, skipped } = await readCheckFile(
    options.checks,
    options,
  );
  const { fixes, remark } = readTextFile(
    options.track,
    parseTrack,
    TRACK_FORMATS,
  );
  for (const line of describeSkipped(skipped)) {
    console.error(`${options.checks}: skipped ${line}`);
  }
  if (remark) {
    console.error(`${options.track}: ${remark}`);
  }
  const hasBorder = fixes.some(isInCountry);
  if (!hasBorder) {
    console.error(
      `${options.track}: never enters the Netherlands, so it is replayed without the border. The app gives no warnings there.`,
    );
  }
  const events = await listenToDrive(fixes, {
    checks,
    roads,
    preferences: preferencesOf(options),
    hasBorder,
  });
  const lineOf = options.json ? jsonLine : textLine;
  for (const event of events) {
    console.log(lineOf(event, fixes[0]?.at ?? 0));
  }
  if (!options.json) {
    const warnings = events.filter(({ kind }) => kind === 'warning');
    console.log(
      `Fixes: ${fixes.length}. Checks: ${checks.length}. Warnings: ${warnings.length}.`,
    );
  }
}

program
  .name('npm run replay --')
  .description(
    'Prints what the app would show, say and play on a recorded track.',
  )
  .requiredOption(
    '--checks <file>',
    'a camera file, which may hold mobile checks',
  )
  .requiredOption('--track <file>', 'a GPX, KML or CSV track')
  .addOption(ROADS_OPTION)
  .addOption(HECTOMETRES_OPTION)
  .addOption(
    new Option('--distance <metres>', 'the warning distance')
      .choices(WARN_DISTANCES.map(String))
      .default(String(DEFAULT_PREFERENCES.warnDistanceM)),
  )
  .addOption(
    new Option('--margin <km/h>', 'how far over the limit stays quiet')
      .choices(SPEED_MARGINS.map(String))
      .default(String(DEFAULT_PREFERENCES.speedMarginKmh)),
  )
  .option(
    '--any-road',
    'alert to speeding on any road with a known limit',
    false,
  )
  .option('--sound', 'warn with tones in place of the voice', false)
  .option('--json', 'print one JSON object a line', false)
  .action(async (options: Options) => {
    try {
      await replay(options);
    } catch (error) {
      if (error instanceof FileError) {
        program.error(error.message);
      }
      throw error;
    }
  })
  .parseAsync();
