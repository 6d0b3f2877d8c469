import fc from 'fast-check';
import {
  amsterdamDay,
  amsterdamMidnight,
  amsterdamTime,
} from '../../../domain/time/amsterdam';

const reference = new Intl.DateTimeFormat('sv-SE', {
  timeZone: 'Europe/Amsterdam',
  dateStyle: 'short',
  timeStyle: 'short',
});
const shown = at => `${amsterdamDay(at)} ${amsterdamTime(at)}`;

test('agrees with the time-zone database', () => {
  const moments = fc.integer({
    min: Date.UTC(2020, 0),
    max: Date.UTC(2040, 0),
  });
  fc.assert(
    fc.property(moments, at => {
      expect(shown(at)).toBe(reference.format(at));
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test.each(['2027-03-28', '2027-10-31'])('changes the clock on %s', day => {
  const change = Date.parse(`${day}T01:00Z`);
  expect(shown(change - 1)).toBe(reference.format(change - 1));
  expect(shown(change)).toBe(reference.format(change));
  expect(shown(amsterdamMidnight(day))).toBe(`${day} 00:00`);
});
