import {
  doc,
  getDocFromServer,
  type Bytes,
  type DocumentSnapshot,
  type Firestore,
} from 'firebase/firestore';
import { bytesField, manifestSchema } from '../../domain/packs/pack';
import { plainRecord } from '../../domain/records/storedRecord';
import type { PackSource } from '../types/backend.types';
import { withDeadline } from './deadline';

const bytesOf = (read: DocumentSnapshot) =>
  (read.get('bytes') as Bytes | undefined)?.toUint8Array();

export const createPackSource = (db: Firestore): PackSource => ({
  async manifest(name) {
    const read = await withDeadline(getDocFromServer(doc(db, 'packs', name)));
    return read.exists()
      ? manifestSchema.parse({ ...plainRecord(read), bytes: bytesOf(read) })
      : null;
  },

  async part(name, id) {
    const read = await withDeadline(
      getDocFromServer(doc(db, 'packs', name, 'parts', id)),
    );
    return bytesField.parse(bytesOf(read));
  },
});
