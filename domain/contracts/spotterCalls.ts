import { z } from 'zod';
import { cameraSchema } from '../records/camera';
import { checkSchema, type Check } from '../records/check';
import { correctableField, POLE_KINDS } from '../records/correction';
import {
  displayNameField,
  idField,
  latField,
  lngField,
  orNull,
  provinceField,
} from '../records/fields';
import type { Profile } from '../records/profile';
import {
  complaintSubjectSchema,
  suggestionSchema,
} from '../records/suggestion';
import { voteSchema } from '../records/vote';

export const queuedAction = {
  /** Sent twice, an action has one effect and the same answer. */
  actionId: idField,
  /** How long ago the user tapped. */
  ageMs: orNull(z.number().min(0)),
  /** Who tapped. The action is refused if another account sends it. */
  madeBy: orNull(idField),
};

const unlessLeftOut = <Field extends z.ZodType>(field: Field) =>
  z.undefined().or(field).optional();

export const spotterPayloads = {
  submitReport: checkSchema
    .pick({
      lat: true,
      lng: true,
      roadNumber: true,
      carriageway: true,
      street: true,
      direction: true,
      inferredDirection: true,
      hectometre: true,
      note: true,
      course: true,
      heading: true,
    })
    .extend({
      ...queuedAction,
      province: orNull(provinceField),
      /** Also asks the moderators to make it a camera. */
      pole: z.enum(POLE_KINDS).nullish(),
      /** How much of its age went on filling in the form. */
      draftingMs: z.number().min(0).optional(),
      /** Used if this call gets there before `openProfile`. */
      displayName: orNull(displayNameField),
    }),
  /** Asks the moderators to give a camera these `fields` of `camera`. */
  submitCorrection: z.object({
    ...queuedAction,
    checkId: idField,
    camera: cameraSchema,
    fields: correctableField
      .array()
      .min(1)
      .max(correctableField.options.length),
    note: checkSchema.shape.note,
  }),
  vote: voteSchema
    .pick({ checkId: true, kind: true })
    .extend({ ...queuedAction, lat: latField, lng: lngField }),
  /** Undoes an action if it has arrived, and bars it if not. */
  discardAction: z.object(queuedAction).omit({ ageMs: true }),
  /** A reporter adds details. A field that is left out stays as it is. */
  amendReport: z.object({
    checkId: idField,
    roadNumber: unlessLeftOut(checkSchema.shape.roadNumber),
    direction: unlessLeftOut(checkSchema.shape.direction),
    hectometre: unlessLeftOut(checkSchema.shape.hectometre),
  }),
  /** The name is used only while the user has chosen none. */
  openProfile: z.object({ displayName: orNull(displayNameField) }),
  sendSuggestion: suggestionSchema
    .pick({ category: true, text: true, appVersion: true })
    .extend({
      ...queuedAction,
      subject: complaintSubjectSchema.omit({ label: true }).nullish(),
      /** Written while signed out, whoever has signed in since. */
      isAnonymous: z.boolean().default(false),
    }),
  deleteAccount: z.object({}),
};

export interface SpotterAnswers {
  submitReport: { checkId: string; status: Check['status']; merged: boolean };
  submitCorrection: null;
  vote: Pick<Check, 'status' | 'confirmCount' | 'goneCount'>;
  discardAction: null;
  amendReport: null;
  openProfile: Profile;
  sendSuggestion: null;
  deleteAccount: null;
}
