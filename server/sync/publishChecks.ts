import { DIGEST_EVERY_MINUTES } from '../../domain/sync/digest';
import { numberStragglers } from '../checks/numberReports';
import { publishCheckPacks } from '../store/checkPacks';
import { scheduled } from '../upkeep/scheduled';

export const publishChecks = scheduled(
  `every ${DIGEST_EVERY_MINUTES} minutes`,
  () => numberStragglers().then(publishCheckPacks),
);
