import type { Point } from '../../domain/geo/sphere';
import type { TestLogin } from '../seed/testLogins';
import type { EmulatorAddresses } from './emulatedFirebase';

export interface DemoRoute {
  label: string;
  /** What the app should do on the way. */
  outcome: string;
  points: Point[];
}

/** What the demo's server tells its page. */
export interface Demo {
  /** Each run has new emulators, so the app must be installed afresh. */
  runId: string;
  dataLabel: string;
  emulators: EmulatorAddresses;
  routes: DemoRoute[];
  logins: TestLogin[];
}
