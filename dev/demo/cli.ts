import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';
import { program } from 'commander';
import { interruptionSignal } from '../../test/emulator/interruption';
import { loadCameraFile } from '../../tools/cameras/loadCameraFile';
import { ROADS_OPTION, type MapFiles } from '../../tools/cameras/mapFiles';
import {
  HECTOMETRES_OPTION,
  loadHectometres,
} from '../../tools/hectometres/loadHectometres';
import { readRoadFile } from '../../tools/roads/readRoadFile';
import { openRadioLink } from '../preview/server/radioLink';
import { startPreview } from '../preview/server/startPreview';
import { madeUpRoads } from '../seed/madeUpRoads';
import { demoEndpoints } from './demoEndpoints';
import { planCommute, planRoutes } from './planRoutes';

const USUAL_PORT = 5180;

type Files = MapFiles & { cameras?: string };

/** Made-up roads would mislead beside real cameras, so those get none. */
async function readFiles(files: Files) {
  if (files.cameras) {
    return loadCameraFile(files.cameras, files);
  }
  const withHectometres = loadHectometres(files.hectometres);
  const real = files.roads ? await readRoadFile(files.roads) : null;
  return { roads: withHectometres(real) ?? madeUpRoads(), cameras: undefined };
}

async function runDemo(files: Files) {
  const { cameras, roads } = await readFiles(files);
  console.log('Building the app and starting the emulators…');
  const { site, url, stop } = await startPreview(
    USUAL_PORT,
    roads ?? undefined,
  );
  const { seedDemo } = await import('../seed/seedDemo');
  const { checks, logins } = await seedDemo(roads, cameras);
  const { keepSchedule } = await import('../../test/emulator/schedule');
  void keepSchedule();
  const link = await openRadioLink();
  const dataLabel = files.cameras
    ? `${checks.length} cameras from ${path.basename(files.cameras)}`
    : `${checks.length} made-up checks, none of them real`;
  const world = { checks, roads, now: Date.now() };
  const [commute, short] = [planCommute(world), planRoutes(world)];
  // The car sets off on the first, and a newcomer wants to see a warning soon.
  const routes = cameras ? [...commute, ...short] : [...short, ...commute];
  site.use(
    demoEndpoints(
      {
        runId: randomUUID(),
        dataLabel,
        emulators: link.addresses,
        routes,
        logins,
      },
      link,
    ),
  );

  console.log(
    `Seeded ${dataLabel}.\n\nKiekuit is at ${url}\n\nCtrl-C stops it.`,
  );
  await once(interruptionSignal(), 'abort');
  console.log('\nStopping the emulators…');
  link.close();
  await stop();
}

program
  .name('npm run demo --')
  .description('Runs the app in a browser, against local Firebase emulators.')
  .option('--cameras <file>', 'import this file instead of made-up checks')
  .addOption(ROADS_OPTION)
  .addOption(HECTOMETRES_OPTION)
  .action(runDemo)
  .parseAsync()
  .catch((error: Error) => program.error(error.message));
