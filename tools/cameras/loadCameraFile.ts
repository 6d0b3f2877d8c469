import { readCameraFile, type CameraFile } from './readCameraFile';
import { describeFindings } from './wording';

/** Reads a camera file for a command, and prints what was skipped. */
export function loadCameraFile(path: string): CameraFile {
  const file = readCameraFile(path);
  describeFindings(file).forEach(line => console.error(line));
  if (file.cameras.length === 0) {
    throw new Error(`${path}: the file holds no camera that can be imported`);
  }
  return file;
}
