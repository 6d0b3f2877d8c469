import { createServer, type Server } from 'node:net';

export const LOOPBACK = '127.0.0.1';

// Below the range from which systems hand out ports of their own accord.
const FIRST_PORT = 21_000;
const LAST_PORT = 22_000;
const BLOCK_SIZE = 10;

const listenOn = (port: number) =>
  new Promise<Server | null>(resolve => {
    const server = createServer();
    server.once('error', () => resolve(null));
    server.listen(port, LOOPBACK, () => resolve(server));
  });

async function isRestOfBlockFree(first: number): Promise<boolean> {
  for (let port = first + 1; port < first + BLOCK_SIZE; port++) {
    const probe = await listenOn(port);
    if (!probe) {
      return false;
    }
    probe.close();
  }
  return true;
}

/** Ten free ports. Other launchers keep off while `guard` holds the first. */
export async function claimPorts(): Promise<{ first: number; guard: Server }> {
  for (let first = FIRST_PORT; first < LAST_PORT; first += BLOCK_SIZE) {
    const guard = await listenOn(first);
    if (guard && (await isRestOfBlockFree(first))) {
      return { first, guard };
    }
    guard?.close();
  }
  throw new Error(`No free ports between ${FIRST_PORT} and ${LAST_PORT}.`);
}
