import { keptBans } from '../store/collections';
import { hashedId } from '../store/hashedId';

/** The ban that a deleted account with this address left behind, if any. */
export const readKeptBan = (email: string) =>
  keptBans.doc(hashedId(email.toLowerCase())).get();
