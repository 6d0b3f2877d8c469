import type { CheckType } from '../../../domain/records/check';
import type { IconName } from '../common/Icon';

export const CHECK_ICONS: Record<CheckType, IconName> = {
  mobile: 'local-police',
  fixed: 'photo-camera',
  section: 'timer',
  local: 'location-city',
};
