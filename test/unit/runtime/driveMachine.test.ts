import fc from 'fast-check';
import { KMH_PER_MPS } from '../../../domain/geo/fix';
import {
  initialDriveStatus,
  isOnTheMove,
  transition,
} from '../../../domain/tracking/driveMachine';
import { north } from '../../support/road';

const at = seconds => ({ clockMs: seconds * 1000, uptimeMs: seconds * 1000 });
const timed = (type, seconds) => ({ type, at: at(seconds) });

const fix = (seconds, alongM, speedKmh) => ({
  ...timed('fixReceived', seconds),
  fix: { ...north(alongM), speedMps: speedKmh / KMH_PER_MPS, accuracyM: 5 },
  motion: { ...north(alongM), speedKmh },
});

const after = events => events.reduce(transition, initialDriveStatus);

const STARTED = [timed('fullPowerStarted', 0), fix(1, 0, 0)];
const DRIVING = [...STARTED, fix(20, 200, 50)];
const PARKED = [...DRIVING, fix(30, 250, 0), timed('secondPassed', 620)];

test.each([
  ['idle', 'before driving off', STARTED],
  ['driving', 'at speed', DRIVING],
  [
    'driving',
    'at a red light',
    [...DRIVING, fix(30, 250, 0), timed('secondPassed', 619)],
  ],
  ['parked', 'after standing for ten minutes', PARKED],
  [
    'idle',
    'when a parked phone is opened',
    [...PARKED, timed('appShown', 700)],
  ],
  ['driving', 'when a parked car leaves', [...PARKED, fix(700, 450, 50)]],
  [
    'driving',
    'after a glance at another app',
    [...DRIVING, { type: 'watchEnded' }, timed('appShown', 60)],
  ],
  [
    'idle',
    'after ten minutes without a watch',
    [...DRIVING, { type: 'watchEnded' }, timed('appShown', 620)],
  ],
])('it is %s %s', (phase, _when, events) => {
  expect(after(events).phase).toBe(phase);
});

test('a drive that loses its watch is still known to be on the move', () => {
  expect(isOnTheMove(after([...DRIVING, { type: 'watchEnded' }]))).toBe(true);
});

test('a late answer about the service does not undo Stop', () => {
  const events = [
    { type: 'serviceStarted' },
    { type: 'serviceSwitchedOff' },
    { type: 'serviceChecked', isRunning: false },
  ];
  expect(after(events).service).toBe('off');
});

test('nothing but a fix starts a drive', () => {
  const type = fc.constantFrom(
    'secondPassed',
    'fullPowerStarted',
    'appShown',
    'watchEnded',
    'locationSwitchedOff',
    'serviceStarted',
  );
  fc.assert(
    fc.property(
      fc.array(type),
      types =>
        after(types.map((each, index) => timed(each, index * 200))).phase !==
        'driving',
    ),
    { seed: 1 },
  );
});
