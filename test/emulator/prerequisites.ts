import { spawnSync } from 'node:child_process';

const PINNED_CLI = 'firebase-tools@14.27.0';

const succeeds = (command: string, ...args: string[]) =>
  spawnSync(command, args, { stdio: 'ignore' }).status === 0;

export function requireJava(): void {
  if (!succeeds('java', '-version')) {
    throw new Error(
      'The Firestore emulator needs Java, and `java` was not found. Install a JDK, version 21 or later, and try again.',
    );
  }
}

/** The shell command that runs the Firebase CLI. */
export function firebaseCommand(): string {
  const isInstalled =
    process.platform === 'win32'
      ? succeeds('where', 'firebase')
      : succeeds('/bin/sh', '-c', 'command -v firebase');
  if (isInstalled) {
    return 'firebase';
  }
  console.error(`No \`firebase\` on PATH, so npx fetches ${PINNED_CLI}.`);
  return `npx --yes ${PINNED_CLI}`;
}
