import type {
  BackgroundService,
  ButtonId,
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
    const { speech, inCall } = conditions.get();
    if (speech === 'noVoice') {
      throw new Error(`This phone has no voice for "${language}".`);
    }
    if (inCall) {
      return 'inCall';
    }
    events.emit({ kind: 'spoken', text, language });
    if (speech === 'neverEnds') {
      await new Promise(() => {});
    }
    return 'ended';
  },
  play: async tone => events.emit({ kind: 'played', tone }),
  hush: async () => events.emit({ kind: 'hushed' }),
  hasVoice: async () => conditions.get().speech !== 'noVoice',
  installVoice: async () => events.emit({ kind: 'settingsOpened' }),
});

export function simulateNotifier({ conditions, activity, events }: Chassis) {
  const pressed = createSignal<ButtonId>();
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
    onButtonPressed: (id, listener) =>
      pressed.listen(each => each === id && listener()),
  };

  function pressButton(label: string) {
    const { notices, service } = activity.get();
    const button = [...notices, service]
      .flatMap(notice => notice?.buttons ?? [])
      .find(each => each.label === label);
    if (!button) {
      throw new Error(`No notification has a button "${label}".`);
    }
    pressed.emit(button.id);
  }

  return { notifier, pressButton };
}

export function simulateService({ conditions, activity }: Chassis) {
  const killService = () => activity.set({ service: null });
  const background: BackgroundService = {
    async start(notice) {
      if (!conditions.get().foreground && !activity.get().service) {
        throw new Error('A service starts only while the app is visible.');
      }
      activity.set({ service: notice });
    },
    update: async notice =>
      activity.set({ service: activity.get().service && notice }),
    stop: async () => killService(),
    isRunning: async () => activity.get().service !== null,
  };
  return { background, killService };
}
