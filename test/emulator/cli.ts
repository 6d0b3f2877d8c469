import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { program } from 'commander';
import { interruptionSignal } from './interruption';
import { startEmulators } from './startEmulators';

const INTERRUPTED_EXIT_CODE = 130;

const interruption = interruptionSignal();

async function exitCodeOf(command: string, env: object): Promise<number> {
  if (interruption.aborted) {
    return INTERRUPTED_EXIT_CODE;
  }
  // In a group of its own, the command can be ended with all that it started.
  const hasGroup = process.platform !== 'win32';
  const child = spawn(command, {
    shell: true,
    stdio: 'inherit',
    detached: hasGroup,
    env: { ...process.env, ...env },
  });
  const end = () => process.kill(hasGroup ? -child.pid! : child.pid!);
  interruption.addEventListener('abort', end);
  const [exitCode] = await once(child, 'exit');
  interruption.removeEventListener('abort', end);
  return interruption.aborted ? INTERRUPTED_EXIT_CODE : (exitCode ?? 1);
}

async function emulate(command: string): Promise<void> {
  console.error('Starting the emulators…');
  const emulators = await startEmulators();
  console.error(`The emulators are up, and log to ${emulators.logFile}`);
  try {
    process.exitCode = await exitCodeOf(command, emulators.env);
  } finally {
    await emulators.stop();
  }
}

program
  .name('npm run emulate --')
  .description('Runs a command against empty Firebase emulators.')
  .argument('<command>', 'a shell command, in quotes')
  .action(emulate)
  .parseAsync()
  .catch((error: Error) => program.error(error.message));
