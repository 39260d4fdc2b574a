import * as v from 'valibot';
import { textSchema } from '../course';
import { axisSchema, commonEntries } from './commonSchemas';

export const lineGraphSchema = v.strictObject({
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

export const barChartSchema = v.strictObject({
  ...commonEntries,
  kind: v.literal('barChart'),
  valueAxis: axisSchema,
  bars: v.pipe(v.array(labelledValueSchema), v.maxLength(8)),
});

export const pieChartSchema = v.strictObject({
  ...commonEntries,
  kind: v.literal('pieChart'),
  /** Values are percentages, and the legend prints them. */
  slices: v.pipe(v.array(labelledValueSchema), v.maxLength(6)),
});

const energyLevelSchema = v.picklist(['zero', 'reactants', 'products', 'peak', 'catalysedPeak']);

export const reactionProfileSchema = v.strictObject({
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
