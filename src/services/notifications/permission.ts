import notifee, { AuthorizationStatus } from '@notifee/react-native';
import type { ChannelId } from '../../types/device.types';

export async function mayNotify(
  channelId: ChannelId = 'warnings',
): Promise<boolean> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  return (
    authorizationStatus === AuthorizationStatus.AUTHORIZED &&
    !(await notifee.isChannelBlocked(channelId))
  );
}

export const askToNotify = () => notifee.requestPermission({ badge: false });
