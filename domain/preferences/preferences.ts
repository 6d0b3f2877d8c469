import { z } from 'zod';
import { WARNING_TYPES } from '../records/check';
import { provinceField, roadNumberField } from '../records/fields';

export const WARN_DISTANCES = [300, 500, 1000, 'auto'] as const;
export const SPEED_MARGINS = [0, 3, 5, 10] as const;
export const LIST_SORTS = ['date', 'road', 'number', 'nearest'] as const;
export const LANGUAGE_CHOICES = ['system', 'nl', 'en'] as const;
export const APPEARANCES = ['system', 'light', 'dark'] as const;

/** Each field has its own default, so one unreadable value costs no others. */
export const preferencesSchema = z.object({
  warnTypes: z.array(z.enum(WARNING_TYPES)).catch([...WARNING_TYPES]),
  warnDistanceM: z.literal(WARN_DISTANCES).catch(500),
  speedMarginKmh: z.literal(SPEED_MARGINS).catch(3),
  roadSpeedAlert: z.boolean().catch(false),
  voice: z.boolean().catch(true),
  background: z.boolean().catch(false),
  /** None means all, as for `roadFilter`. */
  provinces: z.array(provinceField).catch([]),
  roadFilter: z.array(roadNumberField).catch([]),
  listSort: z.enum(LIST_SORTS).catch('date'),
  disclaimerAccepted: z.boolean().catch(false),
  welcomeFinished: z.boolean().catch(false),
  /** Whether the driver has been told that signs come before the map's limits. */
  signsNoticeSeen: z.boolean().catch(false),
  language: z.enum(LANGUAGE_CHOICES).catch('system'),
  appearance: z.enum(APPEARANCES).catch('system'),
  recentRoads: z.array(roadNumberField).catch([]),
  /** Reporters whose name and text this phone does not show. */
  hiddenReporterIds: z.array(z.string()).catch([]),
});

export type Preferences = z.output<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES = preferencesSchema.parse({});
