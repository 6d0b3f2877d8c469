import type { KeyValueStorage } from '../../../src/types/device.types';

/** redux-persist takes a timer's turn for each field before it writes. */
const QUIET_TURNS = 40;

/** The phone's storage, which can tell when the app has finished saving. */
export function watchStorage(disk: KeyValueStorage) {
  let underWay = 0;
  let quietTurns = 0;

  function watched<Result>(call: Promise<Result>) {
    underWay++;
    quietTurns = 0;
    return call.finally(() => underWay--);
  }

  const storage: KeyValueStorage = {
    getItem: key => watched(disk.getItem(key)),
    getMany: keys => watched(disk.getMany(keys)),
    setItem: (key, value) => watched(disk.setItem(key, value)),
    setMany: entries => watched(disk.setMany(entries)),
    removeItem: key => watched(disk.removeItem(key)),
  };

  async function untilSaved() {
    quietTurns = 0;
    while (quietTurns < QUIET_TURNS) {
      await new Promise(resolve => setTimeout(resolve));
      quietTurns = underWay > 0 ? 0 : quietTurns + 1;
    }
  }

  return { storage, untilSaved };
}
