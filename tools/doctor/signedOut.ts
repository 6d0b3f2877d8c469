import {
  FUNCTIONS_REGION,
  payloadSchemas,
} from '../../domain/contracts/callables';
import { refusalSchema } from '../../domain/contracts/refusal';
import { projectId } from '../targetProject';
import type { Examination } from './doctor.types';

// These ask as a signed-out phone does, since the operator's own credentials
// pass every rule and every permission.

const { FIRESTORE_EMULATOR_HOST, FUNCTIONS_EMULATOR_HOST } = process.env;

/** Whether anyone may read it. */
const IS_PUBLIC = {
  'checks/any': true,
  'packs/any': true,
  'closedChecks/any': false,
  'users/any': false,
  'secrets/any': false,
};

const STATUS = { found: 200, forbidden: 403, notFound: 404 };

async function isReadable(path: string) {
  const host = FIRESTORE_EMULATOR_HOST
    ? `http://${FIRESTORE_EMULATOR_HOST}`
    : 'https://firestore.googleapis.com';
  const { status } = await fetch(
    `${host}/v1/projects/${projectId()}/databases/(default)/documents/${path}`,
  );
  if (!Object.values(STATUS).includes(status)) {
    throw new Error(`Firestore answered with status ${status}`);
  }
  return status !== STATUS.forbidden;
}

export const examineRules: Examination = async () => {
  const faults = await Promise.all(
    Object.entries(IS_PUBLIC).map(async ([path, isPublic]) =>
      (await isReadable(path)) === isPublic
        ? []
        : `${path.split('/')[0]} is ${isPublic ? 'closed to drivers' : 'open to anyone'}`,
    ),
  );
  return faults.flat().length === 0
    ? { found: 'checks are public, and accounts are not' }
    : {
        found: faults.flat().join('; '),
        mend: 'firebase deploy --only firestore:rules',
      };
};

/** An empty call without a sign-in changes nothing; a refusal shows that our code ran. */
async function answers(name: string) {
  const base = FIRESTORE_EMULATOR_HOST
    ? `http://${FUNCTIONS_EMULATOR_HOST ?? '127.0.0.1:5001'}/${projectId()}/${FUNCTIONS_REGION}`
    : `https://${FUNCTIONS_REGION}-${projectId()}.cloudfunctions.net`;
  const response = await fetch(`${base}/${name}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ data: {} }),
  });
  const body = await response.json().catch(() => null);
  return response.ok || refusalSchema.safeParse(body?.error?.details).success;
}

export const examineFunctions: Examination = async () => {
  const names = Object.keys(payloadSchemas);
  const answered = await Promise.all(names.map(answers));
  const silent = names.filter((_, place) => !answered[place]);
  return silent.length === 0
    ? { found: `all ${names.length} callables answer` }
    : {
        found: `no answer from ${silent.join(', ')}`,
        mend: 'firebase deploy --only functions, and allow public access to each in Cloud Run',
      };
};
