import { useState } from 'react';
import { markNumericAnswer } from '../../../helpers/marking/markNumericAnswer';
import { readNumericDraft } from '../../../helpers/quiz/readDraft';
import { useServices } from '../../../providers/ServicesProvider';
import type { NumericDraft } from '../../../types/attempts';
import type { Marking, NumericAnswerKey } from '../../../types/marking';

export const OWN_ANSWER_FIELD = 'ownAnswer';

type OwnAnswerState = { draft: NumericDraft; error?: string; marking?: Marking };

export type OwnAnswer = OwnAnswerState & {
  changeDraft(changes: Partial<NumericDraft>): void;
  /** Returns whether the answer is correct. */
  checkAnswer(key: NumericAnswerKey): boolean;
};

/** The learner's answer in "Try it first", marked as a quiz marks it. */
export function useOwnAnswer(): OwnAnswer {
  const { haptics } = useServices();
  const [state, setState] = useState<OwnAnswerState>({ draft: { text: '' } });
  const { draft } = state;

  function checkAnswer(key: NumericAnswerKey): boolean {
    const answer = readNumericDraft(key, draft);
    if (!answer.ok) {
      setState({ draft, error: answer.error });
      return false;
    }
    const marking = markNumericAnswer(key, answer.value);
    haptics.playFeedback(marking.isCorrect ? 'success' : 'error');
    setState({ draft, marking });
    return marking.isCorrect;
  }

  return {
    ...state,
    changeDraft: changes => setState({ draft: { ...draft, ...changes } }),
    checkAnswer,
  };
}
