import type { Device, KeyValueStorage } from '../../src/types/device.types';
import { createChassis } from './chassis';
import type { Conditions, DeviceEvent, EventOf } from './hardware.types';
import { createMemoryStorage } from './memoryStorage';
import { createSignal } from './observable';
import {
  simulateLoudspeaker,
  simulateNotifier,
  simulateService,
} from './simulatedOutputs';
import { simulatePermissions } from './simulatedPermissions';
import { simulatePosition } from './simulatedPosition';

interface Options extends Partial<Conditions> {
  storage?: KeyValueStorage;
  /** The link that launches the app. */
  launchLink?: string | null;
}

/** One run of the app on a phone: its `device`, and the controls around it. */
export function createSimulatedDevice({
  storage = createMemoryStorage(),
  launchLink,
  ...initial
}: Options = {}) {
  const chassis = createChassis(initial);
  const { conditions, activity, events } = chassis;
  const { position, emitFix } = simulatePosition(chassis);
  const { background, killService } = simulateService(chassis);
  const { notifier, pressButton } = simulateNotifier(chassis);
  const links = createSignal<string>();
  const launchedAt = performance.now();
  const log: DeviceEvent[] = [];
  events.listen(event => log.push(event));

  const device: Device = {
    position,
    permissions: simulatePermissions(chassis),
    loudspeaker: simulateLoudspeaker(chassis),
    notifier,
    background,
    storage,
    observeOnline: listener => conditions.observe('online', listener),
    observeForeground: listener => conditions.observe('foreground', listener),
    observeLinks(listener) {
      if (launchLink) {
        listener(launchLink);
      }
      return links.listen(listener);
    },
    keepScreenAwake: screenAwake => activity.set({ screenAwake }),
    share: async text => events.emit({ kind: 'shared', text }),
    isRooted: () => conditions.get().rooted,
    language: () => conditions.get().language,
    newId: () => crypto.randomUUID(),
    uptimeMs: () => performance.now() - launchedAt,
  };

  return {
    device,
    conditions,
    activity,
    set: conditions.set,
    /** The user leaves the app for this, and so the app notices. */
    changeInSettings(changes: Partial<Conditions>) {
      conditions.set({ foreground: false });
      conditions.set({ ...changes, foreground: true });
    },
    emitFix,
    killService,
    pressButton,
    openLink: links.emit,
    log,
    logged: <Kind extends DeviceEvent['kind']>(kind: Kind) =>
      log.filter((event): event is EventOf<Kind> => event.kind === kind),
    onEvent: events.listen,
  };
}

export type SimulatedDevice = ReturnType<typeof createSimulatedDevice>;
