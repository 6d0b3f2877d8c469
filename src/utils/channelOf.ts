import { i18n } from '../content/i18n';
import type { ChannelId } from '../types/device.types';

export const channelOf = (id: ChannelId) => ({
  id,
  name: i18n.t(`drive.channels.${id}`),
});
