const { env } = process;

/** The Admin SDK reads both, in this order. */
export const projectId = () => env.GOOGLE_CLOUD_PROJECT || env.GCLOUD_PROJECT;

/** Names the backend that a command is about to touch; it is never guessed. */
export function targetProject(): string {
  const project = projectId();
  if (!project) {
    throw new Error(
      'Set GCLOUD_PROJECT to the id of your Firebase project (see docs/backend.md).',
    );
  }
  return env.FIRESTORE_EMULATOR_HOST ? `${project} (emulated)` : project;
}
