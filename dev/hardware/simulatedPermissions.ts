import type {
  GrantedPermissions,
  PermissionsService,
} from '../../src/types/device.types';
import type { Chassis } from './chassis';
import type { Conditions, Prompt } from './hardware.types';

/** Null where a phone would show no prompt. */
function outcomeOf(
  prompt: Prompt,
  { location, notifications, refusals }: Conditions,
): Partial<GrantedPermissions> | null {
  const refusal = refusals[prompt];
  switch (prompt) {
    case 'whileUsing':
      return location === 'denied' ? { location: refusal ?? prompt } : null;
    case 'always':
      return location === 'whileUsing'
        ? { location: refusal ? location : prompt }
        : null;
    case 'notifications':
      return notifications ? null : { notifications: !refusal };
  }
}

export function simulatePermissions({
  conditions,
  events,
}: Chassis): PermissionsService {
  async function read(): Promise<GrantedPermissions> {
    const { location, preciseLocation, notifications } = conditions.get();
    return { location, preciseLocation, notifications };
  }

  return {
    read,
    ask(prompt) {
      const outcome = outcomeOf(prompt, conditions.get());
      if (outcome) {
        events.emit({ kind: 'asked', prompt });
        conditions.set(outcome);
      }
      return read();
    },
    openSystemSettings: async () => events.emit({ kind: 'settingsOpened' }),
  };
}
