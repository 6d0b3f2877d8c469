import { newAccount } from '../../../../domain/accounts/account';
import { timingOf } from '../../../../domain/checks/lifetime';
import { payloadSchemas } from '../../../../domain/contracts/callables';
import { decideBan } from '../../../../domain/moderation/decideBan';
import { decideReview } from '../../../../domain/moderation/decideReview';
import { settleVerdict } from '../../../../domain/moderation/settleVerdict';
import { voteId } from '../../../../domain/records/vote';
import { nextNumber } from '../../../../domain/reports/dayCounter';
import { decideReport } from '../../../../domain/reports/decideReport';
import { mergeTarget } from '../../../../domain/reports/sameCheck';
import { decideVote } from '../../../../domain/votes/decideVote';
import { withoutVote } from '../../../../domain/votes/withoutVote';

/** The domain's rules, with their decisions kept in memory. User 0 moderates. */
export class Community {
  checks = [];
  votes = [];
  counter;

  constructor(trustScores, now) {
    this.now = now;
    this.users = trustScores.map((trustScore, index) => ({
      ...newAccount({ id: `user${index}`, displayName: null }, now),
      role: index === 0 ? 'moderator' : 'user',
      trustScore,
    }));
  }

  report({ user, place, direction, ageMs }) {
    const reporter = this.users[user];
    const report = payloadSchemas.submitReport.parse({
      actionId: 'any',
      ...place,
      direction,
    });
    const target = mergeTarget(
      { ...report, reporterId: reporter.id },
      this.checks,
      this.now,
    );
    const decision = decideReport(report, {
      ...timingOf(ageMs, this.now),
      reporter,
      nearby: this.checks,
      target,
      earlierConfirm: target && this.voteOf(target, reporter, 'confirm'),
      newCheckId: `check${this.checks.length}`,
    });
    Object.assign(reporter, decision.reporterChanges);
    if (decision.merged) {
      this.apply(target, decision);
    } else {
      this.counter = nextNumber(this.counter, this.now);
      this.checks.push({
        ...decision.check,
        number: this.counter.last,
        numberDay: this.counter.day,
      });
    }
  }

  vote({ user, check, kind, place, ageMs }) {
    const voter = this.users[user];
    const decision = decideVote({
      ...timingOf(ageMs, this.now),
      check,
      kind,
      voter,
      position: place,
      isByModerator: voter.role === 'moderator',
      earlierVote: this.voteOf(check, voter, kind),
    });
    Object.assign(voter, decision.voterChanges);
    this.apply(check, decision);
  }

  review({ check, ...review }) {
    this.apply(check, { verdict: decideReview(check, review, this.now) });
  }

  ban({ user, ms }) {
    const order = { reason: 'Spam', until: this.now + ms };
    Object.assign(
      this.users[user],
      decideBan(this.users[user], order, this.now),
    );
  }

  takeBack({ check, user, kind }) {
    const vote = this.voteOf(check, this.users[user], kind);
    if (vote) {
      this.votes = this.votes.filter(other => other !== vote);
      this.apply(check, {
        verdict: withoutVote(check, { vote, closeAs: 'removed' }, this.now),
      });
    }
  }

  wait({ ms }) {
    this.now += ms;
  }

  voteOf(check, user, kind) {
    return this.votes.find(({ id }) => id === voteId(check.id, user.id, kind));
  }

  apply(check, { verdict, vote = null }) {
    const reporter = this.users.find(({ id }) => id === check.reporterId);
    const { changes, trustScore } = settleVerdict(verdict, reporter.trustScore);
    Object.assign(check, changes);
    Object.assign(reporter, { trustScore });
    if (vote) {
      this.votes = [...this.votes.filter(({ id }) => id !== vote.id), vote];
    }
  }
}
