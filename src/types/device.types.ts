import type { Fix } from '../../domain/geo/fix';

export type Unsubscribe = () => void;
export type Language = 'nl' | 'en';

export type PositionMode = 'driving' | 'parked';
/** `unavailable` means switched off on the phone; a lost signal is no trouble. */
export type PositionTrouble = 'denied' | 'unavailable';

export interface PositionSource {
  /** Starts the app's one watch, replacing any that runs. */
  watch(
    mode: PositionMode,
    onFix: (fix: Fix) => void,
    onTrouble: (trouble: PositionTrouble) => void,
  ): Unsubscribe;
  /** Needed at each launch, once the user has granted "always". */
  allowInBackground(): void;
}

export interface GrantedPermissions {
  /** `denied` can still be asked for; `blocked` needs the system settings. */
  location: 'always' | 'whileUsing' | 'denied' | 'blocked';
  preciseLocation: boolean;
  notifications: boolean;
}

export interface PermissionsService {
  read(): Promise<GrantedPermissions>;
  ask(
    what: 'whileUsing' | 'always' | 'notifications',
  ): Promise<GrantedPermissions>;
  openSystemSettings(): Promise<void>;
}

export type Tone =
  'mobile' | 'fixed' | 'section' | 'speeding' | 'urgent' | 'done' | 'off';

/** Nothing is spoken through a call. */
export type SpeechResult = 'ended' | 'inCall';

export interface Loudspeaker {
  /** Resolves when spoken or hushed, with music ducked meanwhile; rejects without a voice. */
  speak(
    text: string,
    language: Language,
    onStart?: () => void,
  ): Promise<SpeechResult>;
  /** Resolves when played or hushed. */
  play(tone: Tone): Promise<void>;
  /** Cuts off whatever sounds and gives music its volume back. */
  hush(): Promise<void>;
  hasVoice(language: Language): Promise<boolean>;
  /** Opens the system's page for that. */
  installVoice(): Promise<void>;
}

export type ChannelId = 'warnings' | 'questions' | 'status' | 'background';
export type ButtonId = 'report' | 'undo' | 'stop' | 'confirm' | 'gone';

export interface Notice {
  /** A notice replaces an earlier one with the same id. */
  id: string;
  /** The channel's name is what Android's settings show. */
  channel: { id: ChannelId; name: string };
  title: string;
  body: string;
  /** They act without opening the app. */
  buttons?: { id: ButtonId; label: string }[];
}

/** Its calls take effect in the order in which they are made. */
export interface Notifier {
  show(notice: Notice): Promise<void>;
  /** Shows it even if the app is gone by then. The same id moves the time. */
  showLater(notice: Notice, delayMs: number): Promise<void>;
  /** Also calls off a notice that is yet to show. */
  dismiss(id: string): Promise<void>;
  onButtonPressed(id: ButtonId, listener: () => void): Unsubscribe;
}

/** Keeps the app running with the screen off. Start it while the app is visible. */
export interface BackgroundService {
  /** Android shows the notice for as long as the service runs. */
  start(notice: Notice): Promise<void>;
  /** Rewords that notice, and never starts anything. */
  update(notice: Notice): Promise<void>;
  stop(): Promise<void>;
  isRunning(): Promise<boolean>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all entries or none. */
  setMany(entries: Record<string, string>): Promise<void>;
}

/** Calls the listener with the current value, then with each change. */
type Observe<Value> = (listener: (value: Value) => void) => Unsubscribe;

/** The phone, as the rest of the app knows it. */
export interface Device {
  position: PositionSource;
  permissions: PermissionsService;
  loudspeaker: Loudspeaker;
  notifier: Notifier;
  background: BackgroundService;
  storage: KeyValueStorage;
  observeOnline: Observe<boolean>;
  observeForeground: Observe<boolean>;
  /** Links that open the app, the one that launched it included. */
  observeLinks: Observe<string>;
  keepScreenAwake(awake: boolean): void;
  share(text: string): Promise<void>;
  isRooted(): boolean;
  language(): Language;
  newId(): string;
  /** Unmoved by changes to the clock. Restarts with the app; may pause in sleep. */
  uptimeMs(): number;
}
