import type { GrantedPermissions } from '../../types/device.types';

/** Location permission, which each platform grants in its own way. */
export interface LocationPermission {
  read(): Promise<Omit<GrantedPermissions, 'notifications'>>;
  ask(what: 'whileUsing' | 'always'): Promise<void>;
}
