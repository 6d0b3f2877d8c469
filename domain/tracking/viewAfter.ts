import type { DriveView } from '../drive/drive.types';
import { initialDriveState } from '../drive/stepDrive';
import type { DriveStatus, DriveTransition } from './driveMachine';
import type { Signal } from './signal';

const NOTHING = initialDriveState.view;

const withoutSpeed = ({ motion }: DriveView) =>
  motion && { ...motion, speedKmh: null };

function viewWith(signal: Signal, view: DriveView): DriveView {
  switch (signal) {
    case 'live':
      return view;
    case 'stale':
      return { ...view, motion: withoutSpeed(view) };
    case 'searching':
      return NOTHING;
    case 'lost':
    case 'longLost':
      // A section goes on through a tunnel.
      return { ...NOTHING, section: view.section };
  }
}

/** What the screens may still show of the last fix after a transition. */
export function viewAfter(
  view: DriveView,
  event: DriveTransition,
  before: DriveStatus,
  { signal, phase, isAbroad }: DriveStatus,
): DriveView {
  if (event.type === 'watchEnded') {
    return { ...NOTHING, motion: withoutSpeed(view) };
  }
  if (event.type === 'positionForgotten') {
    return NOTHING;
  }
  const known = signal === before.signal ? view : viewWith(signal, view);
  if (isAbroad) {
    return { ...NOTHING, motion: known.motion };
  }
  return phase === 'parked' ? { ...known, warnings: [] } : known;
}
