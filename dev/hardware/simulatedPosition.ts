import type { Fix } from '../../domain/geo/fix';
import type {
  PositionSource,
  PositionTrouble,
} from '../../src/types/device.types';
import type { Chassis } from './chassis';
import type { Conditions, Reading } from './hardware.types';

const STANDING_STILL = { speedMps: 0, headingDeg: null, accuracyM: 5 };
const APPROXIMATE = { speedMps: null, headingDeg: null, accuracyM: 3000 };

interface Watcher {
  onFix(fix: Fix): void;
  onTrouble(trouble: PositionTrouble): void;
}

function troubleIn({ location, gps }: Conditions): PositionTrouble | null {
  if (location === 'denied' || location === 'blocked') {
    return 'denied';
  }
  return gps ? null : 'unavailable';
}

export function simulatePosition({ conditions, activity }: Chassis) {
  let watcher: Watcher | null = null;
  let isAllowedInBackground = false;
  let trouble = troubleIn(conditions.get());

  const reportTrouble = () => trouble && watcher?.onTrouble(trouble);

  conditions.listen(current => {
    if (troubleIn(current) !== trouble) {
      trouble = troubleIn(current);
      reportTrouble();
    }
  });

  function isAppAwake() {
    const { foreground, location } = conditions.get();
    return (
      foreground ||
      (location === 'always' &&
        isAllowedInBackground &&
        activity.get().service !== null)
    );
  }

  const position: PositionSource = {
    watch(mode, onFix, onTrouble) {
      const started = { onFix, onTrouble };
      watcher = started;
      activity.set({ watch: mode });
      void Promise.resolve().then(reportTrouble);
      return () => {
        if (watcher === started) {
          watcher = null;
          activity.set({ watch: null });
        }
      };
    },
    allowInBackground() {
      isAllowedInBackground = true;
    },
  };

  /** Tells whether the fix reached the app. */
  function emitFix(reading: Reading): boolean {
    if (!watcher || trouble || !isAppAwake()) {
      return false;
    }
    const { mocked, preciseLocation } = conditions.get();
    watcher.onFix({
      at: Date.now(),
      ...STANDING_STILL,
      ...reading,
      ...(preciseLocation ? null : APPROXIMATE),
      mocked: mocked || reading.mocked === true,
    });
    return true;
  }

  return { position, emitFix };
}
