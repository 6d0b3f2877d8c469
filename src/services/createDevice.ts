import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import JailMonkey from 'jail-monkey';
import { Share } from 'react-native';
import { findBestLanguageTag } from 'react-native-localize';
import { v4 as randomUuid } from 'uuid';
import type { Device } from '../types/device.types';
import { observeOnline } from './connection';
import { observeForeground } from './foreground';
import { observeLinks } from './links';
import { createBackgroundService } from './notifications/backgroundService';
import { notifier } from './notifications/notifier';
import { createPermissionsService } from './permissions/permissionsService';
import { createPositionSource } from './position';
import { createLoudspeaker } from './sound/loudspeaker';

export function createDevice(): Device {
  const storage = createAsyncStorage('kiekuit');
  let isRooted: boolean | undefined;
  return {
    position: createPositionSource(),
    permissions: createPermissionsService(storage),
    loudspeaker: createLoudspeaker(),
    notifier,
    background: createBackgroundService(),
    storage,
    observeOnline,
    observeForeground,
    observeLinks,
    keepScreenAwake: awake =>
      awake ? activateKeepAwake() : deactivateKeepAwake(),
    async share(message) {
      await Share.share({ message });
    },
    // Asked once, since the search blocks. Its canMockLocation() is left alone:
    // that takes CarPlay for a mock, and each fix says whether it is mocked.
    isRooted: () => (isRooted ??= JailMonkey.isJailBroken()),
    language: () => findBestLanguageTag(['nl', 'en'])?.languageTag ?? 'en',
    newId: () => randomUuid(),
    uptimeMs: () => performance.now(),
  };
}
