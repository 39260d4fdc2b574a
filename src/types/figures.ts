import * as v from 'valibot';
import { textSchema } from './course';

const commonEntries = {
  /** Read by screen readers in place of the picture. In a question it must not reveal the answer. */
  description: textSchema,
  caption: v.optional(textSchema),
};

/** Observed colours, which keep their hue in both themes. */
const substanceColourSchema = v.picklist([
  'crimson',
  'red',
  'orange-red',
  'orange',
  'yellow',
  'cream',
  'green',
  'blue',
  'purple',
  'lilac',
  'pink',
  'brown',
  'black',
  'grey',
  'white',
  'colourless',
]);

const axisSchema = v.strictObject({
  label: textSchema,
  min: v.number(),
  max: v.number(),
  /** The interval between numbered grid lines. Omitted for a sketch, which has no numbers. */
  step: v.optional(v.number()),
});

const tableSchema = v.strictObject({
  ...commonEntries,
  kind: v.literal('table'),
  columns: v.pipe(v.array(v.string()), v.minLength(2), v.maxLength(4)),
  rows: v.pipe(v.array(v.array(v.string())), v.nonEmpty()),
});

const lineGraphSchema = v.strictObject({
  ...commonEntries,
  kind: v.literal('lineGraph'),
  xAxis: axisSchema,
  yAxis: axisSchema,
  series: v.array(
    v.strictObject({
      label: v.optional(textSchema),
      /** `curve` is a monotone spline, `line` is straight segments, `guide` is thin and dashed (a tangent), `points` is crosses alone. */
      style: v.picklist(['curve', 'line', 'guide', 'points']),
      points: v.array(v.strictTuple([v.number(), v.number()])),
    }),
  ),
  /** Short text centred on a position given in axis values. */
  annotations: v.optional(
    v.array(v.strictObject({ x: v.number(), y: v.number(), text: textSchema })),
  ),
});

const labelledValueSchema = v.strictObject({ label: textSchema, value: v.number() });

const barChartSchema = v.strictObject({
  ...commonEntries,
  kind: v.literal('barChart'),
  valueAxis: axisSchema,
  bars: v.pipe(v.array(labelledValueSchema), v.maxLength(8)),
});

const pieChartSchema = v.strictObject({
  ...commonEntries,
  kind: v.literal('pieChart'),
  /** Values are percentages, and the legend prints them. */
  slices: v.pipe(v.array(labelledValueSchema), v.maxLength(6)),
});

const electronShellsSchema = v.strictObject({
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

const dotAndCrossSchema = v.strictObject({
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

const displayedFormulaSchema = v.strictObject({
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

const energyLevelSchema = v.picklist(['zero', 'reactants', 'products', 'peak', 'catalysedPeak']);

const reactionProfileSchema = v.strictObject({
  ...commonEntries,
  kind: v.literal('reactionProfile'),
  reactantsLabel: textSchema,
  productsLabel: textSchema,
  reactantsEnergy: v.number(),
  peakEnergy: v.number(),
  productsEnergy: v.number(),
  catalysedPeakEnergy: v.optional(v.number()),
  /** Omitted for a sketch, where only the relative energies matter. */
  energyAxis: v.optional(axisSchema),
  arrows: v.pipe(
    v.array(v.strictObject({ from: energyLevelSchema, to: energyLevelSchema, label: textSchema })),
    v.maxLength(4),
  ),
});

const chromatogramSchema = v.strictObject({
  ...commonEntries,
  kind: v.literal('chromatogram'),
  /** Distances are measured from the start line. */
  solventFrontCm: v.number(),
  hasRuler: v.boolean(),
  lanes: v.pipe(
    v.array(
      v.strictObject({
        label: textSchema,
        spots: v.array(v.strictObject({ distanceCm: v.number(), colour: substanceColourSchema })),
      }),
    ),
    v.maxLength(5),
  ),
});

const phScaleSchema = v.strictObject({
  ...commonEntries,
  kind: v.literal('phScale'),
  markers: v.pipe(v.array(v.strictObject({ pH: v.number(), label: textSchema })), v.maxLength(6)),
});

const colourKeySchema = v.strictObject({
  ...commonEntries,
  kind: v.literal('colourKey'),
  shape: v.picklist(['flame', 'precipitate', 'solution']),
  /** The colour's name is printed below each label. */
  items: v.pipe(
    v.array(v.strictObject({ label: textSchema, colour: substanceColourSchema })),
    v.maxLength(6),
  ),
});

const flowChartSchema = v.strictObject({
  ...commonEntries,
  kind: v.literal('flowChart'),
  steps: v.pipe(
    v.array(v.strictObject({ title: textSchema, detail: v.optional(textSchema) })),
    v.maxLength(7),
  ),
});

const lineSpectraSchema = v.strictObject({
  ...commonEntries,
  kind: v.literal('lineSpectra'),
  /** Wavelengths are from 400 to 700 nm. */
  spectra: v.pipe(
    v.array(v.strictObject({ label: textSchema, wavelengthsNm: v.array(v.number()) })),
    v.maxLength(6),
  ),
});

const buretteReadingsSchema = v.strictObject({
  ...commonEntries,
  kind: v.literal('buretteReadings'),
  readings: v.pipe(
    v.array(v.strictObject({ label: textSchema, volumeCm3: v.number() })),
    v.maxLength(2),
  ),
});

const diagramSchema = v.strictObject({
  ...commonEntries,
  kind: v.literal('diagram'),
  drawingId: textSchema,
  /** Replaces the drawing's labels: only these label ids are shown, with this text. */
  labels: v.optional(v.record(v.string(), textSchema)),
});

export const figureSchema = v.variant('kind', [
  tableSchema,
  lineGraphSchema,
  barChartSchema,
  pieChartSchema,
  electronShellsSchema,
  dotAndCrossSchema,
  displayedFormulaSchema,
  reactionProfileSchema,
  chromatogramSchema,
  phScaleSchema,
  colourKeySchema,
  flowChartSchema,
  lineSpectraSchema,
  buretteReadingsSchema,
  diagramSchema,
]);

export type Figure = v.InferOutput<typeof figureSchema>;
export type FigureOfKind<Kind extends Figure['kind']> = Extract<Figure, { kind: Kind }>;
export type Axis = v.InferOutput<typeof axisSchema>;
export type SubstanceColour = v.InferOutput<typeof substanceColourSchema>;
