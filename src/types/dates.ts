import * as v from 'valibot';

/** A calendar date in the device's time zone, as YYYY-MM-DD. Such strings sort chronologically. */
export const localDateSchema = v.pipe(v.string(), v.isoDate());

/** Milliseconds since the Unix epoch. */
export const timestampSchema = v.number();

export type LocalDate = v.InferOutput<typeof localDateSchema>;
