import { north } from '../../support/road';
import { expect, type Phone } from '../fixtures';

/** Drives up the test road, between two distances from where `aCamera` stands. */
export const driveNorth = (
  phone: Phone,
  fromM: number,
  toM: number,
  kmh = 80,
) => phone.drive([north(fromM), north(toM)], kmh);

export const untilChecksArrive = (phone: Phone) =>
  expect(phone.text(/^\d\d:\d\dUpdated$/)).toBeVisible();

/** The speedometer and the limit signs. */
export const picture = (phone: Phone, name: string | RegExp) =>
  phone.page.getByRole('img', { name, exact: true });

export const fullWarning = (phone: Phone) => phone.page.getByRole('alert');

export const spoken = async (phone: Phone) =>
  (await phone.logged('spoken')).map(({ text }) => text);
