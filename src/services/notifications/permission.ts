import notifee, { AuthorizationStatus } from '@notifee/react-native';
import type { Notice } from '../../types/device.types';

const WARNINGS_CHANNEL: Notice['channel']['id'] = 'warnings';

export async function mayNotify(): Promise<boolean> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  return (
    authorizationStatus === AuthorizationStatus.AUTHORIZED &&
    !(await notifee.isChannelBlocked(WARNINGS_CHANNEL))
  );
}

export const askToNotify = () => notifee.requestPermission({ badge: false });
