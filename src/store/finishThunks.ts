import { calculateScorePct } from '../helpers/progress/mastery';
import { calculateAttemptXp, listCorrectQuestionIds } from '../helpers/progress/xp';
import { ATTEMPT_SLOTS, isExpired, isFullyAnswered } from '../helpers/quiz/attemptState';
import type { ActiveAttempt, AttemptSlot, FinishedAttempt } from '../types/attempts';
import { discardAttempt, replaceQuestions } from './activeAttemptsSlice';
import { abandonAttempt, completeAttempt } from './events';
import { selectChallengeStatus } from './selectors';
import type { AppThunk, RootState } from './storeTypes';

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

/** Gives the attempt in `slot` these questions, and ends it if `questionIds` is empty. */
export function changeQuestions(slot: AttemptSlot, questionIds: string[]): AppThunk {
  return dispatch => {
    dispatch(replaceQuestions({ slot, questionIds }));
    if (questionIds.length === 0) {
      dispatch(finishAttempt(slot));
    }
  };
}

/** Skips questions that the content no longer has, and ends attempts that cannot be resumed. */
export function settleActiveAttempts(): AppThunk {
  return (dispatch, getState, { services, content }) => {
    for (const slot of ATTEMPT_SLOTS) {
      const attempt = getState().activeAttempts[slot];
      if (!attempt) {
        continue;
      }
      const { source } = attempt;
      // A stored challenge can be completed separately during a launch that fails to read it.
      if (
        source.kind === 'challenge' &&
        selectChallengeStatus(getState(), source.date) === 'done'
      ) {
        dispatch(discardAttempt(slot));
        continue;
      }
      const existingIds = attempt.questionIds.filter(id => content.getQuestionSummary(id));
      if (existingIds.length < attempt.questionIds.length) {
        dispatch(changeQuestions(slot, existingIds));
      }
      if (isExpired(attempt, services.clock.getCurrentTime())) {
        dispatch(finishAttempt(slot));
      }
    }
  };
}
