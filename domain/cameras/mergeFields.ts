import { metresBetween } from '../geo/sphere';
import { impliedType } from './impliedType';
import {
  basisOf,
  isEmpty,
  isInferred,
  type ListedCamera,
} from './listedCamera';
import { heldFields, rememberPlace } from './moderatorEdits';
import { SAME_POLE_WITHIN_M, standAlike } from './samePole';
import {
  CAMERA_FIELDS,
  differingFields,
  valuesOf,
  type CameraField,
  type Origin,
  type StoredCamera,
} from './storedCamera';

/** Whose value stays, though a file gives another. */
export type Holder = 'moderator' | 'correction' | 'otherList';

/** One list's word on a stored camera. */
interface Claim {
  stored: StoredCamera;
  camera: ListedCamera;
  list: string | null;
}

/** A value that is only true beside another one. */
const DEPENDS_ON: Partial<Record<CameraField, CameraField>> = {
  nightSpeedLimit: 'speedLimit',
  hectometre: 'roadNumber',
  path: 'endLat',
};

const TYPE_INPUTS = ['speedLimit', 'roadNumber', 'endLat'] as const;

/** Null for a gap that anyone may fill. A moderator's own camera has no gaps. */
function originOf(stored: StoredCamera, field: CameraField): Origin | null {
  const { origins, sourceList: list = null } = stored;
  return list && isEmpty(stored[field])
    ? null
    : (origins?.[field] ?? { list, isInferred: false });
}

function holderOf({ stored, camera }: Claim, field: CameraField) {
  if (heldFields(stored.editedFields).includes(field)) {
    return 'moderator';
  }
  return heldFields(stored.correctedFields).includes(field) &&
    basisOf(camera, field) !== 'corrected'
    ? 'correction'
    : null;
}

/**
 * A list may take back its own word. Between two, what is given beats what is
 * inferred, and then the camera's own list wins.
 */
function outranks({ stored, camera, list }: Claim, field: CameraField) {
  const basis = basisOf(camera, field);
  const held = originOf(stored, field);
  // Roads that came without their posts know nothing of hectometres.
  const isUntold = field === 'hectometre' && camera.hectometre === null;
  const hasOpinion =
    basis === 'given' || (isInferred(camera, field) && !isUntold);
  if (basis === 'corrected' || !held) {
    return basis === 'corrected' || hasOpinion;
  }
  if (held.list === list) {
    // What was inferred for the old place says nothing of the new one.
    const hasMoved =
      !stored.movedFrom && metresBetween(stored, camera) > SAME_POLE_WITHIN_M;
    return held.isInferred
      ? hasOpinion || (hasMoved && isEmpty(camera[field]))
      : basis !== 'absent';
  }
  const rank = (origin: Origin) =>
    (origin.isInferred ? 0 : 2) +
    (origin.list === (stored.sourceList ?? null) ? 1 : 0);
  return (
    hasOpinion &&
    !isEmpty(camera[field]) &&
    rank({ list, isInferred: isInferred(camera, field) }) > rank(held)
  );
}

/** What holds for the file's camera need not hold for the one that results. */
function fitsWith(merged: StoredCamera, { camera }: Claim, field: CameraField) {
  if (basisOf(camera, field) === 'corrected' || isEmpty(camera[field])) {
    return true;
  }
  const other = DEPENDS_ON[field] ?? field;
  return (
    merged[other] === camera[other] &&
    (!isInferred(camera, field) ||
      (metresBetween(merged, camera) <= SAME_POLE_WITHIN_M &&
        standAlike({ ...merged, type: camera.type }, camera)))
  );
}

/** A type that no file gives follows the limit and road that the camera ends up with. */
function typeFor(merged: StoredCamera, claim: Claim): StoredCamera['type'] {
  const { stored, camera, list } = claim;
  const held = originOf(stored, 'type');
  const isOwn = held?.list === list;
  if (holderOf(claim, 'type') || !(isOwn || held?.isInferred)) {
    return stored.type;
  }
  const agreesWith = (other: StoredCamera | ListedCamera) =>
    TYPE_INPUTS.every(field => merged[field] === other[field]);
  if (agreesWith(stored) && !(isOwn && agreesWith(camera))) {
    return stored.type;
  }
  return agreesWith(camera) ? camera.type : impliedType(merged);
}

/** Null where the file has no opinion. Two lists never agree on a place exactly. */
function overruledBy(claim: Claim, field: CameraField): Holder | null {
  const basis = basisOf(claim.camera, field);
  const isOpinion = basis === 'given' && !/lat$|lng$/i.test(field);
  return basis === 'absent' && !isInferred(claim.camera, field)
    ? null
    : (holderOf(claim, field) ?? (isOpinion ? 'otherList' : null));
}

/** The origins of a camera's values, once `list` has written `fields`. */
export function originsAfter(
  stored: Pick<StoredCamera, 'origins' | 'sourceList'>,
  { camera, list }: Omit<Claim, 'stored'>,
  fields: CameraField[],
): Pick<StoredCamera, 'origins'> {
  const entries = CAMERA_FIELDS.flatMap(field => {
    const written = { list, isInferred: isInferred(camera, field) };
    const isOfNote =
      !isEmpty(camera[field]) &&
      (written.isInferred || list !== (stored.sourceList ?? null));
    const origin = fields.includes(field)
      ? isOfNote && written
      : stored.origins?.[field];
    return origin ? [[field, origin] as const] : [];
  });
  const origins = Object.fromEntries(entries);
  return fields.some(field => origins[field] ?? stored.origins?.[field])
    ? { origins }
    : {};
}

/** What a row changes in a stored camera, and where it is overruled. */
export function mergeFields(claim: Claim) {
  const { stored, camera } = claim;
  const isTypeImplied = isInferred(camera, 'type');
  const differing = differingFields(stored, camera).filter(
    field => field !== 'inferredDirection',
  );
  const winning = differing.filter(
    field =>
      !(field === 'type' && isTypeImplied) &&
      !holderOf(claim, field) &&
      outranks(claim, field),
  );
  const proposed = { ...stored, ...valuesOf(camera, winning) };
  const accepted = winning.filter(field => fitsWith(proposed, claim, field));
  const isOrphaned = (field: CameraField) =>
    stored.origins?.[field]?.isInferred &&
    isEmpty(camera[field]) &&
    accepted.some(other => other === DEPENDS_ON[field]);
  const fields = differing.filter(
    field => accepted.includes(field) || isOrphaned(field),
  );
  const changes: Partial<StoredCamera> = valuesOf(camera, fields);
  if (fields.includes('direction')) {
    changes.inferredDirection = camera.inferredDirection;
  }

  const type = typeFor({ ...stored, ...changes }, claim);
  if (isTypeImplied && type !== stored.type) {
    changes.type = type;
    fields.push('type');
  }

  const corrected = fields.filter(
    field => basisOf(camera, field) === 'corrected',
  );
  const { correctedFields = [] } = stored;
  const kept = differing
    .filter(field => !fields.includes(field))
    .flatMap(field => {
      const holder = overruledBy(claim, field);
      return holder ? { field, holder } : [];
    });
  return {
    kept,
    changes: {
      ...changes,
      ...(fields.length > 0 && originsAfter(stored, claim, fields)),
      ...rememberPlace(stored, corrected),
      ...(corrected.length > 0 && {
        correctedFields: [...new Set([...correctedFields, ...corrected])],
      }),
    },
  };
}
