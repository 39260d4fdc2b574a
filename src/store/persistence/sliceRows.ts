import * as v from 'valibot';
import { LEARNER_DATA_SCHEMAS, type SliceName } from '../../types/learnerData';

// A slice is stored as a header row under the slice's name, and rows `<slice>/<field>/<index>` that
// hold the JSON of each top-level field. docs/stored-data.md describes the format.

export const STORED_FORMAT_VERSION = 1;

/** A UTF-16 code unit takes at most 3 bytes of UTF-8, so a row stays under 1 MB. */
const MAX_ROW_LENGTH = 300_000;

const headerSchema = v.object({
  version: v.literal(STORED_FORMAT_VERSION),
  rowCounts: v.record(
    v.string(),
    v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(10_000)),
  ),
});

export type SliceState = Record<string, unknown>;
export type RowCounts = Record<string, number>;
export type Rows = Map<string, string>;

export function listFieldKeys(name: SliceName, field: string, rowCount: number): string[] {
  return Array.from({ length: rowCount }, (_, index) => `${name}/${field}/${index}`);
}

export function encodeHeader(rowCounts: RowCounts): string {
  return JSON.stringify({ version: STORED_FORMAT_VERSION, rowCounts });
}

/** Splits the JSON of `value` into rows, never inside a surrogate pair, which SQLite cannot store. */
export function encodeField(value: unknown): string[] {
  const json = JSON.stringify(value);
  const rows: string[] = [];
  for (let start = 0; start < json.length;) {
    const limit = start + MAX_ROW_LENGTH;
    const end = (json.codePointAt(limit - 1) ?? 0) > 0xffff ? limit - 1 : limit;
    rows.push(json.slice(start, end));
    start = end;
  }
  return rows;
}

/** Throws when `header` is damaged or comes from a newer format version. */
export function decodeHeader(header: string): RowCounts {
  return v.parse(headerSchema, JSON.parse(header)).rowCounts;
}

/** Decodes the fields that `rowCounts` names. Throws when they are damaged or have the wrong shape. */
export function decodeFields(name: SliceName, rowCounts: RowCounts, rows: Rows): SliceState {
  const fields = Object.entries(rowCounts).map(([field, rowCount]) => {
    const json = listFieldKeys(name, field, rowCount)
      .map(key => rows.get(key))
      .join('');
    // Immer stops at a frozen value, which spares the first update a walk over all of it.
    return [field, Object.freeze(JSON.parse(json))];
  });
  const state: SliceState = Object.fromEntries(fields);
  v.assert(LEARNER_DATA_SCHEMAS[name], state);
  return state;
}

/** The row counts of the history's pages, or undefined unless `header` lists pages 0 to n in full. */
export function decodeHistoryHeader(header: string | null): RowCounts | undefined {
  try {
    const rowCounts = decodeHeader(header ?? '');
    const fields = Object.keys(rowCounts);
    const isComplete = fields.every((field, index) => field === String(index));
    return fields.length > 0 && isComplete ? rowCounts : undefined;
  } catch {
    return undefined;
  }
}
