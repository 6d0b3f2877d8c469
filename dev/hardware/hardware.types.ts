import type { Fix } from '../../domain/geo/fix';
import type { Point } from '../../domain/geo/sphere';
import type {
  GrantedPermissions,
  PermissionsService,
  Language,
  Notice,
  PositionMode,
  Tone,
} from '../../src/types/device.types';

export type Prompt = Parameters<PermissionsService['ask']>[0];

/** What the phone's owner and surroundings decide. It outlives the app. */
export interface Conditions extends GrantedPermissions {
  /** The prompts that will be turned down; all others are allowed. */
  refusals: Partial<Record<Prompt, 'denied' | 'blocked'>>;
  online: boolean;
  foreground: boolean;
  /** Off, the position is unavailable whatever the permission. */
  gps: boolean;
  rooted: boolean;
  mocked: boolean;
  language: Language;
  speech: 'works' | 'noVoice' | 'neverEnds';
  inCall: boolean;
}

/** What the app has running on the phone. */
export interface Activity {
  watch: PositionMode | null;
  service: Notice | null;
  notices: Notice[];
  screenAwake: boolean;
}

export type DeviceEvent =
  | { kind: 'spoken'; text: string; language: Language }
  | { kind: 'played'; tone: Tone }
  | { kind: 'hushed' }
  | ({ kind: 'notified' } & Notice)
  | { kind: 'shared'; text: string }
  | { kind: 'asked'; prompt: Prompt }
  | { kind: 'settingsOpened' };

export type EventOf<Kind extends DeviceEvent['kind']> = Extract<
  DeviceEvent,
  { kind: Kind }
>;

/** What is left out is that of a phone standing still, now, under an open sky. */
export type Reading = Point & Partial<Fix>;
