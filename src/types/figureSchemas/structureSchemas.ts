import * as v from 'valibot';
import { textSchema } from '../course';
import { commonEntries } from './commonSchemas';

export const electronShellsSchema = v.strictObject({
  ...commonEntries,
  kind: v.literal('electronShells'),
  particles: v.pipe(
    v.array(
      v.strictObject({
        /** Text at the nucleus, usually the element symbol. */
        symbol: v.string(),
        /** Electron counts, innermost shell first. */
        shells: v.array(v.number()),
        mark: v.picklist(['dot', 'cross']),
        /** Outer electrons that came from another atom, drawn with the other mark. */
        gainedCount: v.optional(v.number()),
        /** A non-zero charge adds square brackets. */
        charge: v.optional(v.number()),
        label: v.optional(textSchema),
      }),
    ),
    v.maxLength(4),
  ),
});

export const dotAndCrossSchema = v.strictObject({
  ...commonEntries,
  kind: v.literal('dotAndCross'),
  /** Covalent molecules, outer shells only. A diatomic molecule is a centre with one neighbour. */
  molecules: v.pipe(
    v.array(
      v.strictObject({
        centre: v.strictObject({ symbol: textSchema, lonePairCount: v.number() }),
        neighbours: v.pipe(
          v.array(
            v.strictObject({
              symbol: textSchema,
              sharedPairCount: v.number(),
              lonePairCount: v.number(),
            }),
          ),
          v.maxLength(4),
        ),
        label: v.optional(textSchema),
      }),
    ),
    v.maxLength(4),
  ),
});

export const displayedFormulaSchema = v.strictObject({
  ...commonEntries,
  kind: v.literal('displayedFormula'),
  structures: v.array(
    v.strictObject({
      /**
       * A grid of space-separated cells with atoms at even row and column indexes and bonds between
       * them: `-`, `=`, `#` (horizontal single, double, triple), `|`, `||` (vertical single, double)
       * and `.` (empty). An atom cell may hold a group (`CH₃`), or `[]` for an unspecified chain.
       */
      rows: v.array(textSchema),
      /** Adds brackets and a subscript n, crossing the bonds that lead to the empty outer cells. */
      isRepeatUnit: v.optional(v.boolean()),
      /** Printed before the structure, such as `n`, `2`, `+`, `+ 2` or `→`. */
      prefix: v.optional(textSchema),
      label: v.optional(textSchema),
    }),
  ),
});
