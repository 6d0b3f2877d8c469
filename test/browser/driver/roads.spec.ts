import { dualCarriageway } from '../../../dev/roads/sketch';
import { buildNetwork } from '../../../domain/roads/buildNetwork';
import { publishPack } from '../../../server/store/packs';
import { aCamera, aMobileCheck } from '../../support/checks';
import { north } from '../../support/road';
import { expect, storeChecks, test } from '../fixtures';
import {
  driveNorth,
  picture,
  spoken,
  untilChecksArrive,
} from '../support/driver';
import { expectLegible } from '../support/legible';

const lineAt = eastM => [north(-9000, eastM), north(4000, eastM)];

/** The car's motorway, and a street that runs 70 m beside it. */
const ROADS = buildNetwork([
  ...dualCarriageway(lineAt(-10), { number: 'A2', speedLimit: 100 }),
  { kind: 'tertiary', name: 'Parallelweg', speedLimit: 60, points: lineAt(70) },
]);

test('the Dashboard knows the road, and only its checks sound, also offline', async ({
  openPhone,
}) => {
  await publishPack('roads', ROADS.bytes);
  await storeChecks([
    aCamera({ ...north(0, 74), roadNumber: null, speedLimit: 60 }),
    aMobileCheck({ ...north(1500), reportedAt: Date.now() }),
  ]);
  const phone = await openPhone({ width: 360, height: 740 });
  const shield = picture(phone, 'You are on the A2');
  const signsFirst = phone.text('Road signs always come first');
  await untilChecksArrive(phone);

  let alongM = -8000;
  await phone.withTimersHeld(async () => {
    await expect(async () => {
      await driveNorth(phone, alongM, (alongM += 100));
      await expect(shield).toBeVisible({ timeout: 1000 });
    }).toPass();
    await expectLegible(phone, shield, picture(phone, /100/).first());
    await expect(phone.text(/^[6-9]\.\d\s?km$/)).toBeVisible();
    await expect(signsFirst).toBeVisible();
  });
  await expect(signsFirst).toBeHidden();

  await phone.set({ online: false });
  await driveNorth(phone, alongM, alongM + 300);
  await phone.restart();
  await driveNorth(phone, -1500, 500);
  await expect(shield).toBeVisible();
  expect(await signsFirst.count()).toBe(0);
  await driveNorth(phone, 520, 1200);
  await expect
    .poll(() => spoken(phone))
    .toEqual([
      expect.stringMatching(/^Mobile check in \d+ metres\. Limit 100\.$/),
    ]);

  await driveNorth(phone, 1220, 4600);
  await expect(picture(phone, /^Speed 80/)).toBeVisible();
  await expect(shield).toBeHidden();
  await expect(picture(phone, /100/)).toBeHidden();
});
