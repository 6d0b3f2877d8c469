import { z } from 'zod';
import { checkSchema, type Check } from '../records/check';
import {
  displayNameField,
  idField,
  latField,
  lngField,
  orNull,
  provinceField,
} from '../records/fields';
import type { Profile } from '../records/profile';
import { suggestionSchema } from '../records/suggestion';
import { voteSchema } from '../records/vote';

const queuedAction = {
  /** Sent twice, an action has one effect and the same answer. */
  actionId: idField,
  /** How long ago the user tapped. */
  ageMs: orNull(z.number().min(0)),
  /** Who tapped. The action is refused if another account sends it. */
  madeBy: orNull(idField),
};

const reportDetails = checkSchema.pick({
  roadNumber: true,
  direction: true,
  hectometre: true,
});

export const spotterPayloads = {
  submitReport: checkSchema
    .pick({ lat: true, lng: true, note: true, course: true, heading: true })
    .extend({
      ...reportDetails.shape,
      ...queuedAction,
      province: orNull(provinceField),
    }),
  vote: voteSchema
    .pick({ checkId: true, kind: true })
    .extend({ ...queuedAction, lat: latField, lng: lngField }),
  /** A reporter adds what a one-tap report left out. */
  amendReport: reportDetails.extend({ checkId: idField }),
  /** The name is used only when this call creates the profile. */
  openProfile: z.object({ displayName: orNull(displayNameField) }),
  sendSuggestion: suggestionSchema
    .pick({ category: true, text: true, appVersion: true })
    .extend({ actionId: idField }),
  deleteAccount: z.object({}),
};

export interface SpotterAnswers {
  submitReport: { checkId: string; status: Check['status']; merged: boolean };
  vote: Pick<Check, 'status' | 'confirmCount' | 'goneCount'>;
  amendReport: null;
  openProfile: Profile;
  sendSuggestion: null;
  deleteAccount: null;
}
