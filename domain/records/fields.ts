import { z } from 'zod';
import { PROVINCES } from '../places/provinces';

/** Lengths of user text, for the schemas and for the forms' counters. */
export const TEXT_LIMITS = {
  direction: { max: 60 },
  street: { max: 60 },
  note: { max: 140 },
  displayName: { min: 3, max: 20 },
  suggestion: { min: 10, max: 1000 },
  banReason: { min: 3, max: 200 },
} as const;

const ROAD_PATTERN = /^[ANS]\d{1,3}$/;

const text = ({ min = 0, max }: { min?: number; max: number }) =>
  z.string().trim().min(min).max(max);

/** A number, or one as people type it: "45,3" and "45.3" are the same. */
const typedNumber = z.union([z.number(), z.string()]).transform(value => {
  if (typeof value === 'number') {
    return value;
  }
  const tidied = value.trim().replace(',', '.');
  return /^-?\d+(\.\d+)?$/.test(tidied) ? Number(tidied) : NaN;
});

const isBlank = (value: unknown) =>
  value === undefined || (typeof value === 'string' && value.trim() === '');

/** A field that may be missing, null or left blank; all three give null. */
export const orNull = <Output, Input>(field: z.ZodType<Output, Input>) =>
  z
    .custom<Input | null>()
    .optional()
    .transform((value): unknown => (isBlank(value) ? null : value))
    .pipe(field.nullable() as z.ZodType<Output | null>);

/** Safe as a Firestore document id and as part of one. */
export const idField = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);
/** Milliseconds since 1970; a Timestamp in Firestore. */
export const instantField = z.number();
export const countField = z.int().min(0);

export const latField = z.number().min(-90).max(90);
export const lngField = z.number().min(-180).max(180);
export const provinceField = z.enum(PROVINCES);

export const headingField = typedNumber
  .pipe(z.number().min(0).max(360))
  .transform(deg => deg % 360);

export const speedLimitField = typedNumber.pipe(z.int().min(5).max(130));

export const hectometreField = typedNumber
  .pipe(z.number().min(0).max(999.9))
  .transform(km => Math.round(km * 10) / 10);

/** "a2", "A 2", "A-2" and "A02" are all A2. */
export const roadNumberField = z
  .string()
  .max(20)
  .transform(road =>
    road
      .toUpperCase()
      .replace(/^\s*([ANS])[\s-]*0{0,2}(?=\d)/, '$1')
      .trim(),
  )
  .pipe(z.string().regex(ROAD_PATTERN, 'expected a road such as A2 or N201'));

export const directionField = text(TEXT_LIMITS.direction);
export const streetField = text(TEXT_LIMITS.street);
export const noteField = text(TEXT_LIMITS.note);
export const displayNameField = text(TEXT_LIMITS.displayName);
export const suggestionTextField = text(TEXT_LIMITS.suggestion);
export const banReasonField = text(TEXT_LIMITS.banReason);
