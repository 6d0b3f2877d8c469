import type { MapFiles } from './mapFiles';
import { readCameraFile } from './readCameraFile';
import { describeFindings } from './wording';

/** Reads a camera file for a command, and prints what was skipped. */
export async function loadCameraFile(path: string, files?: MapFiles) {
  const file = await readCameraFile(path, files);
  describeFindings(file).forEach(line => console.error(line));
  if (file.cameras.length === 0) {
    throw new Error(`${path}: the file holds no camera that can be imported`);
  }
  return file;
}
