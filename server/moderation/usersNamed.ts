import { users } from '../store/collections';
import { existing } from '../store/documents';

const LAST_CHARACTER = '\u{10ffff}';

const startingWith = (start: string) =>
  users
    .where('displayName', '>=', start)
    .where('displayName', '<=', start + LAST_CHARACTER);

/** The spellings of `text`, by letter case, with which some name starts. */
async function spellingsInUse(text: string, most: number): Promise<string[]> {
  let spellings = [''];
  for (const letter of text) {
    const cases = [
      ...new Set([letter, letter.toLowerCase(), letter.toUpperCase()]),
    ];
    const longer = spellings.flatMap(start => cases.map(next => start + next));
    const found = await Promise.all(
      longer.map(start => startingWith(start).limit(1).get()),
    );
    spellings = longer
      .filter((_, index) => !found[index]?.empty)
      .slice(0, most);
  }
  return spellings;
}

/**
 * Users whose name starts with `text`, in any letter case. Owners write their
 * name directly, so there is no lower-case copy to search. Instead this walks
 * the name index a letter at a time, at some two reads a letter and spelling.
 */
export async function usersNamed(text: string, most: number) {
  const spellings = await spellingsInUse(text, most);
  const pages = await Promise.all(
    spellings.map(start => startingWith(start).limit(most).get()),
  );
  return pages
    .flatMap(page => page.docs.map(existing))
    .sort((a, b) => a.displayName.localeCompare(b.displayName))
    .slice(0, most);
}
