import type { Emulators } from './startEmulators';

/** A variable that the launcher sets. Without it, nothing may touch Firebase. */
export function emulatorVariable(name: keyof Emulators['env']): string {
  const value = process.env[name];
  if (!value) {
    throw new Error(`${name} is not set. Use: npm run emulate -- 'COMMAND'`);
  }
  return value;
}
