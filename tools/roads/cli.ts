import { program } from 'commander';
import {
  HECTOMETRES_OPTION,
  loadHectometres,
} from '../hectometres/loadHectometres';
import { targetProject } from '../targetProject';
import { describeRoads, summariseRoads } from './summary';
import { readRoadFile } from './readRoadFile';

interface Options {
  hectometres?: string;
}

async function load(path: string, { hectometres }: Options) {
  const withHectometres = loadHectometres(hectometres);
  const roads = withHectometres(await readRoadFile(path));
  console.log(describeRoads(summariseRoads(roads)));
  return roads;
}

program
  .name('npm run roads --')
  .description('Manages the road map, which is read from a .osm.pbf extract.');

program
  .command('check <file>')
  .description('show what an import would hold; needs no server')
  .addOption(HECTOMETRES_OPTION)
  .action(async (path: string, options: Options) => {
    await load(path, options);
  });

program
  .command('import <file>')
  .description("publish the file's main roads to every phone")
  .addOption(HECTOMETRES_OPTION)
  .option('--allow-smaller', 'publish even if many roads would be lost', false)
  .action(
    async (path: string, options: Options & { allowSmaller: boolean }) => {
      // Before the minutes that reading takes.
      const project = targetProject();
      const roads = await load(path, options);
      // Loaded when needed, so that `check` starts without Firebase.
      const { publishRoads } = await import('./publishRoads');
      const { isNew, parts } = await publishRoads(roads, options);
      console.log(
        isNew
          ? `Published to ${project}. Parts: ${parts}.`
          : `${project} has these roads already: nothing was written.`,
      );
    },
  );

program.parseAsync().catch((error: Error) => program.error(error.message));
