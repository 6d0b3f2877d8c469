import { DIGEST_EVERY_MINUTES } from '../../domain/sync/digest';
import { numberReports } from '../checks/numberReports';
import { publishCheckPacks } from '../store/checkPacks';
import { scheduled } from '../upkeep/scheduled';

export const publishChecks = scheduled(
  `every ${DIGEST_EVERY_MINUTES} minutes`,
  // A call that died halfway may have left a report without its number.
  () => numberReports().then(publishCheckPacks),
);
