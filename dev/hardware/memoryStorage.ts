import type { KeyValueStorage } from '../../src/types/device.types';

export function createMemoryStorage(
  held = new Map<string, string>(),
): KeyValueStorage {
  const read = (key: string) => held.get(key) ?? null;
  return {
    getItem: async key => read(key),
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, read(key)])),
    async setItem(key, value) {
      held.set(key, value);
    },
    async setMany(entries) {
      Object.entries(entries).forEach(([key, value]) => held.set(key, value));
    },
    async removeItem(key) {
      held.delete(key);
    },
  };
}
