import type { Correction } from '../../types/chemistry';

/** The label is the plain text until the correction has been parsed. */
export function createCorrection(text: string): Correction {
  return { text, label: text };
}
