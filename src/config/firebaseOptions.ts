/** Babel writes the values of .env in here when the app is bundled. */
export function firebaseOptions() {
  const apiKey = process.env.FIREBASE_API_KEY;
  const projectId = process.env.FIREBASE_PROJECT_ID;
  if (!apiKey || !projectId) {
    throw new Error(
      'Set FIREBASE_API_KEY and FIREBASE_PROJECT_ID in .env and restart Metro (see docs/phones.md).',
    );
  }
  return { apiKey, projectId };
}
