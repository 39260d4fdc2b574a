import * as v from 'valibot';
import { textSchema } from './course';

/** Colours that come from the theme. They are legible as text on a card. */
const themeColourSchema = v.picklist([
  'text',
  'textMuted',
  'inputBorder',
  'border',
  'surface',
  'surfaceMuted',
  'primary',
  'blue',
  'pink',
  'orange',
  'green',
  'violet',
  'teal',
]);

/** Fills for substances and particles, which keep their hue in both themes. */
const materialColourSchema = v.picklist([
  'glass',
  'water',
  'steel',
  'carbon',
  'ink',
  'white',
  'milk',
  'wood',
  'copper',
  'rust',
  'red',
  'amber',
  'yellow',
  'cream',
  'lime',
  'mint',
  'azure',
  'lilac',
  'rose',
]);

const colourSchema = v.union([themeColourSchema, materialColourSchema]);
const pairSchema = v.strictTuple([v.number(), v.number()]);
const fractionSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(1));

/** SVG point list syntax: `x,y x,y`. */
const pointListSchema = v.pipe(v.string(), v.regex(/^-?[\d.]+,-?[\d.]+( -?[\d.]+,-?[\d.]+)*$/));

const paintSchema = v.strictObject({
  fill: v.optional(colourSchema),
  fillOpacity: v.optional(fractionSchema),
  stroke: v.optional(colourSchema),
  strokeWidth: v.optional(v.number()),
  isDashed: v.optional(v.boolean()),
  hasFlatEnds: v.optional(v.boolean()),
});

const placementEntries = {
  at: pairSchema,
  /** Degrees clockwise about `at`. */
  rotation: v.optional(v.number()),
};

const vesselSchema = v.strictObject({
  ...placementEntries,
  kind: v.picklist(['beaker', 'conicalFlask', 'roundFlask', 'testTube', 'cylinder', 'basin']),
  size: pairSchema,
  /** Layers, highest first. `level` is the height of the surface as a fraction of the vessel's. */
  contents: v.optional(v.array(v.strictObject({ colour: colourSchema, level: fractionSchema }))),
  hasBung: v.optional(v.boolean()),
});

const equipmentSchema = v.strictObject({
  ...placementEntries,
  kind: v.picklist([
    'burner',
    'tripod',
    'stand',
    'thermometer',
    'condenser',
    'filterFunnel',
    'powerSupply',
  ]),
  size: pairSchema,
});

const partSchema = v.variant('kind', [
  vesselSchema,
  equipmentSchema,
  v.strictObject({
    ...placementEntries,
    kind: v.literal('flame'),
    size: pairSchema,
    colour: colourSchema,
  }),
  v.strictObject({ kind: v.literal('tubing'), points: pointListSchema }),
  v.strictObject({ kind: v.literal('bubbles'), centres: pointListSchema }),
  v.strictObject({ kind: v.literal('panel'), at: pairSchema, size: pairSchema }),
  v.strictObject({
    kind: v.literal('particles'),
    centres: pointListSchema,
    radius: v.number(),
    colour: colourSchema,
    symbol: v.optional(textSchema),
  }),
  v.strictObject({
    kind: v.literal('arrow'),
    points: pointListSchema,
    colour: colourSchema,
    style: v.optional(v.picklist(['curved', 'wavy', 'bold'])),
  }),
  v.strictObject({ ...paintSchema.entries, kind: v.literal('path'), d: textSchema }),
  v.strictObject({
    ...paintSchema.entries,
    kind: v.literal('rectangle'),
    at: pairSchema,
    size: pairSchema,
    radius: v.optional(v.number()),
  }),
  v.strictObject({
    ...paintSchema.entries,
    kind: v.literal('circles'),
    centres: pointListSchema,
    radius: v.number(),
  }),
  v.strictObject({
    kind: v.literal('text'),
    at: pairSchema,
    text: textSchema,
    fontSize: v.optional(v.pipe(v.number(), v.minValue(12))),
    colour: v.optional(themeColourSchema),
  }),
]);

const labelSchema = v.strictObject({
  id: textSchema,
  text: textSchema,
  /** Muted lines below `text`, which a replacement text hides. */
  detail: v.optional(textSchema),
  /** The start of the leader lines. The text sits on `side` of this point. */
  at: pairSchema,
  side: v.picklist(['left', 'right', 'above', 'below']),
  /** The ends of the leader lines. */
  targets: v.optional(pointListSchema),
  colour: v.optional(themeColourSchema),
});

export const drawingSchema = v.strictObject({
  size: pairSchema,
  /** Painted in order, so a later part covers an earlier one. */
  parts: v.pipe(v.array(partSchema), v.nonEmpty()),
  labels: v.array(labelSchema),
});

export type Drawing = v.InferOutput<typeof drawingSchema>;
export type DrawingPart = v.InferOutput<typeof partSchema>;
export type DrawingPartOfKind<Kind> = Extract<DrawingPart, { kind: Kind }>;
export type Vessel = v.InferOutput<typeof vesselSchema>;
export type DrawingLabel = v.InferOutput<typeof labelSchema>;
export type DrawingColour = v.InferOutput<typeof colourSchema>;
export type MaterialColour = v.InferOutput<typeof materialColourSchema>;
export type Paint = v.InferOutput<typeof paintSchema>;
export type Pair = v.InferOutput<typeof pairSchema>;

export type PathShape = Paint & { kind: 'path'; d: string; transform?: string };

/** One line of text. `y` is its baseline. */
export type TextShape = {
  kind: 'text';
  text: string;
  x: number;
  y: number;
  anchor: 'start' | 'middle' | 'end';
  font: 'regular' | 'semiBold';
  fontSize: number;
  colour: DrawingColour;
};

/** One SVG element of a drawing. */
export type Shape = PathShape | TextShape;
