import { DAY_MS, MINUTE_MS } from '../../domain/time/durations';
import { closedInPublic, overdueAt } from '../../server/checks/checkQueries';
import { auditEvents, users } from '../../server/store/collections';
import { auth } from '../../server/store/firebase';
import { readManifest } from '../../server/store/packs';
import type { Examination, Finding } from './doctor.types';

/** Several runs of the schedule. */
const OVERDUE_BY_MS = 15 * MINUTE_MS;
/** Movable poles shift about every two months; roads change slowly. */
const FRESH_FOR_DAYS = { cameras: 60, roads: 180 };
const SAMPLE_SIZE = 100;

export const examineSchedules: Examination = async () => {
  const overdue = overdueAt(Date.now() - OVERDUE_BY_MS);
  const { count } = (await overdue.count().get()).data();
  return count === 0
    ? { found: 'no check is overdue' }
    : {
        found: `checks that should have expired: ${count}`,
        mend: 'firebase deploy --only functions, and read the log of expireChecks in Cloud Scheduler',
      };
};

export const examineFormat: Examination = async () => {
  const { docs } = await closedInPublic.limit(SAMPLE_SIZE).get();
  const leaks = docs
    .map(found => found.data())
    .some(check => check.reporterId || check.direction || check.note);
  return leaks
    ? {
        found: 'closed reports still show their text or reporter',
        mend: 'npm run migrate',
      }
    : {
        found: `no text or reporter on the ${docs.length} closed reports read`,
      };
};

export const examineModerators: Examination = async () => {
  const { docs } = await users
    .where('role', '==', 'moderator')
    .limit(SAMPLE_SIZE)
    .get();
  const signIns = await auth.getUsers(docs.map(({ id }) => ({ uid: id })));
  const { length } = signIns.users.filter(
    ({ customClaims, disabled }) => customClaims?.moderator && !disabled,
  );
  return length > 0
    ? { found: `${length} can sign in` }
    : {
        found: 'nobody can moderate',
        mend: 'npm run moderators -- grant EMAIL',
      };
};

function ageOf(
  name: keyof typeof FRESH_FOR_DAYS,
  importedAt?: number,
): Finding {
  const mend = `npm run ${name} -- import FILE.osm.pbf, with a fresh download`;
  if (!importedAt) {
    return { found: 'never imported', mend };
  }
  const days = Math.max(0, Math.floor((Date.now() - importedAt) / DAY_MS));
  const found = `imported ${new Intl.RelativeTimeFormat('en', { numeric: 'auto' }).format(-days, 'day')}`;
  return days > FRESH_FOR_DAYS[name] ? { found, mend } : { found };
}

export const examineCameras: Examination = async () => {
  const { docs } = await auditEvents
    .where('action', '==', 'importCameras')
    .get();
  return ageOf('cameras', Math.max(0, ...docs.map(event => event.data().at)));
};

export const examineRoads: Examination = async () =>
  ageOf('roads', (await readManifest('roads'))?.publishedAt);
