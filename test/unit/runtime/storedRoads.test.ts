import { createMemoryStorage } from '../../../dev/hardware/memoryStorage';
import { buildNetwork } from '../../../domain/roads/buildNetwork';
import { openPackCache } from '../../../src/runtime/sync/packCache';
import { roadsLoop } from '../../../src/runtime/sync/roadsLoop';
import { aCamera } from '../../support/checks';
import { north } from '../../support/road';
import { startCar, wait } from './car';

const roadAt = (eastM, name) => ({
  name,
  points: [north(-3000, eastM), north(1000, eastM)],
});
const ROADS = buildNetwork([roadAt(0, 'Rijksweg'), roadAt(70, 'Ventweg')]);

async function storageWith(bytes) {
  const storage = createMemoryStorage();
  const manifest = async () => ({
    edition: 'first',
    size: bytes.length,
    bytes,
    partIds: [],
    publishedAt: Date.now(),
  });
  const saving = openPackCache('roads', pack => pack, {
    backend: { packs: { manifest } },
    device: { storage },
  }).update();
  await wait(0.01);
  await saving;
  return storage;
}

/** A navigation app keeps the GPS warm, so the first fix comes at once. */
async function launchOnTheMove(pack, cameraEastM) {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const car = await startCar({
    storage: await storageWith(pack),
    moreLoops: [roadsLoop],
    checks: [aCamera({ ...north(0, cameraEastM), roadNumber: null })],
  });
  car.emitFix({ ...north(-400), speedMps: 22, headingDeg: 1 });
  await wait(1);
  return car;
}

test.each([
  ['is quiet for the road beside', ROADS.bytes, 74, 0],
  ['sounds for the car’s own road', ROADS.bytes, 4, 1],
  ['sounds when the stored roads are damaged', new Uint8Array(40), 74, 1],
])('the very first fix %s', async (_, pack, cameraEastM, sentences) => {
  const car = await launchOnTheMove(pack, cameraEastM);
  expect(car.spoken()).toHaveLength(sentences);
});
