import type { CallAnswer } from '../../domain/contracts/callables';
import { phoneLoop } from '../../src/runtime/phoneLoop';
import { syncLoop } from '../../src/runtime/sync/syncLoop';
import { trackingLoop } from '../../src/runtime/tracking/trackingLoop';
import { openRadioLink } from '../preview/server/radioLink';
import type { FastClock } from './fastClock';
import { startHeadlessApp } from './headlessApp';
import { openWireMeter } from './wireMeter';

type Options = Parameters<typeof startHeadlessApp>[0] & { clock?: FastClock };

/** A phone's link, with what Firestore sends over it counted. */
export async function openMeteredLink() {
  const link = await openRadioLink();
  const { addresses } = link;
  const meter = await openWireMeter(addresses.ports.firestore);
  return {
    ...link,
    addresses: {
      ...addresses,
      ports: { ...addresses.ports, firestore: meter.port },
    },
    startCounting: meter.startCounting,
    untilIdle: meter.untilIdle,
    close() {
      meter.close();
      link.close();
    },
  };
}

/** The app on such a link, after its first refresh. `used` counts from its launch. */
export async function startMeteredPhone({ clock, ...options }: Options = {}) {
  const link = await openMeteredLink();
  const used = link.startCounting();
  const app = await startHeadlessApp({
    loops: [phoneLoop, syncLoop, trackingLoop],
    ...options,
    link,
    online: false,
  });
  if (clock) {
    // The Functions emulator is another process, which keeps the real time.
    const { call } = app.backend;
    app.backend.call = async (name, input) =>
      name === 'serverTime'
        ? ({ now: clock.now() } as CallAnswer<typeof name>)
        : call(name, input);
  }
  const untilCurrent = () =>
    app.until(({ checks }) => !checks.isRefreshing && !checks.hasFailed);

  app.hardware.set({ online: true });
  await untilCurrent();
  return { ...app, link, used, untilCurrent };
}
