import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';
import { program } from 'commander';
import { interruptionSignal } from '../../test/emulator/interruption';
import { loadCameraFile } from '../../tools/cameras/loadCameraFile';
import { openRadioLink } from '../preview/server/radioLink';
import { startPreview } from '../preview/server/startPreview';
import { demoEndpoints } from './demoEndpoints';
import { planRoutes } from './planRoutes';

const USUAL_PORT = 5180;

async function runDemo({ cameras: file }: { cameras?: string }) {
  const cameras =
    file === undefined ? undefined : (await loadCameraFile(file)).cameras;
  console.log('Building the app and starting the emulators…');
  const { site, url, stop } = await startPreview(USUAL_PORT);
  const { seedDemo } = await import('../seed/seedDemo');
  const { checks, logins } = await seedDemo(cameras);
  const link = await openRadioLink();
  const dataLabel = file
    ? `${checks.length} cameras from ${path.basename(file)}`
    : `${checks.length} made-up checks, none of them real`;
  const routes = planRoutes(checks, Date.now());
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
  .action(runDemo)
  .parseAsync()
  .catch((error: Error) => program.error(error.message));
