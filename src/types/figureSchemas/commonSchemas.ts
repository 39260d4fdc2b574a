import * as v from 'valibot';
import { textSchema } from '../course';

export const commonEntries = {
  /** Read by screen readers in place of the picture. In a question it must not reveal the answer. */
  description: textSchema,
  caption: v.optional(textSchema),
};

/** Observed colours, which keep their hue in both themes. */
export const substanceColourSchema = v.picklist([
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

export const axisSchema = v.strictObject({
  label: textSchema,
  min: v.number(),
  max: v.number(),
  /** The interval between numbered grid lines. Omitted for a sketch, which has no numbers. */
  step: v.optional(v.number()),
});
