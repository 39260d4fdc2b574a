import type { KeyValueStorage } from '../../src/types/services';

type MemoryStorage = KeyValueStorage & {
  setItem(key: string, text: string): Promise<void>;
  /** A copy of what a restart would find. */
  getRows(): Record<string, string>;
};

export function createMemoryStorage(initialRows: Record<string, string> = {}): MemoryStorage {
  const rows = new Map(Object.entries(initialRows));
  return {
    getItem: async key => rows.get(key) ?? null,
    getAllKeys: async () => [...rows.keys()],
    setItem: async (key, text) => void rows.set(key, text),
    setMany: async entries => Object.entries(entries).forEach(([key, text]) => rows.set(key, text)),
    removeItem: async key => void rows.delete(key),
    getRows: () => Object.fromEntries(rows),
  };
}
