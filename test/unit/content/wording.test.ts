import { en } from '../../../src/content/en';
import { nl } from '../../../src/content/nl';

const placeholders = wording =>
  typeof wording === 'string'
    ? (wording.match(/{{\w+}}/g) ?? []).sort()
    : Object.fromEntries(
        Object.entries(wording).map(([key, part]) => [key, placeholders(part)]),
      );

test('Dutch has every English text, with the same placeholders', () => {
  expect(placeholders(nl)).toEqual(placeholders(en));
});
