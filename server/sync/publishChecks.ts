import { DIGEST_EVERY_MINUTES } from '../../domain/sync/digest';
import { publishRenames } from '../accounts/publishName';
import { numberStragglers } from '../checks/numberReports';
import { publishCheckPacks } from '../store/checkPacks';
import { scheduled } from '../upkeep/scheduled';

export const publishChecks = scheduled(
  `every ${DIGEST_EVERY_MINUTES} minutes`,
  async () => {
    await Promise.all([numberStragglers(), publishRenames()]);
    await publishCheckPacks();
  },
);
