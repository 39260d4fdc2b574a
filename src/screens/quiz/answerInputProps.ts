import type { AnswerDraft, MarkedAnswer } from '../../types/attempts';
import type { Question } from '../../types/questions';

export type AnswerInputProps<QuestionType extends Question = Question> = {
  question: QuestionType;
  /** Fixes the order of options and items. */
  shuffleSeed: string;
  draft: AnswerDraft | null;
  /** Set once the question is marked, which makes the input read-only. */
  answer: MarkedAnswer | undefined;
  /** The feedback panel has taken part of the page, which can leave the chosen option out of view. */
  isAbovePanel?: boolean;
  /** Why the draft could not be marked. */
  errorMessage?: string;
  onDraftChange(draft: AnswerDraft): void;
};
