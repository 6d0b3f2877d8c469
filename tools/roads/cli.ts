import { program } from 'commander';
import { targetProject } from '../targetProject';
import { describeRoads, summariseRoads } from './summary';
import { readRoadFile } from './readRoadFile';

async function load(path: string) {
  const roads = await readRoadFile(path);
  console.log(describeRoads(summariseRoads(roads)));
  return roads;
}

program
  .name('npm run roads --')
  .description('Manages the road map, which is read from a .osm.pbf extract.');

program
  .command('check <file>')
  .description('show what an import would hold; needs no server')
  .action(async (path: string) => {
    await load(path);
  });

program
  .command('import <file>')
  .description("publish the file's main roads to every phone")
  .option('--allow-smaller', 'publish even if many roads would be lost', false)
  .action(async (path: string, options: { allowSmaller: boolean }) => {
    // Before the minutes that reading takes.
    const project = targetProject();
    const roads = await load(path);
    // Loaded when needed, so that `check` starts without Firebase.
    const { publishRoads } = await import('./publishRoads');
    const { isNew, parts } = await publishRoads(roads, options);
    console.log(
      isNew
        ? `Published to ${project}. Parts: ${parts}.`
        : `${project} has these roads already: nothing was written.`,
    );
  });

program.parseAsync().catch((error: Error) => program.error(error.message));
