import { formatCount } from '../text/formatCount';

/** About four times the longest model answer. */
export const MAX_ANSWER_LENGTH = 3000;

export function countWords(text: string): number {
  return text.split(/\s+/).filter(Boolean).length;
}

/** Says why `text` is refused, or returns undefined if it is within the limit. */
export function describeLengthError(text: string): string | undefined {
  const excessLength = text.length - MAX_ANSWER_LENGTH;
  return excessLength > 0
    ? `That was not added. It would take your answer ${formatCount(excessLength, 'character')} over the limit of ${formatCount(MAX_ANSWER_LENGTH)}.`
    : undefined;
}
