import type { SliceName } from '../../types/learnerData';
import type { Services } from '../../types/services';
import { createRowQueue, DELETED_ROW } from './createRowQueue';
import {
  decodeSlice,
  encodeField,
  encodeHeader,
  listFieldKeys,
  type RowCounts,
  type SliceState,
} from './sliceRows';

export type SliceRead = { outcome: 'loaded' | 'corrupt' | 'unreadable'; state?: SliceState };

export type SliceStorage = {
  readSlice(name: SliceName): Promise<SliceRead>;
  /** Stages the fields that changed. Does nothing for a slice that could not be read. */
  stageSlice(name: SliceName, state: SliceState): void;
  /** Stages the deletion of every row, and makes each of `names` writable. */
  stageReset(names: SliceName[]): void;
  commitRows(): Promise<boolean>;
};

type SliceSnapshot = { state: SliceState; rowCounts: RowCounts };

const EMPTY_SNAPSHOT: SliceSnapshot = { state: {}, rowCounts: {} };

export function createSliceStorage({
  storage,
  clock,
}: Pick<Services, 'storage' | 'clock'>): SliceStorage {
  const queue = createRowQueue(storage);
  const knownKeys = new Set<string>();
  /** What storage holds once the queue is committed. A slice is absent until a read succeeds. */
  const snapshots = new Map<SliceName, SliceSnapshot>();

  function stageRow(key: string, text: string): void {
    knownKeys.add(key);
    queue.stageRow(key, text);
  }

  async function readRows(name: SliceName): Promise<Map<string, string>> {
    const allKeys = await storage.getAllKeys();
    allKeys.forEach(key => knownKeys.add(key));
    const keys = allKeys.filter(key => key === name || key.startsWith(`${name}/`));
    const texts = await Promise.all(keys.map(key => storage.getItem(key)));
    return new Map(keys.map((key, index) => [key, texts[index] ?? DELETED_ROW]));
  }

  function loadRows(name: SliceName, rows: Map<string, string>): SliceRead {
    snapshots.set(name, EMPTY_SNAPSHOT);
    if (!rows.get(name)) {
      return { outcome: 'loaded' };
    }
    try {
      const snapshot = decodeSlice(name, rows);
      snapshots.set(name, snapshot);
      return { outcome: 'loaded', state: snapshot.state };
    } catch {
      const backupPrefix = `backup/${clock.getCurrentTime().getTime()}`;
      for (const [key, text] of rows) {
        stageRow(`${backupPrefix}/${key}`, text);
        stageRow(key, DELETED_ROW);
      }
      return { outcome: 'corrupt' };
    }
  }

  function stageField(name: SliceName, field: string, value: unknown, oldRowCount: number): number {
    const rows = encodeField(value);
    listFieldKeys(name, field, Math.max(rows.length, oldRowCount)).forEach((key, index) =>
      stageRow(key, rows[index] ?? DELETED_ROW),
    );
    return rows.length;
  }

  return {
    async readSlice(name) {
      const rows = await readRows(name)
        .catch(() => readRows(name))
        .catch(() => undefined);
      if (snapshots.has(name)) {
        // A reset or an overlapping read took over the slice while this read was in flight.
        return { outcome: 'loaded' };
      }
      return rows ? loadRows(name, rows) : { outcome: 'unreadable' };
    },
    stageSlice(name, state) {
      const snapshot = snapshots.get(name);
      if (!snapshot) {
        return;
      }
      const rowCounts: RowCounts = {};
      for (const [field, value] of Object.entries(state)) {
        const oldRowCount = snapshot.rowCounts[field] ?? 0;
        rowCounts[field] =
          value === snapshot.state[field]
            ? oldRowCount
            : stageField(name, field, value, oldRowCount);
      }
      if (encodeHeader(rowCounts) !== encodeHeader(snapshot.rowCounts)) {
        stageRow(name, encodeHeader(rowCounts));
      }
      snapshots.set(name, { state, rowCounts });
    },
    stageReset(names) {
      [...knownKeys, ...names].forEach(key => stageRow(key, DELETED_ROW));
      names.forEach(name => snapshots.set(name, EMPTY_SNAPSHOT));
    },
    commitRows: queue.commitRows,
  };
}
