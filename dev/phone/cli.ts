import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { Argument, program } from 'commander';
import { LOOPBACK } from '../../test/emulator/ports';
import {
  startEmulators,
  type Emulators,
} from '../../test/emulator/startEmulators';
import type { EmulatorAddresses } from '../preview/emulatedFirebase';
import { madeUpRoads } from '../seed/madeUpRoads';

const METRO_CONFIG = 'dev/phone/metro.config.js';

async function run(command: string) {
  const child = spawn(command, { shell: true, stdio: 'inherit' });
  const [exitCode] = await once(child, 'exit');
  if (exitCode) {
    throw new Error(`${command} failed.`);
  }
}

const portOf = (address: string) => Number(address.split(':')[1]);

const addressesOf = ({ env }: Emulators): EmulatorAddresses => ({
  projectId: env.GCLOUD_PROJECT,
  host: LOOPBACK,
  ports: {
    auth: portOf(env.FIREBASE_AUTH_EMULATOR_HOST),
    firestore: portOf(env.FIRESTORE_EMULATOR_HOST),
    functions: portOf(env.FUNCTIONS_EMULATOR_HOST),
  },
});

/** The iOS simulator shares this machine's loopback; adb lends it to a phone. */
async function install(platform: string, { ports }: EmulatorAddresses) {
  await run(`npm run ${platform} -- --no-packager`);
  if (platform === 'android') {
    for (const port of Object.values(ports)) {
      await run(`adb reverse tcp:${port} tcp:${port}`);
    }
  }
}

async function serve(emulators: Emulators, platform?: string) {
  const addresses = addressesOf(emulators);
  Object.assign(process.env, emulators.env, {
    EMULATOR_ADDRESSES: JSON.stringify(addresses),
    FIREBASE_PROJECT_ID: addresses.projectId,
    FIREBASE_API_KEY: 'emulator',
  });
  const { seedDemo } = await import('../seed/seedDemo');
  const { checks, logins } = await seedDemo(madeUpRoads());
  if (platform) {
    await install(platform, addresses);
  }
  console.log(`Seeded ${checks.length} made-up checks and these logins:`);
  console.table(logins, ['label', 'email', 'password']);
  console.log('Reload the app once Metro is ready. Ctrl-C stops everything.');
  await run(`npm start -- --host ${LOOPBACK} --config ${METRO_CONFIG}`);
}

program
  .name('npm run phone --')
  .description('Serves a debug build against local Firebase emulators.')
  .addArgument(
    new Argument('[platform]', 'build and install it first').choices([
      'android',
      'ios',
    ]),
  )
  .action(async (platform?: string) => {
    console.log('Starting the emulators…');
    const emulators = await startEmulators();
    await serve(emulators, platform).finally(emulators.stop);
  })
  .parseAsync()
  .catch((error: Error) => program.error(error.message));
