export { openProfile } from './accounts/openProfile';
