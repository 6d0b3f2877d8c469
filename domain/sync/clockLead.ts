interface TimeAnswer {
  serverTime: number;
  /** By the phone's clock. */
  askedAt: number;
  answeredAt: number;
}

/**
 * How far the phone's clock is at least ahead of the server's, or behind it if
 * negative. However slow the answer, a clock that is right gets no correction.
 */
export const clockLeadOf = ({ serverTime, askedAt, answeredAt }: TimeAnswer) =>
  Math.min(Math.max(0, askedAt - serverTime), answeredAt - serverTime);
