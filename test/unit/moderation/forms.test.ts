import fc from 'fast-check';
import { madeUpChecks } from '../../../dev/seed/madeUpChecks';
import { endOfTypedDay } from '../../../domain/time/endOfTypedDay';
import {
  cameraFormOf,
  cameraFormSchema,
} from '../../../domain/cameras/cameraForm';
import { editedCameraSchema } from '../../../domain/records/camera';
import { amsterdamDay, amsterdamTime } from '../../../domain/time/amsterdam';
import { DAY_MS } from '../../../domain/time/durations';
import { aCamera, MORNING } from '../../support/checks';

describe("a ban's last day", () => {
  test.each([
    '01-03-2027',
    '1/3/27',
    ' 1.3.2027 ',
    '2027-03-01',
    '1 maart 2027',
    '1 Mar 2027',
  ])('%p is 1 March', typed => {
    expect(endOfTypedDay(typed, MORNING)).toBe(Date.UTC(2027, 2, 1, 23) - 1);
  });

  test.each([
    '',
    'soon',
    '31-02-2027',
    '13/13/2027',
    '10-01-2027',
    '1-3',
    '1-1-9999',
  ])('%p is refused', typed => {
    expect(endOfTypedDay(typed, MORNING)).toBeNull();
  });

  test('lasts until that day ends in Amsterdam', () => {
    fc.assert(
      fc.property(fc.nat(800), days => {
        const day = amsterdamDay(MORNING + days * DAY_MS);
        const end = endOfTypedDay(day.split('-').reverse().join('-'), MORNING);
        expect([amsterdamDay(end), amsterdamTime(end)]).toEqual([day, '23:59']);
      }),
      { seed: 5, numRuns: 300 },
    );
  });
});

describe('the camera form', () => {
  test('gives an untouched camera back as it was', () => {
    const cameras = madeUpChecks(100, { now: MORNING }).filter(
      ({ type }) => type !== 'mobile',
    );
    for (const camera of cameras) {
      expect(cameraFormSchema.parse(cameraFormOf(camera))).toEqual(
        editedCameraSchema.parse(camera),
      );
    }
  });

  test.each([
    ['no pin', { start: null }],
    ['a pin in Antwerp', { start: { lat: 51.22, lng: 4.4 } }],
    ['a section without an end', { type: 'section' }],
  ])('refuses %s', (_, changes) => {
    expect(
      cameraFormSchema.safeParse({ ...cameraFormOf(aCamera()), ...changes })
        .success,
    ).toBe(false);
  });
});
