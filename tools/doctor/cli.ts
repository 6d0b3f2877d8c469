import { program } from 'commander';
import { targetProject } from '../targetProject';
import { examine } from './examine';

async function run() {
  console.log(`Examining ${targetProject()}…`);
  const findings = await examine();
  for (const { title, found, mend } of findings) {
    console.log(
      mend
        ? `MISS  ${title}: ${found}\n      Mend: ${mend}`
        : `ok    ${title}: ${found}`,
    );
  }
  const missed = findings.filter(({ mend }) => mend);
  if (missed.length > 0) {
    throw new Error(`To mend: ${missed.map(({ title }) => title).join(', ')}.`);
  }
}

program
  .name('npm run doctor')
  .description(
    'Tests a deployed project, and names the mend for each miss. It changes nothing.',
  )
  .action(run)
  .parseAsync()
  .catch((error: Error) => program.error(error.message));
