import type { PushChannel } from '../../src/types/push.types';

/** Has no token and never delivers a message. */
export const silentPushChannel: PushChannel = {
  register: async () => null,
  onMessage: () => () => {},
};
