import { emulatorVariable } from '../../../test/emulator/environment';

/** An e-mail that the Auth emulator holds instead of sending it. */
export interface HeldMail {
  email: string;
  requestType: string;
  oobLink: string;
}

/** Oldest first. A link that has been used is no longer among them. */
export async function heldMail(): Promise<HeldMail[]> {
  const host = emulatorVariable('FIREBASE_AUTH_EMULATOR_HOST');
  const project = emulatorVariable('GCLOUD_PROJECT');
  const response = await fetch(
    `http://${host}/emulator/v1/projects/${project}/oobCodes`,
  );
  return (await response.json()).oobCodes;
}
