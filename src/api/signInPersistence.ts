export { getReactNativePersistence as signInPersistence } from 'firebase/auth';
