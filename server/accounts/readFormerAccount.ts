import { formerAccounts } from '../store/collections';
import { addressId } from '../store/hashedId';

/** What a deleted account with this address left behind, if anything. */
export const readFormerAccount = async (email: string) =>
  formerAccounts.doc(await addressId(email)).get();
