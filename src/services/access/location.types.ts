import type { Access } from '../../types/device.types';

/** Location permission, which each platform grants in its own way. */
export interface LocationAccess {
  read(): Promise<Omit<Access, 'notifications'>>;
  ask(what: 'whileUsing' | 'always'): Promise<void>;
}
