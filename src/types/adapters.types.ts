import type { Backend } from './backend.types';
import type { Device } from './device.types';

/** All that the store knows of the world outside it. */
export interface Adapters {
  backend: Backend;
  device: Device;
}
