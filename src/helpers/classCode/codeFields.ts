/** The number of values of each field, least significant first. A change invalidates every code. */
export const FIELD_SIZES = {
  /** Selects one of several quizzes with the same setup. */
  variant: 100,
  edition: 4096,
  /** Bit n is set when the topic's subtopic at index n is included. */
  subtopicMask: 64,
  levelIndex: 4,
  lengthIndex: 3,
  topicIndex: 10,
};

type CodeFields = typeof FIELD_SIZES;

const FIELD_NAMES = Object.keys(FIELD_SIZES) as (keyof CodeFields)[];

/** Combines `fields` into one mixed-radix integer. */
export function packFields(fields: CodeFields): number {
  return FIELD_NAMES.reduceRight((payload, name) => {
    if (fields[name] < 0 || fields[name] >= FIELD_SIZES[name]) {
      throw new Error(`fields.${name} ${fields[name]} is outside 0 to ${FIELD_SIZES[name] - 1}`);
    }
    return payload * FIELD_SIZES[name] + fields[name];
  }, 0);
}

/** Undefined when `payload` is larger than any that `packFields` returns. */
export function unpackFields(payload: number): CodeFields | undefined {
  const fields = { ...FIELD_SIZES };
  let quotient = payload;
  for (const name of FIELD_NAMES) {
    fields[name] = quotient % FIELD_SIZES[name];
    quotient = Math.floor(quotient / FIELD_SIZES[name]);
  }
  return quotient === 0 ? fields : undefined;
}
