import { MINUTE_MS } from '../../../domain/time/durations';
import { aCamera, aMobileCheck } from '../../support/checks';
import { storeChecks, type Phone } from '../fixtures';

/** Numbered from 1, oldest first. Without a type, a check is mobile. */
export const storeNumbered = (...checks: { [field: string]: unknown }[]) =>
  storeChecks(
    checks.map((fields, place) =>
      (fields.type ? aCamera : aMobileCheck)({
        id: `check-${place + 1}`,
        number: place + 1,
        reportedAt: Date.now() - (checks.length - place) * MINUTE_MS,
        ...fields,
      }),
    ),
  );

/** Rows on the List; pins on the Map. */
export const shownChecks = ({ page }: Phone) =>
  page.getByRole('button', {
    name: /^(Mobile check|Fixed camera|Section control|Local camera)/,
  });

export const rowNumbers = (phone: Phone) =>
  shownChecks(phone).getByText(/^#\d+$/);

export const segment = ({ page }: Phone, name: string) =>
  page.getByRole('tab', { name });

export const sortOption = ({ page }: Phone, name: string) =>
  page.getByRole('radio', { name: new RegExp(`^${name}`) });

export const roadsField = ({ page }: Phone) =>
  page.getByRole('textbox', { name: 'Road numbers' });
