import * as v from 'valibot';
import { textSchema } from '../course';
import { commonEntries, substanceColourSchema } from './commonSchemas';

export const chromatogramSchema = v.strictObject({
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

export const phScaleSchema = v.strictObject({
  ...commonEntries,
  kind: v.literal('phScale'),
  markers: v.pipe(v.array(v.strictObject({ pH: v.number(), label: textSchema })), v.maxLength(6)),
});

export const colourKeySchema = v.strictObject({
  ...commonEntries,
  kind: v.literal('colourKey'),
  shape: v.picklist(['flame', 'precipitate', 'solution']),
  /** The colour's name is printed below each label. */
  items: v.pipe(
    v.array(v.strictObject({ label: textSchema, colour: substanceColourSchema })),
    v.maxLength(6),
  ),
});

export const lineSpectraSchema = v.strictObject({
  ...commonEntries,
  kind: v.literal('lineSpectra'),
  /** Wavelengths are from 400 to 700 nm. */
  spectra: v.pipe(
    v.array(v.strictObject({ label: textSchema, wavelengthsNm: v.array(v.number()) })),
    v.maxLength(6),
  ),
});

export const buretteReadingsSchema = v.strictObject({
  ...commonEntries,
  kind: v.literal('buretteReadings'),
  readings: v.pipe(
    v.array(v.strictObject({ label: textSchema, volumeCm3: v.number() })),
    v.maxLength(2),
  ),
});
