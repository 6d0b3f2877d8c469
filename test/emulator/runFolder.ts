import { copyFile, mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import config from '../../firebase.json';
import { buildFunctions } from '../../tools/functions/buildFunctions';
import { LOOPBACK } from './ports';

export function emulatorSettings(firstPort: number) {
  const at = (offset: number) => ({ host: LOOPBACK, port: firstPort + offset });
  return {
    auth: at(1),
    firestore: { ...at(2), websocketPort: firstPort + 3 },
    functions: at(4),
    hub: at(5),
    logging: at(6),
    eventarc: at(7),
    tasks: at(8),
    ui: { enabled: false },
    singleProjectMode: false,
  };
}

/** A run gets its own copy of the backend, which no edit or build disturbs. */
export async function prepareRunFolder(firstPort: number): Promise<string> {
  const folder = path.resolve('out/emulators', String(firstPort));
  await rm(folder, { recursive: true, force: true });
  await mkdir(folder, { recursive: true });
  await Promise.all([
    buildFunctions(path.join(folder, config.functions.source)),
    ...[config.firestore.rules, config.firestore.indexes].map(file =>
      copyFile(file, path.join(folder, file)),
    ),
    copyFile('test/emulator/tether.js', path.join(folder, 'tether.js')),
    writeFile(
      path.join(folder, 'firebase.json'),
      JSON.stringify({ ...config, emulators: emulatorSettings(firstPort) }),
    ),
  ]);
  return folder;
}
