import { z } from 'zod';
import { spotterPayloads } from '../contracts/spotterCalls';
import type { Motion } from '../drive/drive.types';
import { metresBetween, wrapDeg, type Point } from '../geo/sphere';
import { provinceField } from '../records/fields';
import type { ReportDraft } from './pendingAction';

export const SIDES = ['mine', 'other', 'both'] as const;
export type Side = (typeof SIDES)[number];

/** Further from the car, the road may run another way. */
const COURSE_HOLDS_M = 1000;

const { lat, lng, note, pole } = spotterPayloads.submitReport.shape;

export const roadDetailsSchema = spotterPayloads.submitReport.pick({
  roadNumber: true,
  direction: true,
  hectometre: true,
});

export const reportFormSchema = roadDetailsSchema.extend({
  pin: z.custom<Point | null>().pipe(z.object({ lat, lng })),
  province: provinceField.nullable().pipe(provinceField),
  side: z.enum(SIDES),
  note,
  pole,
});

export type RoadDetailsInput = z.input<typeof roadDetailsSchema>;
export type ReportFormInput = z.input<typeof reportFormSchema>;
export type ReportFormOutput = z.output<typeof reportFormSchema>;

/** The reporter's course, if it says anything about the road under the pin. */
export const courseAtPin = (pin: Point | null, car: Motion | null) =>
  pin && car && metresBetween(pin, car) <= COURSE_HOLDS_M
    ? car.courseDeg
    : null;

/** Where the checked traffic is going; null warns both ways. */
export const headingOfSide = (side: Side, courseDeg: number | null) =>
  courseDeg === null || side === 'both'
    ? null
    : wrapDeg(courseDeg + (side === 'other' ? 180 : 0));

export function spotAtPin(pin: Point, side: Side, car: Motion | null) {
  const course = courseAtPin(pin, car);
  return { ...pin, course, heading: headingOfSide(side, course) };
}

export const draftFromForm = (
  { pin, side, ...details }: ReportFormOutput,
  car: Motion | null,
): ReportDraft => ({ ...details, ...spotAtPin(pin, side, car) });
