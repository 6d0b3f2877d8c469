import { signedBy } from '../../domain/checks/words';
import type { Profile } from '../../domain/records/profile';
import { changeChecksNaming } from '../checks/changeChecks';

/** Brings the name on a user's live reports in line with their profile. */
export const publishName = (profile: Pick<Profile, 'id' | 'displayName'>) =>
  changeChecksNaming(profile.id, check => signedBy(check, profile));
