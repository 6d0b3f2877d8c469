import { db } from '../../../server/store/firebase';
import firestore from '../../formats/1/firestore.json';

export const mapValues = (object, change) =>
  Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, change(value)]),
  );

export const withTimes = (fields, read) =>
  mapValues(fields, value =>
    value?.timestamp ? read(value.timestamp) : value,
  );

export const storeDocuments = () =>
  Promise.all(
    Object.entries(firestore).map(([path, fields]) =>
      db.doc(path).set(withTimes(fields, time => new Date(time))),
    ),
  );
