import * as v from 'valibot';
import { textSchema } from './course';
import {
  barChartSchema,
  lineGraphSchema,
  pieChartSchema,
  reactionProfileSchema,
} from './figureSchemas/chartSchemas';
import {
  commonEntries,
  type axisSchema,
  type substanceColourSchema,
} from './figureSchemas/commonSchemas';
import {
  buretteReadingsSchema,
  chromatogramSchema,
  colourKeySchema,
  lineSpectraSchema,
  phScaleSchema,
} from './figureSchemas/observationSchemas';
import {
  displayedFormulaSchema,
  dotAndCrossSchema,
  electronShellsSchema,
} from './figureSchemas/structureSchemas';

const tableSchema = v.strictObject({
  ...commonEntries,
  kind: v.literal('table'),
  columns: v.pipe(v.array(v.string()), v.minLength(2), v.maxLength(4)),
  rows: v.pipe(v.array(v.array(v.string())), v.nonEmpty()),
});

const flowChartSchema = v.strictObject({
  ...commonEntries,
  kind: v.literal('flowChart'),
  steps: v.pipe(
    v.array(v.strictObject({ title: textSchema, detail: v.optional(textSchema) })),
    v.maxLength(7),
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
