import { GrpcStatus, type Query } from 'firebase-admin/firestore';
import { indexes } from '../../firestore.indexes.json';
import { db } from '../../server/store/firebase';
import type { Examination } from './doctor.types';

type Index = (typeof indexes)[number];

const nameOf = ({ collectionGroup, fields }: Index) =>
  `${collectionGroup} (${fields.map(({ fieldPath }) => fieldPath).join(', ')})`;

/** A query that only this index can answer. */
const queryOn = ({ collectionGroup, fields }: Index) =>
  fields.reduce<Query>(
    (query, { fieldPath, order }) =>
      query.orderBy(fieldPath, order === 'DESCENDING' ? 'desc' : 'asc'),
    db.collection(collectionGroup).limit(1),
  );

async function isMissing(index: Index) {
  try {
    await queryOn(index).get();
    return false;
  } catch (error) {
    if ((error as { code?: number }).code !== GrpcStatus.FAILED_PRECONDITION) {
      throw error;
    }
    return true;
  }
}

/** A test keeps the file equal to what the app's and the server's queries need. */
export const examineIndexes: Examination = async () => {
  const answers = await Promise.all(indexes.map(isMissing));
  const missing = indexes.filter((_, place) => answers[place]);
  return missing.length === 0
    ? { found: `all ${indexes.length} that need an index are answered` }
    : {
        found: `no index for ${missing.map(nameOf).join('; ')}`,
        mend: 'firebase deploy --only firestore:indexes, and wait until they are built',
      };
};
