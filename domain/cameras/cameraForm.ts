import { z } from 'zod';
import { addressAt, NO_ADDRESS } from '../addresses/addressAt';
import { sectionEnd } from '../checks/placement';
import type { Point } from '../geo/sphere';
import type { Province } from '../places/provinces';
import {
  editableField,
  editedCameraSchema,
  type EditedCamera,
} from '../records/camera';
import type { CameraType, Check } from '../records/check';
import type { RoadNetwork } from '../roads/roads.types';
import { endOfTypedDay, typedDay } from '../time/endOfTypedDay';
import { endsAtStart } from './admission';
import { provinceOfCamera } from './provinceOfCamera';

const typed = (value?: string | number | null) => String(value ?? '');

/** The camera form's values: empty, or those of the camera being edited. */
export const cameraFormOf = (camera?: Check) => ({
  type: (camera?.type ?? 'fixed') as CameraType,
  start: (camera ? { lat: camera.lat, lng: camera.lng } : null) as Point | null,
  end: camera ? sectionEnd(camera) : null,
  path: camera?.path ?? null,
  /** Cleared when the pin moves, so that it follows from the new place. */
  province: (camera?.province ?? null) as Province | null,
  roadNumber: typed(camera?.roadNumber),
  direction: typed(camera?.direction),
  inferredDirection: camera?.inferredDirection ?? null,
  street: typed(camera?.street),
  hectometre: typed(camera?.hectometre),
  heading: camera?.heading ?? null,
  speedLimit: typed(camera?.speedLimit),
  nightSpeedLimit: typed(camera?.nightSpeedLimit),
  note: typed(camera?.note),
  /** A movable pole's last day. */
  expiresAt: camera?.expiresAt ? typedDay(camera.expiresAt) : '',
});

export type CameraForm = ReturnType<typeof cameraFormOf>;
export type Placing = Pick<CameraForm, 'type' | 'start' | 'end' | 'heading'>;

/** Null while a pin is missing or abroad. */
export function placementOf({
  type,
  start,
  end,
  province,
}: Pick<CameraForm, 'type' | 'start' | 'end' | 'province'>) {
  const isSection = type === 'section';
  const farEnd = isSection ? end : { lat: null, lng: null };
  if (!start || !farEnd || (isSection && endsAtStart(start, end))) {
    return null;
  }
  const place = { ...start, endLat: farEnd.lat, endLng: farEnd.lng };
  const found = provinceOfCamera(place);
  return found && { ...place, province: province ?? found };
}

const addressOf = (roads: RoadNetwork | null, { start, heading }: Placing) =>
  start ? addressAt(roads, { ...start, heading, isMapped: true }) : NO_ADDRESS;

/**
 * What changes in the form when a pin moves or the arrow turns. What the roads
 * had filled in follows, and what someone typed stays.
 */
export function afterPlacing(
  form: CameraForm,
  change: Partial<Placing>,
  roads: RoadNetwork | null,
): Partial<CameraForm> {
  const placed = { ...form, ...change };
  const changes: Partial<CameraForm> = {
    ...change,
    ...(change.start && { province: null }),
  };
  if (placed.type === 'section') {
    // Its ends tell which way it runs.
    return { ...changes, heading: null };
  }
  const [before, after] = [addressOf(roads, form), addressOf(roads, placed)];
  if (change.start) {
    for (const field of ['roadNumber', 'street', 'hectometre'] as const) {
      if (['', typed(before[field])].includes(form[field])) {
        changes[field] = typed(after[field]);
      }
    }
  }
  const isTurned =
    placed.heading !== form.heading || after.direction !== before.direction;
  if (isTurned && ['', form.inferredDirection].includes(form.direction)) {
    changes.direction = after.direction;
    changes.inferredDirection = after.inferredDirection;
  }
  return changes;
}

/** A last day as it is typed; left empty, there is none. */
export const lastDayField = z
  .string()
  .transform(day =>
    day.trim() ? (endOfTypedDay(day, Date.now()) ?? NaN) : null,
  );

export const cameraFormSchema = z
  .custom<CameraForm>()
  .transform((form): unknown => ({
    ...form,
    ...placementOf(form),
    expiresAt: lastDayField.parse(form.expiresAt),
  }))
  .pipe(editedCameraSchema);

/** Only these are saved, so that a form that stood open undoes nobody's work. */
export const changedFields = (opened: Check, saved: EditedCamera) =>
  editableField.options.filter(field => opened[field] !== saved[field]);
