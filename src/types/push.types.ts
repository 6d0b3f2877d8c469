import type { Unsubscribe } from './device.types';

/** Where a push vendor would plug in. Warnings are local and never need it. */
export interface PushChannel {
  register(): Promise<string | null>;
  onMessage(listener: (message: Record<string, string>) => void): Unsubscribe;
}
