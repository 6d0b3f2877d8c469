import { MINUTE_MS } from '../time/durations';

/** More than a late commit and a slow answer take together. */
const SLACK_MS = MINUTE_MS;

interface News {
  /** The server's stamp on a change that the answer before did not have. */
  stamp: number;
  /** When the two answers came, by the phone's clock. */
  unheardAt: number;
  heardAt: number;
}

/**
 * How far the phone's clock is ahead of the server's, which would expire checks
 * early. The change was made between the two answers, and that bounds the lead.
 */
export function clockLeadAfter(
  leadMs: number,
  { stamp, unheardAt, heardAt }: News,
): number {
  const atLeastMs = unheardAt - stamp - SLACK_MS;
  return Math.max(0, Math.min(Math.max(leadMs, atLeastMs), heardAt - stamp));
}
