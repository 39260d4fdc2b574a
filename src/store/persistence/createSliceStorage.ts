import type { SliceName } from '../../types/learnerData';
import type { Services } from '../../types/services';
import { createRowQueue, DELETED_ROW } from './createRowQueue';
import {
  decodeFields,
  decodeHeader,
  decodeHistoryHeader,
  encodeField,
  encodeHeader,
  listFieldKeys,
  type RowCounts,
  type Rows,
  type SliceState,
} from './sliceRows';

export type SliceRead = { outcome: 'loaded' | 'corrupt' | 'unreadable'; state?: SliceState };

export type SliceStorage = {
  /** Of the history, it reads only the newest page. */
  readSlice(name: SliceName): Promise<SliceRead>;
  /** The result has no `state` if the page is not stored or has been read already. */
  readHistoryPage(pageIndex: number): Promise<SliceRead>;
  /** Stages the fields that changed. Does nothing for a slice that could not be read. */
  stageSlice(name: SliceName, state: SliceState): void;
  /** Stages the deletion of every row, and makes each of `names` writable. */
  stageReset(names: SliceName[]): void;
  commitRows(): Promise<boolean>;
};

/** `rowCounts` has every stored field, and `state` those that have been read or written. */
type SliceSnapshot = { state: SliceState; rowCounts: RowCounts };

const EMPTY_SNAPSHOT: SliceSnapshot = { state: {}, rowCounts: {} };

function readWithRetry<Value>(readValue: () => Promise<Value>): Promise<Value | undefined> {
  return readValue()
    .catch(readValue)
    .catch(() => undefined);
}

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

  function moveRowsToBackup(rows: Rows): void {
    const backupPrefix = `backup/${clock.getCurrentTime().getTime()}`;
    for (const [key, text] of rows) {
      stageRow(`${backupPrefix}/${key}`, text);
      stageRow(key, DELETED_ROW);
    }
  }

  function stageField(name: SliceName, field: string, value: unknown, oldRowCount: number): number {
    const rows = encodeField(value);
    listFieldKeys(name, field, Math.max(rows.length, oldRowCount)).forEach((key, index) =>
      stageRow(key, rows[index] ?? DELETED_ROW),
    );
    return rows.length;
  }

  function stageSlice(name: SliceName, state: SliceState): void {
    const snapshot = snapshots.get(name);
    if (!snapshot) {
      return;
    }
    const rowCounts = { ...snapshot.rowCounts };
    for (const [field, value] of Object.entries(state)) {
      if (value !== snapshot.state[field]) {
        rowCounts[field] = stageField(name, field, value, rowCounts[field] ?? 0);
      }
    }
    if (encodeHeader(rowCounts) !== encodeHeader(snapshot.rowCounts)) {
      stageRow(name, encodeHeader(rowCounts));
    }
    snapshots.set(name, { state: { ...snapshot.state, ...state }, rowCounts });
  }

  async function readRows(keys: string[]): Promise<Rows> {
    const texts = await Promise.all(keys.map(key => storage.getItem(key)));
    return new Map(keys.map((key, index) => [key, texts[index] ?? DELETED_ROW]));
  }

  function readPageRows(pageIndex: number, rowCounts: RowCounts): Promise<Rows> {
    return readRows(listFieldKeys('history', String(pageIndex), rowCounts[pageIndex] ?? 0));
  }

  function loadSlice(name: SliceName, rows: Rows): SliceRead {
    const header = rows.get(name);
    snapshots.set(name, EMPTY_SNAPSHOT);
    if (!header) {
      return { outcome: 'loaded' };
    }
    try {
      const rowCounts = decodeHeader(header);
      const state = decodeFields(name, rowCounts, rows);
      snapshots.set(name, { state, rowCounts });
      return { outcome: 'loaded', state };
    } catch {
      moveRowsToBackup(rows);
      return { outcome: 'corrupt' };
    }
  }

  /** A damaged page becomes an empty one, and the other pages are kept. */
  function loadPage(pageIndex: number, rows: Rows, snapshot: SliceSnapshot): SliceRead {
    snapshots.set('history', snapshot);
    try {
      const state = decodeFields('history', { [pageIndex]: rows.size }, rows);
      snapshots.set('history', { ...snapshot, state: { ...snapshot.state, ...state } });
      return { outcome: 'loaded', state };
    } catch {
      const state = { [pageIndex]: [] };
      moveRowsToBackup(rows);
      stageSlice('history', state);
      return { outcome: 'corrupt', state };
    }
  }

  /** Reads what launch needs of a slice, and returns the function that loads it. */
  async function readLaunchRows(name: SliceName): Promise<() => SliceRead> {
    const allKeys = await storage.getAllKeys();
    allKeys.forEach(key => knownKeys.add(key));
    const rowCounts = name === 'history' && decodeHistoryHeader(await storage.getItem(name));
    if (rowCounts) {
      const pageIndex = Object.keys(rowCounts).length - 1;
      const rows = await readPageRows(pageIndex, rowCounts);
      return () => loadPage(pageIndex, rows, { state: {}, rowCounts });
    }
    const rows = await readRows(allKeys.filter(key => key === name || key.startsWith(`${name}/`)));
    return () => loadSlice(name, rows);
  }

  return {
    async readSlice(name) {
      const loadRows = await readWithRetry(() => readLaunchRows(name));
      if (snapshots.has(name)) {
        // A reset or an overlapping read took over the slice while this read was in flight.
        return { outcome: 'loaded' };
      }
      return loadRows?.() ?? { outcome: 'unreadable' };
    },
    async readHistoryPage(pageIndex) {
      const getSnapshot = (): SliceSnapshot => snapshots.get('history') ?? EMPTY_SNAPSHOT;
      const rows = await readWithRetry(() => readPageRows(pageIndex, getSnapshot().rowCounts));
      const snapshot = getSnapshot();
      if (pageIndex in snapshot.state || !(pageIndex in snapshot.rowCounts)) {
        return { outcome: 'loaded' };
      }
      return rows ? loadPage(pageIndex, rows, snapshot) : { outcome: 'unreadable' };
    },
    stageSlice,
    stageReset(names) {
      [...knownKeys, ...names].forEach(key => stageRow(key, DELETED_ROW));
      names.forEach(name => snapshots.set(name, EMPTY_SNAPSHOT));
    },
    commitRows: queue.commitRows,
  };
}
