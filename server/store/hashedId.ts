import { createHash, createHmac, randomBytes } from 'node:crypto';
import { addressKey } from './collections';
import { commitOnce } from './commitOnce';

/** A document id that follows from `text` without showing it. */
export const hashedId = (text: string) =>
  createHash('sha256').update(text).digest('hex');

/** Makes a hash useless without the project's key, which is made at first use. */
export async function withKey(hash: string): Promise<string> {
  const { key } =
    (await addressKey.get()).data() ??
    (await commitOnce(addressKey, async () => ({
      key: randomBytes(32).toString('hex'),
    })));
  return createHmac('sha256', key).update(hash).digest('hex');
}

/** E-mail and network addresses are few enough to try against a plain hash. */
export const addressId = (address: string) =>
  withKey(hashedId(address.toLowerCase()));
