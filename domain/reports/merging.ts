import { flagFor } from '../accounts/account';
import { isDirectionInferred } from '../checks/directionName';
import { wordsOn } from '../checks/words';
import type { JudgedCheck } from '../moderation/judgedCheck';
import {
  checkAddressSchema,
  type Check,
  type CheckAddress,
} from '../records/check';
import type { Profile } from '../records/profile';
import type { Vote } from '../records/vote';
import type { Report } from './newMobileCheck';
import { areAligned } from './sameCheck';

/** Every phone carries them. Later ones stay in their author's history. */
const MOST_ADDITIONS = 10;

const addressIn = (record: CheckAddress) =>
  checkAddressSchema.parse({
    ...record,
    carriageway: record.carriageway ?? null,
  });

/** A merge fills gaps, and keeps a heading only if that silences nobody. */
export const mergedAddress = (
  check: CheckAddress,
  report: CheckAddress,
): CheckAddress => ({
  roadNumber: check.roadNumber ?? report.roadNumber,
  carriageway: check.carriageway ?? report.carriageway ?? null,
  hectometre: check.hectometre ?? report.hectometre,
  ...(areAligned(check.heading, report.heading)
    ? { heading: check.heading, course: check.course }
    : // The next report from the checked side must still find it.
      { heading: null, course: check.heading ?? check.course }),
});

/** All that one spotter has said of where a check is. */
export const addressSaid = (
  earlier: CheckAddress | undefined,
  report: CheckAddress,
) => (earlier ? mergedAddress(earlier, report) : addressIn(report));

/** Keeps its reporter's word apart, so that what others add can be undone. */
export function ownAddressAfter(
  check: JudgedCheck,
  report: Report,
  authorId: string,
): CheckAddress {
  const own = check.ownAddress ?? addressIn(check);
  return authorId === check.reporterId ? mergedAddress(own, report) : own;
}

/** Where a check is, by its reporter and by the reports behind these votes. */
export const addressBy = ({ ownAddress }: JudgedCheck, votes: Vote[]) =>
  ownAddress &&
  [...votes]
    .sort((a, b) => a.createdAt - b.createdAt)
    .flatMap(({ address }) => address ?? [])
    .reduce(mergedAddress, ownAddress);

const saysMore = (report: Report, check: Check) =>
  report.direction !== '' &&
  (check.direction === '' ||
    (isDirectionInferred(check) && !isDirectionInferred(report)));

/** New text goes under its author's name, and past the moderators as theirs. */
export function mergedWords(
  check: Check,
  report: Report,
  { reporter, now }: { reporter: Profile; now: number },
): Partial<Check> {
  const { additions = [] } = check;
  const isRepeated = wordsOn(check).some(({ note }) => note === report.note);
  const note = isRepeated ? null : report.note;
  const direction = saysMore(report, check) ? report.direction : '';
  if (!(note || direction) || additions.length >= MOST_ADDITIONS) {
    return {};
  }
  const author = { authorId: reporter.id, authorName: reporter.displayName };
  return {
    ...(direction && {
      direction,
      inferredDirection: report.inferredDirection,
    }),
    additions: [...additions, { ...author, direction, note }],
    flagReason: check.flagReason ?? (flagFor(reporter, now) && 'addedText'),
  };
}
