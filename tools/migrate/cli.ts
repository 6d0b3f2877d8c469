import { program } from 'commander';
import { FIRESTORE_FORMAT, migrate } from '../../server/migrations/migrate';
import { targetProject } from '../targetProject';

async function run() {
  const project = targetProject();
  await migrate((title, changed) => console.log(`${title}: ${changed}`));
  console.log(`${project} is at format ${FIRESTORE_FORMAT}.`);
}

program
  .name('npm run migrate')
  .description(
    "Brings an earlier release's Firestore up to date. Run it after deploying; it is safe to repeat.",
  )
  .action(run)
  .parseAsync()
  .catch((error: Error) => program.error(error.message));
