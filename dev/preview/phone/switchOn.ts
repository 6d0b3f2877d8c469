import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { browserLocalPersistence } from 'firebase/auth';
import { createBackend } from '../../../src/api/createBackend';
import { createSimulatedDevice } from '../../hardware/simulatedDevice';
import { openEmulatedFirebase } from '../emulatedFirebase';
import { installApp, isWelcomeFinished } from './installApp';
import { createReceiver } from './receiver';
import { changeSetup, readSetup } from './setup';
import { runStatusBar } from './statusBar';
import { createTimeControls } from './timeControls';
import { watchStorage } from './watchStorage';

/** Readies the hardware and the backend for one run of the app. */
export async function switchOn() {
  const { emulators, conditions, installation, launchLink } = readSetup();
  const disk = createAsyncStorage('kiekuit');
  const { storage, untilSaved } = watchStorage(disk);
  const backend = createBackend(
    openEmulatedFirebase(emulators, browserLocalPersistence),
  );
  if (installation) {
    await installApp(installation, disk, backend.accounts);
  }
  changeSetup({ installation: null, launchLink: null });

  const hardware = createSimulatedDevice({
    ...conditions,
    storage,
    launchLink,
  });
  const receiver = createReceiver(hardware.emitFix);
  hardware.conditions.listen(changed =>
    changeSetup({ conditions: { ...changed, foreground: true } }),
  );
  hardware.activity.observe(
    'watch',
    watch => watch && receiver.startRepeating(),
  );
  runStatusBar(hardware);
  return {
    ...hardware,
    ...receiver,
    ...createTimeControls(hardware.device),
    untilSaved,
    backend,
    changeSetup,
    isWelcomeFinished: () => isWelcomeFinished(disk),
  };
}

export type PhoneControls = Awaited<ReturnType<typeof switchOn>>;

declare global {
  interface Window {
    /** How the demo's panel and the automation reach the phone page. */
    phone: Promise<PhoneControls>;
  }
}
