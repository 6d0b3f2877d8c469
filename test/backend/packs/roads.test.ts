import { startHeadlessApp } from '../../../dev/automation/headlessApp';
import { createMemoryStorage } from '../../../dev/hardware/memoryStorage';
import { at } from '../../../dev/roads/sketch';
import { buildNetwork } from '../../../domain/roads/buildNetwork';
import { db } from '../../../server/store/firebase';
import { publishPack } from '../../../server/store/packs';
import { selectRoadNetwork } from '../../../src/store/slices/roadsSlice';
import { resetEmulators } from '../../emulator/clearEmulators';
import { closeClients } from '../../emulator/clients';

afterAll(() => Promise.all([closeClients(), db.terminate()]));

test('the app fetches the roads by itself, and has them after a restart offline', async () => {
  const { bytes } = buildNetwork([
    { number: 'N201', points: [at(0, 0), at(0, 900)] },
  ]);
  await resetEmulators(() => publishPack('roads', bytes));
  const storage = createMemoryStorage();

  for (const online of [true, false]) {
    const app = await startHeadlessApp({ storage, online });
    await app.until(selectRoadNetwork);
    app.stop();
    const [link] = selectRoadNetwork(app.store.getState()).allLinks();
    expect(link.road.number).toBe('N201');
  }
});
