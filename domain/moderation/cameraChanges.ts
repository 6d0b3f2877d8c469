import { editableField, type EditableField } from '../records/camera';
import type { Check } from '../records/check';
import { changesBetween } from './changesBetween';

type Values = Partial<Pick<Check, EditableField>>;

/** The others only follow these, and mean nothing to a reader. */
const TOLD_FIELDS = editableField.exclude([
  'path',
  'inferredDirection',
]).options;

export const cameraChanges = (before: Values, after: Values) =>
  changesBetween<string>(
    Object.fromEntries(TOLD_FIELDS.map(field => [field, before[field]])),
    Object.fromEntries(TOLD_FIELDS.map(field => [field, after[field]])),
  );
