import { rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { build, preview, type Plugin } from 'vite';
import { LOOPBACK } from '../../../test/emulator/ports';
import { startEmulators } from '../../../test/emulator/startEmulators';
import { viteConfig } from './viteConfig';

interface Options {
  /** The next free one is taken if need be. */
  port?: number;
  plugins?: Plugin[];
}

async function serveBuild({ port = 0, plugins }: Options) {
  const outDir = path.resolve('out/site', String(process.pid));
  await build(viteConfig(outDir));
  const server = await preview({
    ...viteConfig(outDir),
    plugins,
    preview: { host: LOOPBACK, port },
  });
  return {
    url: `http://${LOOPBACK}:${(server.httpServer.address() as AddressInfo).port}`,
    async stop() {
      await server.close();
      await rm(outDir, { recursive: true });
    },
  };
}

/**
 * Serves a production build of the app beside empty emulators, and points this
 * process at them. Import the server's code only afterwards.
 */
export async function startPreview(options: Options = {}) {
  const [emulators, site] = await Promise.all([
    startEmulators(),
    serveBuild(options),
  ]);
  Object.assign(process.env, emulators.env);
  return {
    url: site.url,
    async stop() {
      await Promise.all([site.stop(), emulators.stop()]);
    },
  };
}
