import { FieldValue } from 'firebase-admin/firestore';
import type { Check } from '../../domain/records/check';
import type { Suggestion } from '../../domain/records/suggestion';
import { HOUR_MS } from '../../domain/time/durations';
import { newVote } from '../../domain/votes/newVote';
import { version } from '../../package.json';
import { changeCheck } from '../../server/checks/changeChecks';
import {
  reportsOf,
  suggestions,
  users,
  votes,
} from '../../server/store/collections';
import { db } from '../../server/store/firebase';
import { madeUpChecks } from './madeUpChecks';
import { storeChecks } from './storeChecks';
import type { TestLogin, TestLogins } from './testLogins';

const CHECK_COUNT = 240;

const SUGGESTIONS: Pick<Suggestion, 'category' | 'status' | 'text'>[] = [
  {
    category: 'idea',
    status: 'new',
    text: 'Kunnen jullie ook waarschuwen voor controles in België?',
  },
  {
    category: 'problem',
    status: 'new',
    text: 'The camera on the N201 has moved to the next junction.',
  },
  {
    category: 'complaint',
    status: 'read',
    text: 'De stem praat door mijn navigatie heen.',
  },
];

const reportedBy = ({ uid, displayName }: TestLogin) => ({
  reporterId: uid,
  reporterName: displayName,
});

/** Gives the reports to the test accounts, and three to the moderators' queue. */
function shareOut(
  reports: Check[],
  { spotters, newcomer, distrusted, banned }: TestLogins,
): Check[] {
  const unconfirmed = { confirmCount: 0, lastConfirmedAt: null };
  const flagged: Partial<Check>[] = [
    {
      ...reportedBy(banned),
      flagReason: 'goneVotes',
      status: 'withdrawn',
      goneCount: 3,
    },
    {
      ...reportedBy(distrusted),
      ...unconfirmed,
      flagReason: 'lowTrust',
      status: 'pending',
    },
    { ...reportedBy(newcomer), flagReason: 'newAccount' },
  ];
  return reports.map((report, index) => ({
    ...report,
    ...(flagged[index] ?? reportedBy(spotters[index % spotters.length]!)),
  }));
}

async function storeHistories(reports: Check[]) {
  const batch = db.batch();
  for (const { id, reporterId, reportedAt } of reports) {
    batch
      .set(reportsOf(reporterId!).doc(id), {
        id,
        checkId: id,
        merged: false,
        status: 'active',
        reportedAt,
      })
      .update(users.doc(reporterId!), { reportCount: FieldValue.increment(1) });
  }
  await batch.commit();
}

/** Gives a report that was voted gone its voters and its private copy. */
async function storeWithdrawal(
  check: Check,
  voters: TestLogin[],
  tappedAt: number,
) {
  for (const { uid: userId } of voters.slice(-check.goneCount)) {
    const vote = newVote(check, {
      userId,
      kind: 'gone',
      position: check,
      tappedAt,
    });
    await votes.doc(vote.id).set(vote);
  }
  await changeCheck(check.id, () => ({ votedGoneAt: tappedAt, trustTaken: 5 }));
}

const storeSuggestions = (senders: TestLogin[], now: number) =>
  Promise.all(
    SUGGESTIONS.map((suggestion, index) => {
      const document = suggestions.doc();
      return document.set({
        ...suggestion,
        id: document.id,
        userId: senders[index]?.uid ?? null,
        appVersion: version,
        createdAt: now - (index + 1) * HOUR_MS,
      });
    }),
  );

/** Made-up cameras, reports and suggestions, as on an ordinary weekday. */
export async function seedCommunity(logins: TestLogins, now: number) {
  const checks = madeUpChecks(CHECK_COUNT, { now });
  const cameras = checks.filter(({ type }) => type !== 'mobile');
  const reports = shareOut(
    checks.filter(({ type }) => type === 'mobile'),
    logins,
  );
  await Promise.all([
    storeChecks([...cameras, ...reports]),
    storeHistories(reports),
    storeSuggestions(logins.spotters, now),
  ]);
  const voters = [...logins.spotters, logins.newcomer, logins.distrusted];
  for (const report of reports.filter(({ status }) => status === 'withdrawn')) {
    await storeWithdrawal(report, voters, now);
  }
}
