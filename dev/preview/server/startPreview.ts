import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import express from 'express';
import { build } from 'vite';
import { LOOPBACK } from '../../../test/emulator/ports';
import { requireJava } from '../../../test/emulator/prerequisites';
import { startEmulators } from '../../../test/emulator/startEmulators';
import { madeUpRoads } from '../../seed/madeUpRoads';
import { mapRoads } from './mapRoads';
import { viteConfig } from './viteConfig';

const ANY_FREE_PORT = 0;

async function listen(server: Server, port: number): Promise<string> {
  await once(server.listen(port, LOOPBACK), 'listening');
  return `http://${LOOPBACK}:${(server.address() as AddressInfo).port}`;
}

/**
 * Serves a production build of the app beside empty emulators, and points this
 * process at them. Import the server's code only afterwards.
 */
export async function startPreview(
  preferredPort = ANY_FREE_PORT,
  roads = madeUpRoads(),
) {
  requireJava();
  const outDir = path.resolve('out/site', String(process.pid));
  process.once('exit', () => rmSync(outDir, { recursive: true, force: true }));
  const [emulators] = await Promise.all([
    startEmulators(),
    build(viteConfig(outDir)),
  ]);
  Object.assign(process.env, emulators.env);

  const site = express().use(
    express.static(outDir),
    express.static('site'),
    mapRoads(roads),
  );
  const server = createServer(site);
  return {
    site,
    url: await listen(server, preferredPort).catch(() =>
      listen(server, ANY_FREE_PORT),
    ),
    async stop() {
      server.close().closeAllConnections();
      await emulators.stop();
    },
  };
}
