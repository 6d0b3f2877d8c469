import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

// The project, its credentials and any emulators come from the environment.
const app = initializeApp();

export const db = getFirestore(app);
export const auth = getAuth(app);
