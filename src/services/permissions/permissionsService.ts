import { Platform } from 'react-native';
import { openSettings } from 'react-native-permissions';
import type {
  PermissionsService,
  KeyValueStorage,
} from '../../types/device.types';
import { askToNotify, mayNotify } from '../notifications/permission';
import { androidLocation } from './androidLocation';
import { iosLocation } from './iosLocation';

export function createPermissionsService(
  storage: KeyValueStorage,
): PermissionsService {
  const location =
    Platform.OS === 'ios' ? iosLocation : androidLocation(storage);

  const read = async () => ({
    ...(await location.read()),
    notifications: await mayNotify(),
  });

  return {
    read,
    async ask(what) {
      await (what === 'notifications' ? askToNotify() : location.ask(what));
      return read();
    },
    openSystemSettings: () => openSettings(),
  };
}
