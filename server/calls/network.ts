import ipaddr from 'ipaddr.js';

/** An IPv6 subscriber owns every address that starts with the same 64 bits. */
const SUBSCRIBER_BYTES = 8;

/**
 * Names the connection that a call came from. A caller can put anything in
 * X-Forwarded-For, but Google's front end adds the address that it saw last.
 */
export function networkOf(forwardedFor: string): string {
  const address = forwardedFor.slice(forwardedFor.lastIndexOf(',') + 1).trim();
  return ipaddr.isValid(address)
    ? ipaddr.process(address).toByteArray().slice(0, SUBSCRIBER_BYTES).join('.')
    : 'unknown';
}
