import { flagFor } from '../accounts/account';
import { isDirectionInferred } from '../checks/directionName';
import { wordsOn } from '../checks/words';
import type { Check } from '../records/check';
import type { Profile } from '../records/profile';
import type { Report } from './newMobileCheck';
import { areAligned } from './sameCheck';

/** Every phone carries them. Later ones stay in their author's history. */
const MOST_ADDITIONS = 10;

type Place = Pick<
  Check,
  'roadNumber' | 'carriageway' | 'hectometre' | 'heading' | 'course'
>;

/** A merge fills gaps, and keeps a heading only if that silences nobody. */
export const mergedPlace = (check: Place, report: Place): Place => ({
  roadNumber: check.roadNumber ?? report.roadNumber,
  carriageway: check.carriageway ?? report.carriageway ?? null,
  hectometre: check.hectometre ?? report.hectometre,
  ...(areAligned(check.heading, report.heading)
    ? { heading: check.heading, course: check.course }
    : // The next report from the checked side must still find it.
      { heading: null, course: check.heading ?? check.course }),
});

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
