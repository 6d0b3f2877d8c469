import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const folder = mkdtempSync(join(tmpdir(), 'kiekuit-cameras-'));
afterAll(() => rmSync(folder, { recursive: true }));

export function aFile(name, content) {
  const path = join(folder, name);
  writeFileSync(path, content);
  return path;
}

/** Runs what `npm run cameras` runs. */
export const cameraCommand = (...args) =>
  spawnSync(
    process.execPath,
    ['--import', 'tsx', 'tools/cameras/cli.ts', ...args],
    { encoding: 'utf8' },
  );
