import { closedReports } from './closedReports';
import { histories } from './histories';
import { keptBans } from './keptBans';
import { overruledVotes } from './overruledVotes';

export const FIRESTORE_FORMAT = 2;

/** In this order. Each finds by itself what is left to do. */
const MIGRATIONS = [keptBans, closedReports, histories, overruledVotes];

/** Brings Firestore to the present format; answers how many records changed. */
export async function migrate(
  onStep?: (title: string, changed: number) => void,
): Promise<number> {
  let total = 0;
  for (const migration of MIGRATIONS) {
    const changed = await migration.run();
    onStep?.(migration.title, changed);
    total += changed;
  }
  return total;
}
