import { Option, program } from 'commander';
import type { WarnDistance } from '../../domain/drive/drive.types';
import { ROADS_OPTION, type MapFiles } from '../../tools/cameras/mapFiles';
import { readCheckFile } from '../../tools/cameras/readCheckFile';
import { describeSkipped } from '../../tools/cameras/wording';
import { FileError } from '../../tools/files/fileError';
import { readTextFile } from '../../tools/files/readTextFile';
import { driveThrough } from '../drives/driveThrough';
import { jsonLine, textLine } from './eventLines';
import { parseTrack } from './parseTrack';

const TRACK_FORMATS =
  'A track is GPX, or CSV with the columns time,lat,lng,speed,heading,accuracy.';

const DISTANCES = {
  300: 300,
  500: 500,
  1000: 1000,
  auto: 'auto',
} satisfies Record<WarnDistance, WarnDistance>;

interface Options extends MapFiles {
  checks: string;
  track: string;
  distance: keyof typeof DISTANCES;
  json: boolean;
}

async function replay(options: Options): Promise<void> {
  const { checks, skipped } = await readCheckFile(options.checks, options);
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
  const { events } = driveThrough(fixes, checks, {
    warnDistanceM: DISTANCES[options.distance],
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
  .description('Drives a recorded track through the app’s own warning code.')
  .requiredOption(
    '--checks <file>',
    'a camera file, which may hold mobile checks',
  )
  .requiredOption('--track <file>', 'a GPX or CSV track')
  .addOption(ROADS_OPTION)
  .addOption(
    new Option('--distance <metres>', 'the warning distance')
      .choices(Object.keys(DISTANCES))
      .default('500'),
  )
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
