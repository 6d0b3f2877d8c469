import { checkSchema, type Check } from '../records/check';
import { hasOpenStatus } from './liveness';

/** What one spotter wrote on a check. A deleted account leaves no author. */
export interface Words extends Pick<Check, 'direction' | 'note'> {
  authorId: string | null;
  authorName: string | null;
}

export const NO_REPORTER = { reporterId: null, reporterName: null };
const NO_DIRECTION = { direction: '', inferredDirection: null };
const NO_REPORTERS_TEXT = { note: null, street: null };

/** Its words are then private. A camera's are the catalogue's, and stay. */
export const isClosedReport = (check: Pick<Check, 'type' | 'status'>) =>
  check.type === 'mobile' && !hasOpenStatus(check);

/** How a closed report reads in public: it must not add up to a travel diary. */
export const NO_WORDS = {
  ...NO_REPORTER,
  ...NO_DIRECTION,
  ...NO_REPORTERS_TEXT,
  additions: [],
} satisfies Partial<Check>;

const WORD_FIELDS = Object.keys(NO_WORDS) as (keyof typeof NO_WORDS)[];

/** A closed report with the words from its private copy put back. */
export const withWordsFrom = <Closed extends Check>(
  published: Closed,
  copy: Check,
): Closed => ({
  ...published,
  ...Object.fromEntries(
    WORD_FIELDS.map(field => [field, copy[field] ?? NO_WORDS[field]]),
  ),
});

const directionAuthorId = ({ additions, direction, reporterId }: Check) =>
  additions?.find(added => direction && added.direction === direction)
    ?.authorId ?? reporterId;

/** The reporter's words, which may be none, and then what others added. */
export const wordsOn = (check: Check): [Words, ...Words[]] => [
  {
    authorId: check.reporterId,
    authorName: check.reporterName,
    direction:
      directionAuthorId(check) === check.reporterId ? check.direction : '',
    note: check.note,
  },
  ...(check.additions ?? []),
];

/** Each author once, the reporter first. */
export const authorsOf = (check: Check) =>
  wordsOn(check).filter(
    ({ authorId }, index, all) =>
      all.findIndex(words => words.authorId === authorId) === index,
  );

const asLines = (words: Words[]) =>
  words
    .flatMap(({ direction, note }) => [direction, note])
    .filter(Boolean)
    .join('\n');

export const textOn = (check: Check) => asLines(wordsOn(check));

export const textBy = (check: Check, authorId: string | null) =>
  asLines(wordsOn(check).filter(words => words.authorId === authorId));

/** The changes that take these users' texts off a check. */
export function withoutTextBy(
  check: Check,
  userIds: readonly string[],
): Partial<Check> {
  const isTheirs = (id: string | null) => id !== null && userIds.includes(id);
  const { additions = [] } = check;
  const others = additions.filter(({ authorId }) => !isTheirs(authorId));
  return {
    ...(isTheirs(check.reporterId) && NO_REPORTERS_TEXT),
    ...(isTheirs(directionAuthorId(check)) && NO_DIRECTION),
    ...(others.length < additions.length && { additions: others }),
  };
}

/** The very same object, unless it holds text by one of these users. */
export const hidingTextBy = (
  check: Check,
  userIds: readonly string[],
): Check =>
  userIds.some(id => textBy(check, id))
    ? { ...check, ...withoutTextBy(check, userIds) }
    : check;

/** The changes that put a user's present name to their words. */
export const signedBy = (
  { reporterId, additions }: Check,
  { id, displayName }: { id: string; displayName: string },
): Partial<Check> => ({
  ...(reporterId === id && { reporterName: displayName }),
  ...(additions && {
    additions: additions.map(added =>
      added.authorId === id ? { ...added, authorName: displayName } : added,
    ),
  }),
});

/** What a spotter's history keeps of someone else's check. */
export const sightingOf = (
  check: Check,
  {
    direction,
    inferredDirection,
    note,
  }: Pick<Check, 'direction' | 'inferredDirection' | 'note'> = NO_WORDS,
): Check =>
  checkSchema.parse({
    ...check,
    ...NO_WORDS,
    direction,
    inferredDirection,
    note,
  });
