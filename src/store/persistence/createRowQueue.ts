import type { KeyValueStorage } from '../../types/services';

/** A row's text once it is deleted. A removal cannot be part of `setMany`, but this value can. */
export const DELETED_ROW = '';

type RowQueue = {
  stageRow(key: string, text: string): void;
  /** Resolves to whether every staged row is stored. Rows that fail stay staged. */
  commitRows(): Promise<boolean>;
};

/** Writes staged rows in atomic batches, one batch at a time. */
export function createRowQueue(storage: KeyValueStorage): RowQueue {
  let pendingRows: Record<string, string> = {};
  let lastCommit = Promise.resolve(true);

  async function writePendingRows(): Promise<boolean> {
    const rows = pendingRows;
    const keys = Object.keys(rows);
    if (keys.length === 0) {
      return true;
    }
    pendingRows = {};
    try {
      await storage.setMany(rows);
    } catch {
      pendingRows = { ...rows, ...pendingRows };
      return false;
    }
    await Promise.allSettled(
      keys.filter(key => rows[key] === DELETED_ROW).map(key => storage.removeItem(key)),
    );
    return true;
  }

  return {
    stageRow(key, text) {
      pendingRows[key] = text;
    },
    commitRows() {
      lastCommit = lastCommit.then(writePendingRows);
      return lastCommit;
    },
  };
}
