import { hash } from 'node:crypto';
import type { ListedCamera } from '../../domain/cameras/listedCamera';
import type {
  CameraField,
  StoredCamera,
} from '../../domain/cameras/storedCamera';
import { TABLE_FIELDS } from './values/columns';

// An export's last column tells the import which camera a row is, and which of
// its cells were changed: `key.CHECK_ID.UPDATED_AT.FINGERPRINTS`.

const KEY = /^key\.([\w-]+)\.(\d+)\.([\w-]+)$/;
const FINGERPRINT_CHARS = 4;

/** To five decimals, as a spreadsheet drops some of the rest. */
function fingerprint(column: string, value: unknown): string {
  const text = typeof value === 'number' ? value.toFixed(5) : (value ?? '');
  return hash('sha256', `${column}=${text}`, 'base64url').slice(
    0,
    FINGERPRINT_CHARS,
  );
}

export function exportKey(
  camera: StoredCamera,
  id: string,
  updatedAt: number,
): string {
  const fingerprints = [
    fingerprint('id', id),
    ...TABLE_FIELDS.map(field => fingerprint(field, camera[field])),
  ];
  return ['key', camera.id, updatedAt, fingerprints.join('')].join('.');
}

/** Null without a key, and for a row that was copied and given another id. */
export function readExportKey(camera: ListedCamera, key = '') {
  const [, checkId, updatedAt, fingerprints = ''] = KEY.exec(key) ?? [];
  const wasExported = (column: string, value: unknown) =>
    fingerprints.includes(fingerprint(column, value));
  return checkId && wasExported('id', camera.sourceId)
    ? {
        exported: { checkId, updatedAt: Number(updatedAt) },
        isChanged: (field: CameraField) => !wasExported(field, camera[field]),
      }
    : null;
}
