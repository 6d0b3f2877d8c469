import type { CameraUpdate, ImportPlan } from '../../domain/cameras/planImport';
import {
  CAMERA_FIELDS,
  type StoredCamera,
} from '../../domain/cameras/storedCamera';
import { nearestTown } from '../../domain/places/towns';
import type { ImportedCamera } from '../../domain/records/camera';
import { CAMERA_TYPES } from '../../domain/records/check';
import { shown } from '../files/cells';
import type { CameraFile } from './readCameraFile';
import { describeRemark, type Findings } from './sources/entry';

export function describeCamera(camera: ImportedCamera | StoredCamera): string {
  const { speedLimit, nightSpeedLimit, heading } = camera;
  const facts = [
    camera.type,
    camera.roadNumber,
    speedLimit && `${speedLimit} km/h`,
    nightSpeedLimit && `${nightSpeedLimit} at night`,
    heading !== null && `heading ${heading}°`,
    `near ${nearestTown(camera).name} (${camera.province})`,
  ];
  return `${shown(camera.sourceId ?? '')}: ${facts.filter(Boolean).join(', ')}`;
}

export const describeFindings = ({ skipped, remarks }: Findings) => [
  ...skipped.map(remark => `skip    ${describeRemark(remark)}`),
  ...remarks.map(remark => `note    ${describeRemark(remark)}`),
];

export function summariseFile({ cameras, skipped }: CameraFile): string {
  const counts = CAMERA_TYPES.map(
    type => `${cameras.filter(each => each.type === type).length} ${type}`,
  );
  return `Cameras: ${cameras.length} (${counts.join(', ')}). Skipped: ${skipped.length}.`;
}

const label = ({ number, sourceId }: StoredCamera) =>
  sourceId ? `#${number} ${shown(sourceId)}` : `#${number}`;

function describeUpdate({ stored, changes }: CameraUpdate): string {
  const differences = ([...CAMERA_FIELDS, 'status', 'sourceId'] as const)
    .filter(field => field in changes)
    .map(field => {
      const values = [stored, changes].map(each => JSON.stringify(each[field]));
      return `${field} ${values.join(' → ')}`;
    });
  return `${label(stored)}: ${differences.join(', ')}`;
}

export function describePlan(plan: ImportPlan, retireGone: boolean): string[] {
  const { additions, updates, overruled, gone } = plan;
  const advice = gone.length > 0 ? ' (--retire-gone retires them)' : '';
  return [
    ...additions.map(camera => `add     ${describeCamera(camera)}`),
    ...updates.map(update => `change  ${describeUpdate(update)}`),
    ...overruled.map(({ stored, fields }) =>
      fields.includes('status')
        ? `keep    ${label(stored)}: retired by a moderator`
        : `keep    ${label(stored)}: a moderator's ${fields.join(', ')}`,
    ),
    ...gone.map(
      ({ stored }) =>
        `${retireGone ? 'retire' : 'gone  '}  #${stored.number} ${describeCamera(stored)}`,
    ),
    `Plan: ${additions.length} to add, ${updates.length} to change, ${gone.length} ` +
      (retireGone ? 'to retire.' : `gone from the file${advice}.`),
  ];
}
