import fc from 'fast-check';
import { isLive } from '../../../../domain/checks/liveness';
import { RefusalError } from '../../../../domain/contracts/refusal';
import { pointAt } from '../../../../domain/geo/sphere';
import { amsterdamDay } from '../../../../domain/time/amsterdam';
import { HOUR_MS, MINUTE_MS } from '../../../../domain/time/durations';
import { countStanding } from '../../../../domain/votes/voteStands';
import { ON_THE_A2 } from '../../../support/checks';
import { Community } from './community';

/** Two hours before the night in which the clocks go back. */
const START = Date.parse('2027-10-30T20:00Z');
const TRUST = [50, 50, 99, 21, 19, 3];

const minutes = (...some) =>
  fc.constantFrom(...some).map(count => count * MINUTE_MS);
const anyMove = fc.record({
  does: fc.constantFrom(
    ...'report report report vote vote vote vote vote vote vote takeBack review ban wait'.split(
      ' ',
    ),
  ),
  user: fc.nat(TRUST.length - 1),
  newest: fc.nat(2),
  place: fc
    .constantFrom(0, 200, 450, 5200)
    .map(metres => pointAt(ON_THE_A2, 0, metres)),
  direction: fc.constantFrom('Utrecht', 'ri. utrecht', 'Eindhoven'),
  kind: fc.constantFrom('confirm', 'gone'),
  decision: fc.constantFrom('keep', 'remove'),
  seenFlag: fc.constantFrom(null, 'lowTrust', 'goneVotes', 'goneVotes'),
  ageMs: minutes(0, 0, 0, 5, 170, 180),
  ms: minutes(1, 9, 30, 170),
});

/** The reason for which a move was refused, or `accepted`. */
function attempt(community, move) {
  try {
    community[move.does](move);
    return 'accepted';
  } catch (error) {
    if (error instanceof RefusalError) {
      return error.refusal.reason;
    }
    throw error;
  }
}

function expectSoundStep(before, after, move) {
  for (const [index, was] of before.checks.entries()) {
    const is = after.checks[index];
    expect(is.expiresAt).toBeGreaterThanOrEqual(was.expiresAt);
    if (
      !isLive(was, before.now) &&
      !['review', 'takeBack'].includes(move.does)
    ) {
      expect(is).toEqual(was);
    }
  }
  for (const [index, user] of before.users.entries()) {
    const earned = before.checks
      .map((was, at) =>
        was.reporterId === user.id ? trustFor(was, after.checks[at]) : 0,
      )
      .reduce((sum, change) => sum + change, 0);
    expect(after.users[index].trustScore).toBe(
      Math.max(0, Math.min(100, user.trustScore + earned)),
    );
  }
  if (move.does === 'report' || move.does === 'vote') {
    expect(before.users[move.user].bannedUntil ?? 0).toBeLessThanOrEqual(
      before.now,
    );
  }
}

function trustFor(was, is) {
  if (was.confirmCount === 0 && is.confirmCount === 1) {
    return 2;
  }
  if (was.confirmCount === 1 && is.confirmCount === 0) {
    return -was.trustGiven;
  }
  const isCondemned = check =>
    !!check.votedGoneAt || check.status === 'removed';
  if (isCondemned(was) === isCondemned(is)) {
    return 0;
  }
  return isCondemned(is) ? -5 : was.trustTaken;
}

function expectSoundCheck(check, { checks, votes, now }) {
  const own = votes.filter(({ checkId }) => checkId === check.id);
  const sameDay = checks.filter(
    ({ numberDay }) => numberDay === check.numberDay,
  );

  expect(check.numberDay).toBe(amsterdamDay(check.updatedAt));
  expect(check.number).toBe(sameDay.indexOf(check) + 1);
  expect(check.expiresAt).toBeGreaterThanOrEqual(
    Math.max(check.reportedAt, check.lastConfirmedAt) + 3 * HOUR_MS,
  );
  expect(own.filter(({ kind }) => kind === 'confirm')).toHaveLength(
    check.confirmCount,
  );
  expect(check.expiresAt).toBeLessThanOrEqual(now + 3 * HOUR_MS);
  expect(check.lastConfirmedAt === null).toBe(check.confirmCount === 0);
  expect(
    countStanding(
      own.filter(({ kind }) => kind === 'gone'),
      check,
      now,
    ),
  ).toBe(check.goneCount);
  expect(new Set(own.map(({ id }) => id)).size).toBe(own.length);
  expect(
    own.filter(
      vote => vote.userId === check.reporterId || vote.distanceM > 5000,
    ),
  ).toEqual([]);
  expect(check.status === 'pending' && check.confirmCount >= 2).toBe(false);
  expect(isLive(check, 0) && check.goneCount >= 3).toBe(false);
}

function play(moves, seen) {
  const community = new Community(TRUST, START);
  const reportTimes = TRUST.map(() => []);
  for (const drawn of moves) {
    const check = community.checks.at(-1 - drawn.newest);
    const move = { ...drawn, check, does: check ? drawn.does : 'report' };
    const before = JSON.stringify(community);
    const outcome = attempt(community, move);
    seen.add(outcome).add(check?.flagReason);
    if (outcome !== 'accepted') {
      expect(JSON.stringify(community)).toBe(before);
      continue;
    }
    expectSoundStep(JSON.parse(before), community, move);
    if (move.does === 'report') {
      const taps = reportTimes[move.user];
      taps.push(community.now - move.ageMs);
      taps.sort((a, b) => a - b);
      expect(
        taps.filter((at, index) => at - taps[index - 5] < HOUR_MS),
      ).toEqual([]);
    }
  }
  community.checks.forEach(check => expectSoundCheck(check, community));
}

test('random reports, votes, reviews, bans and waits keep every rule', () => {
  const seen = new Set();
  fc.assert(
    fc.property(fc.array(anyMove, { maxLength: 150, size: 'max' }), moves =>
      play(moves, seen),
    ),
    { seed: 2027, numRuns: 80 },
  );
  // The games must reach the hard cases for the rules above to mean anything.
  expect([...seen]).toEqual(
    expect.arrayContaining([
      'reportLimit',
      'banned',
      'tooFar',
      'tooOld',
      'ownReport',
      'alreadyVoted',
      'checkClosed',
      'alreadyHandled',
      'goneVotes',
      'lowTrust',
    ]),
  );
});
