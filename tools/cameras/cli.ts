import { program } from 'commander';
import { withoutFileFacts } from '../../domain/cameras/listedCamera';
import { HECTOMETRES_OPTION } from '../hectometres/loadHectometres';
import type { ImportOptions } from './backendCommands';
import { loadCameraFile } from './loadCameraFile';
import { ROADS_OPTION, type MapFiles } from './mapFiles';
import { CAMERA_FORMATS } from './sources/entriesIn';
import { describeCamera, summariseFile } from './wording';

/** Loaded when needed, so that `check` starts without Firebase. */
const backend = () => import('./backendCommands');

async function check(path: string, options: MapFiles & { json: boolean }) {
  const file = await loadCameraFile(path, options);
  const lines = options.json
    ? file.cameras.map(camera => JSON.stringify(withoutFileFacts(camera)))
    : [...file.cameras.map(describeCamera), summariseFile(file)];
  console.log(lines.join('\n'));
}

program
  .name('npm run cameras --')
  .description(`Manages the catalogue of cameras. ${CAMERA_FORMATS}`);

program
  .command('check <file>')
  .description('show what an import would hold; needs no server')
  .addOption(ROADS_OPTION)
  .addOption(HECTOMETRES_OPTION)
  .option('--json', 'print one JSON object a line', false)
  .action(check);

program
  .command('import <file>')
  .description("add the file's new cameras and update its known ones")
  .addOption(ROADS_OPTION)
  .addOption(HECTOMETRES_OPTION)
  .option('--dry-run', 'show the plan and write nothing', false)
  .option('--retire-gone', 'retire the cameras that have left the file', false)
  .option('--force', 'retire them, however many they are', false)
  .action(async (path: string, options: ImportOptions & MapFiles) => {
    const file = await loadCameraFile(path, options);
    await (await backend()).importFile(file, options);
  });

program
  .command('export <file>')
  .description('write the cameras as CSV')
  .action(async (path: string) => (await backend()).exportFile(path));

program.parseAsync().catch((error: Error) => {
  console.error(error.message);
  // Exiting at once would cut a long list of skipped rows short in a pipe.
  process.exitCode = 1;
});
