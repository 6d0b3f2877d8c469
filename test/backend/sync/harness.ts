import { startFastClock } from '../../../dev/automation/fastClock';
import { startMeteredPhone } from '../../../dev/automation/meteredPhone';
import { hasOpenStatus } from '../../../domain/checks/liveness';
import { checkSchema } from '../../../domain/records/check';
import { DAY_MS } from '../../../domain/time/durations';
import { checks } from '../../../server/store/collections';
import { db } from '../../../server/store/firebase';
import { refreshChecks } from '../../../src/store/thunks/syncThunks';
import { resetEmulators } from '../../emulator/clearEmulators';
import { closeClients } from '../../emulator/clients';
import { aCamera, aMobileCheck } from '../../support/checks';

let clock;
let phones;

/** Each test gets an empty backend, and time that it can skip. */
export function withFastClock() {
  beforeEach(async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    jest.spyOn(console, 'error').mockImplementation();
    await resetEmulators();
    clock = startFastClock(30 * DAY_MS);
    phones = [];
  });
  afterEach(async () => {
    await killPhones();
    jest.restoreAllMocks();
    clock.stop();
  });
  afterAll(() => db.terminate());
}

export const skip = ms => clock.skip(ms);

export function killPhones() {
  phones.splice(0).forEach(phone => phone.stop());
  return closeClients();
}

const byId = list => [...list].sort((a, b) => a.id.localeCompare(b.id));

export async function aPhone(options = {}) {
  const phone = await startMeteredPhone({ clock, ...options });
  phones.push(phone);
  return {
    ...phone,
    /** The emulator now and then garbles a busy stream, which fails one refresh. */
    async refresh() {
      await phone.until(state => !state.checks.isRefreshing);
      await phone.store.dispatch(refreshChecks());
      await phone.untilCurrent();
    },
    /** Answers what the return cost. */
    async comeBack() {
      const used = phone.link.startCounting();
      phone.hardware.set({ foreground: true });
      await phone.untilCurrent();
      return used().reads;
    },
    held() {
      const { mobile, cameras } = phone.store.getState().checks;
      return byId([...mobile, ...cameras]);
    },
  };
}

export const openOnServer = async () =>
  byId(
    (await checks.get()).docs
      .map(found => checkSchema.parse(found.data()))
      .filter(hasOpenStatus),
  );

const some = make => (length, prefix, fields?) =>
  Array.from({ length }, (_, index) =>
    make({
      id: `${prefix}-${index}`,
      reportedAt: Date.now(),
      updatedAt: Date.now(),
      ...fields,
    }),
  );
export const cameras = some(aCamera);
export const reports = some(aMobileCheck);
