import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium, type LaunchOptions } from '@playwright/test';
import { LOOPBACK } from '../../test/emulator/ports';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

/** The one in CHROMIUM_PATH, else one on PATH, else Playwright's own. */
export function findChromium(): string | undefined {
  const folders = process.env.PATH?.split(path.delimiter) ?? [];
  const onPath = COMMANDS.flatMap(command =>
    folders.map(folder => path.join(folder, command)),
  );
  return (
    process.env.CHROMIUM_PATH ??
    [...onPath, chromium.executablePath()].find(existsSync)
  );
}

export const launchOptions = (): LaunchOptions => ({
  executablePath: findChromium(),
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--font-render-hinting=none',
    `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK}`,
  ],
});
