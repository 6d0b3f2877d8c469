import type {
  BackgroundService,
  Loudspeaker,
  Notifier,
} from '../../src/types/device.types';
import type { Chassis } from './chassis';
import { createSignal } from './observable';

export const simulateLoudspeaker = ({
  conditions,
  events,
}: Chassis): Loudspeaker => ({
  async speak(text, language) {
    const { speech } = conditions.get();
    if (speech === 'noVoice') {
      throw new Error(`This phone has no voice for "${language}".`);
    }
    events.emit({ kind: 'spoken', text, language });
    if (speech === 'neverEnds') {
      await new Promise(() => {});
    }
  },
  play: async tone => events.emit({ kind: 'played', tone }),
  hush: async () => events.emit({ kind: 'hushed' }),
});

export function simulateNotifier({
  conditions,
  activity,
  events,
}: Chassis): Notifier {
  const allBut = (id: string) =>
    activity.get().notices.filter(notice => notice.id !== id);
  const timers = new Map<string, ReturnType<typeof setTimeout>>();
  const notifier: Notifier = {
    async show(notice) {
      if (conditions.get().notifications) {
        activity.set({ notices: [...allBut(notice.id), notice] });
        events.emit({ kind: 'notified', ...notice });
      }
    },
    async showLater(notice, delayMs) {
      clearTimeout(timers.get(notice.id));
      timers.set(notice.id, setTimeout(notifier.show, delayMs, notice));
    },
    async dismiss(id) {
      clearTimeout(timers.get(id));
      activity.set({ notices: allBut(id) });
    },
  };
  return notifier;
}

export function simulateService({ conditions, activity }: Chassis) {
  const stopPressed = createSignal();
  const killService = () => activity.set({ service: null });
  const background: BackgroundService = {
    async start(wording) {
      if (!conditions.get().foreground && !activity.get().service) {
        throw new Error('A service starts only while the app is visible.');
      }
      activity.set({ service: wording });
    },
    stop: async () => killService(),
    isRunning: async () => activity.get().service !== null,
    onStopPressed: stopPressed.listen,
  };
  return { background, killService, pressStop: () => stopPressed.emit() };
}
