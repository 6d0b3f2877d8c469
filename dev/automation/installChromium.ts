import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { findChromium } from './chromium';

const OS_RELEASE = '/etc/os-release';

const run = (command: string) =>
  spawnSync(command, { shell: true, stdio: 'inherit' });

// Ubuntu's package of this name is a snap, which containers cannot run.
const isDebian =
  existsSync(OS_RELEASE) &&
  /^ID=debian$/m.test(readFileSync(OS_RELEASE, 'utf8'));
const isRoot = process.getuid?.() === 0;

export function installChromium() {
  if (!findChromium() && isDebian && isRoot) {
    run(
      'apt-get update; DEBIAN_FRONTEND=noninteractive apt-get install --yes --no-install-recommends chromium',
    );
  }
  if (!findChromium()) {
    run(
      `npx playwright install --no-shell ${isRoot ? '--with-deps ' : ''}chromium`,
    );
  }
  if (!findChromium()) {
    throw new Error(
      'Chromium could not be installed. Install it or Chrome, and put it on PATH or in CHROMIUM_PATH.',
    );
  }
}
