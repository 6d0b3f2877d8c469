import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, open, readFile, rm } from 'node:fs/promises';
import type { Server, Socket } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { claimPorts, LOOPBACK } from './ports';
import { firebaseCommand, requireJava } from './prerequisites';
import { emulatorSettings, prepareRunFolder } from './runFolder';

/** The `demo-` prefix keeps every SDK away from real Firebase services. */
const PROJECT_ID = 'demo-kiekuit';

function environmentFor(firstPort: number) {
  const { auth, firestore, functions } = emulatorSettings(firstPort);
  return {
    GCLOUD_PROJECT: PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${auth.port}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${firestore.port}`,
    FUNCTIONS_EMULATOR_HOST: `${LOOPBACK}:${functions.port}`,
    METADATA_SERVER_DETECTION: 'none',
  };
}

export interface Emulators {
  /** The variables that point the SDKs, tools and tests at this run. */
  env: ReturnType<typeof environmentFor>;
  /** What the emulators and the functions print. */
  logFile: string;
  stop(): Promise<void>;
}

/** Resolves when the CLI, and with it every emulator, has ended. */
async function runCli(folder: string, guardPort: number, logFile: string) {
  const log = await open(logFile, 'w');
  // The CLI finds other runs through the temporary folder.
  const scratch = await mkdtemp(path.join(tmpdir(), 'kiekuit-'));
  const cli = spawn(
    `${firebaseCommand()} emulators:exec --only auth,firestore,functions --project ${PROJECT_ID} "node tether.js ${LOOPBACK} ${guardPort}"`,
    {
      cwd: folder,
      shell: true,
      // Ctrl-C must not reach the CLI, which could then leave Java behind.
      detached: process.platform !== 'win32',
      stdio: ['ignore', log.fd, log.fd],
      env: {
        // Each simultaneous call costs a worker of some 130 MB.
        FUNCTIONS_EMULATOR_PARALLEL: '10',
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
        ...process.env,
        FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
        METADATA_SERVER_DETECTION: 'none',
        TMPDIR: scratch,
      },
    },
  );
  await once(cli, 'exit');
  await Promise.all([log.close(), rm(scratch, { recursive: true })]);
}

/** Editors probe new ports, so only the caller that says "up" counts. */
const tetherTo = (guard: Server) =>
  new Promise<Socket>(resolve =>
    guard.on('connection', socket =>
      socket
        .unref()
        .on('error', () => socket.destroy())
        .once('data', said =>
          `${said}` === 'up' ? resolve(socket) : socket.destroy(),
        ),
    ),
  );

async function launch(firstPort: number, guard: Server): Promise<Emulators> {
  const folder = await prepareRunFolder(firstPort);
  const logFile = path.join(folder, 'emulators.log');
  const ended = runCli(folder, firstPort, logFile);
  const tether = await Promise.race([tetherTo(guard), ended.then(() => null)]);
  const stop = async () => {
    tether?.destroy();
    await ended;
    guard.close();
  };

  // The CLI carries on when the functions fail to load.
  const log = await readFile(logFile, 'utf8');
  if (!tether || !log.includes('Loaded functions definitions')) {
    await stop();
    throw new Error(`The emulators did not start:\n${log}`);
  }
  return { env: environmentFor(firstPort), logFile, stop };
}

/**
 * Builds the server and starts empty Auth, Firestore and Functions emulators on
 * free loopback ports. They end with `stop()`, or else with this process.
 */
export async function startEmulators(): Promise<Emulators> {
  requireJava();
  const { first, guard } = await claimPorts();
  try {
    return await launch(first, guard);
  } catch (error) {
    guard.close();
    throw error;
  }
}
