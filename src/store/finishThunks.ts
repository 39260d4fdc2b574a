import { calculateScorePct } from '../helpers/progress/mastery';
import { calculateAttemptXp, listCorrectQuestionIds } from '../helpers/progress/xp';
import { isExpired, isFullyAnswered } from '../helpers/quiz/attemptState';
import type { ActiveAttempt, AttemptSlot, FinishedAttempt } from '../types/attempts';
import { removeQuestions } from './activeAttemptsSlice';
import { abandonAttempt, completeAttempt } from './events';
import type { AppThunk, RootState } from './storeTypes';

const SLOTS: AttemptSlot[] = ['quiz', 'challenge'];

function createFinishedAttempt(
  attempt: ActiveAttempt,
  state: RootState,
  finishedAt: number,
): FinishedAttempt {
  const { questionIndex, ...commonFields } = attempt;
  const { source, answers } = attempt;
  const isCompleted = isFullyAnswered(attempt);
  const score = listCorrectQuestionIds(answers).length;
  // A topic's first score has no earlier best to beat.
  const isNewBest =
    isCompleted &&
    source.kind === 'topic' &&
    calculateScorePct(score, answers.length) >
      (state.mastery.topics[source.topicId]?.bestScorePct ?? Infinity);
  return {
    ...commonFields,
    status: isCompleted ? 'completed' : 'abandoned',
    finishedAt,
    score,
    xpEarned: isCompleted ? calculateAttemptXp(attempt, state.progress) : 0,
    isNewBest,
  };
}

/**
 * Ends the attempt in `slot`: completed if every question is answered, and abandoned otherwise.
 * Returns undefined when the slot is empty, as it is for the second of two taps.
 */
export function finishAttempt(slot: AttemptSlot): AppThunk<FinishedAttempt | undefined> {
  return (dispatch, getState, { services, content }) => {
    const activeAttempt = getState().activeAttempts[slot];
    if (!activeAttempt) {
      return undefined;
    }
    const attempt = createFinishedAttempt(
      activeAttempt,
      getState(),
      services.clock.getCurrentTime().getTime(),
    );
    const results = attempt.answers.flatMap(({ questionId, correct }) => {
      const summary = content.getQuestionSummary(questionId);
      return summary ? [{ summary, isCorrect: correct }] : [];
    });
    const createEvent = attempt.status === 'completed' ? completeAttempt : abandonAttempt;
    dispatch(createEvent({ attempt, results }));
    return attempt;
  };
}

/** Skips questions that the content no longer has, and ends attempts that cannot be resumed. */
export function settleActiveAttempts(): AppThunk {
  return (dispatch, getState, { services, content }) => {
    for (const slot of SLOTS) {
      const attempt = getState().activeAttempts[slot];
      if (!attempt) {
        continue;
      }
      const missingIds = attempt.questionIds.filter(id => !content.getQuestionSummary(id));
      if (missingIds.length > 0) {
        dispatch(removeQuestions({ slot, questionIds: missingIds }));
      }
      if (
        missingIds.length === attempt.questionIds.length ||
        isExpired(attempt, services.clock.getCurrentTime())
      ) {
        dispatch(finishAttempt(slot));
      }
    }
  };
}
