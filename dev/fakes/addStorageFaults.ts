import type { KeyValueStorage } from '../../src/types/services';

export type StorageFaults = {
  shouldFailRead?: (key: string) => boolean;
  shouldFailWrite?: () => boolean;
  readDelayMs?: number;
};

/** `faults` is consulted on every call, so changing it starts or ends a fault. */
export function addStorageFaults(storage: KeyValueStorage, faults: StorageFaults): KeyValueStorage {
  return {
    getAllKeys: () => storage.getAllKeys(),
    removeItem: key => storage.removeItem(key),
    async getItem(key) {
      if (faults.readDelayMs) {
        await new Promise(resolve => setTimeout(resolve, faults.readDelayMs));
      }
      if (faults.shouldFailRead?.(key)) {
        throw new Error(`Simulated read failure for key ${key}`);
      }
      return storage.getItem(key);
    },
    async setMany(entries) {
      if (faults.shouldFailWrite?.()) {
        throw new Error(`Simulated write failure for keys ${Object.keys(entries).join(', ')}`);
      }
      return storage.setMany(entries);
    },
  };
}
