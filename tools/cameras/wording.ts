import type { Holder } from '../../domain/cameras/mergeFields';
import type { ImportPlan } from '../../domain/cameras/planImport';
import {
  CAMERA_FIELDS,
  type CameraField,
  type CameraUpdate,
  type StoredCamera,
} from '../../domain/cameras/storedCamera';
import { nearestTown } from '../../domain/places/towns';
import type { ImportedCamera } from '../../domain/records/camera';
import { CAMERA_TYPES } from '../../domain/records/check';
import { shown } from '../files/cells';
import type { CameraFile } from './readCameraFile';
import { whereIs, type Findings, type Remark } from './sources/entry';
import { isRoutine, ROUTINE_SKIPS } from './values/routineSkips';

export function describeCamera(camera: ImportedCamera | StoredCamera): string {
  const { speedLimit, nightSpeedLimit, heading, street, hectometre } = camera;
  const facts = [
    camera.type,
    camera.roadNumber,
    street && shown(street),
    camera.direction && `direction ${shown(camera.direction)}`,
    hectometre !== null && `hm ${hectometre.toFixed(1)}`,
    speedLimit && `${speedLimit} km/h`,
    nightSpeedLimit && `${nightSpeedLimit} at night`,
    heading !== null && `heading ${heading}°`,
    `near ${nearestTown(camera).name} (${camera.province})`,
  ];
  return `${shown(camera.sourceId ?? '')}: ${facts.filter(Boolean).join(', ')}`;
}

const describeRemark = (remark: Remark) =>
  `${whereIs(remark)}: ${remark.reason}`;

/** Each fault gets a line, and each routine reason one for all of its rows. */
export function describeSkipped(skipped: Remark[]): string[] {
  const sums = Object.values(ROUTINE_SKIPS).flatMap(reason => {
    const rows = skipped.filter(row => row.reason === reason);
    return rows[0] && rows.length > 1
      ? `${rows.length} rows, from ${whereIs(rows[0])} on: ${reason}`
      : rows.map(describeRemark);
  });
  const faults = skipped.filter(({ reason }) => !isRoutine(reason));
  return [...faults.map(describeRemark), ...sums];
}

export const describeFindings = ({ skipped, remarks }: Findings) => [
  ...describeSkipped(skipped).map(line => `skip    ${line}`),
  ...remarks.map(remark => `note    ${describeRemark(remark)}`),
];

export function summariseFile({ cameras, skipped }: CameraFile): string {
  const count = (field: CameraField, value: string | null) =>
    cameras.filter(camera => camera[field] === value).length;
  const types = CAMERA_TYPES.map(type => `${count('type', type)} ${type}`);
  return (
    `Cameras: ${cameras.length} (${types.join(', ')}). Skipped: ${skipped.length}. ` +
    `Without a limit: ${count('speedLimit', null)}. ` +
    `Without a road: ${count('roadNumber', null)}. ` +
    `Without a heading: ${count('heading', null)}.`
  );
}

const label = ({ number, sourceId }: StoredCamera) =>
  sourceId ? `#${number} ${shown(sourceId)}` : `#${number}`;

function describeUpdate({ stored, changes }: CameraUpdate): string {
  const differences = ([...CAMERA_FIELDS, 'status', 'sourceId'] as const)
    .filter(field => field in changes && field !== 'inferredDirection')
    .map(field => {
      const values = [stored, changes].map(each => JSON.stringify(each[field]));
      return field === 'path' ? field : `${field} ${values.join(' → ')}`;
    });
  const joined = changes.otherSources ? ['the same pole as in this file'] : [];
  return `${label(stored)}: ${[...joined, ...differences].join(', ')}`;
}

const HOLDERS: Record<Holder, string> = {
  moderator: 'a moderator',
  correction: 'a correction',
  otherList: 'another list',
};

export function describePlan(plan: ImportPlan, retireGone: boolean): string[] {
  const { additions, updates, overruled, gone, listedElsewhere } = plan;
  const advice = gone.length > 0 ? ' (--retire-gone retires them)' : '';
  return [
    ...additions.map(camera => `add     ${describeCamera(camera)}`),
    ...updates.map(update => `change  ${describeUpdate(update)}`),
    ...overruled.map(({ stored, holder, fields }) =>
      fields.includes('status')
        ? `keep    ${label(stored)}: retired by ${HOLDERS[holder]}`
        : `keep    ${label(stored)}: ${HOLDERS[holder]}'s ${fields.join(', ')}`,
    ),
    ...listedElsewhere.map(
      ({ stored }) =>
        `keep    ${label(stored)}: gone from the file, but known from elsewhere`,
    ),
    ...gone.map(
      ({ stored }) =>
        `${retireGone ? 'retire' : 'gone  '}  #${stored.number} ${describeCamera(stored)}`,
    ),
    `Plan: ${additions.length} to add, ${updates.length} to change, ${gone.length} ` +
      (retireGone ? 'to retire.' : `gone from the file${advice}.`),
  ];
}
