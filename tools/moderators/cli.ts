import { Argument, program } from 'commander';
import { assignRole } from '../../server/moderation/roles';
import { targetProject } from '../targetProject';

async function changeRole(change: 'grant' | 'revoke', email: string) {
  const project = targetProject();
  const role = change === 'grant' ? 'moderator' : 'user';
  const { displayName, emailVerified } = await assignRole(email.trim(), role);
  console.log(`${JSON.stringify(displayName)} is now a ${role} in ${project}.`);
  if (role === 'moderator' && !emailVerified) {
    console.log(
      'That account has not proved its address. Check the name with its owner.',
    );
  }
}

program
  .name('npm run moderators --')
  .description("Grants or revokes the moderator's role.")
  .addArgument(new Argument('<change>').choices(['grant', 'revoke']))
  .argument('<email>', 'the address with which the person signs in')
  .action(changeRole)
  .parseAsync()
  .catch((error: Error) => program.error(error.message));
