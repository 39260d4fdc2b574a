import { advanceQuestion, submitAnswer } from '../../src/store/activeAttemptsSlice';
import { finishAttempt } from '../../src/store/finishThunks';
import type { AppThunk } from '../../src/store/storeTypes';
import type { GivenAnswer } from '../../src/types/answers';
import type { AttemptSlot, FinishedAttempt } from '../../src/types/attempts';
import type { Question } from '../../src/types/questions';

export function createAnswer(question: Question, isCorrect: boolean): GivenAnswer {
  switch (question.type) {
    case 'mcq':
      return isCorrect ? question.correct : (Object.keys(question.distractorFeedback)[0] ?? '');
    case 'numeric':
      return {
        value: isCorrect ? question.correct : (question.anticipatedErrors[0]?.value ?? 0),
        unit: question.unit,
      };
    case 'ordering':
      return isCorrect ? question.correct : [...question.correct].reverse();
  }
}

/** Answers the next questions in `slot`, one for each of `results`, as the player would. */
export function answerQuestions(slot: AttemptSlot, results: boolean[]): AppThunk {
  return (dispatch, getState, { content }) => {
    for (const correct of results) {
      const attempt = getState().activeAttempts[slot];
      const question =
        attempt && content.getQuestion(attempt.questionIds[attempt.answers.length] ?? '');
      if (attempt && question) {
        dispatch(
          submitAnswer({
            slot,
            answer: { questionId: question.id, given: createAnswer(question, correct), correct },
          }),
        );
        if (attempt.answers.length + 1 < attempt.questionIds.length) {
          dispatch(advanceQuestion({ slot, fromIndex: attempt.answers.length }));
        }
      }
    }
  };
}

export function playAttempt(
  slot: AttemptSlot,
  results: boolean[],
): AppThunk<FinishedAttempt | undefined> {
  return dispatch => {
    dispatch(answerQuestions(slot, results));
    return dispatch(finishAttempt(slot));
  };
}
