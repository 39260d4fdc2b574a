import { drawChallenge } from '../helpers/challenge/drawChallenge';
import { isInCourse } from '../helpers/course/isInCourse';
import { getLocalDate } from '../helpers/dates/localDates';
import { calculateChallengeXp, listCorrectQuestionIds } from '../helpers/progress/xp';
import { getAttemptSlot, isFullyAnswered } from '../helpers/quiz/attemptState';
import { drawQuiz } from '../helpers/quiz/drawQuiz';
import { filterQuestions, type QuestionFilter } from '../helpers/quiz/filterQuestions';
import { createQuestionId } from '../helpers/quiz/questionIds';
import { createSeededRandom } from '../helpers/random/seededRandom';
import type { AttemptSource, FinishedAttempt, MarkedAnswer } from '../types/attempts';
import type { Content } from '../types/content';
import type { CourseLevel } from '../types/course';
import { creditChallenge, startAttempt } from './events';
import { finishAttempt, settleActiveAttempts } from './finishThunks';
import {
  selectActiveChallenge,
  selectChallengeStatus,
  selectCourseLevel,
  selectReviewQuestions,
} from './selectors';
import type { AppThunk } from './storeTypes';

/** Starts an attempt on exactly these questions, if any. It ends the attempt in the same slot. */
export function startQuestions(
  source: AttemptSource,
  questionIds: string[],
  answers: MarkedAnswer[] = [],
): AppThunk {
  return (dispatch, getState, { services }) => {
    if (questionIds.length === 0) {
      return;
    }
    const slot = getAttemptSlot(source);
    const previousAttempt = getState().activeAttempts[slot];
    const isDoubleTap =
      previousAttempt?.answers.length === 0 &&
      JSON.stringify(previousAttempt.source) === JSON.stringify(source);
    if (!isDoubleTap) {
      dispatch(finishAttempt(slot));
    }
    dispatch(
      startAttempt({
        id: services.idGenerator.createId(),
        source,
        startedAt: services.clock.getCurrentTime().getTime(),
        questionIds,
        answers,
        questionIndex: Math.min(answers.length, questionIds.length - 1),
      }),
    );
  };
}

export function startQuiz(source: AttemptSource, filter: QuestionFilter, length: number): AppThunk {
  return (dispatch, getState, { services, content }) => {
    const state = getState();
    const candidates = filterQuestions(
      content.listQuestionSummaries(),
      selectCourseLevel(state),
      filter,
    );
    const seed = services.idGenerator.createId();
    dispatch(
      startQuestions(source, drawQuiz({ candidates, cards: state.review.cards, length, seed })),
    );
  };
}

export function startReview(): AppThunk {
  return (dispatch, getState, { services, content }) => {
    const today = getLocalDate(services.clock.getCurrentTime());
    const random = createSeededRandom(services.idGenerator.createId());
    const questionIds = selectReviewQuestions(getState(), content, today).map(summary =>
      createQuestionId(summary, random),
    );
    dispatch(startQuestions({ kind: 'review' }, questionIds));
  };
}

/** The wrong answers of `attempt` that can be retried. A class code's may be outside `level`. */
export function listRetryQuestionIds(
  attempt: FinishedAttempt,
  content: Content,
  level: CourseLevel,
): string[] {
  return attempt.answers
    .filter(({ questionId, correct }) => {
      const summary = content.getQuestionSummary(questionId);
      return (
        !correct && summary && (attempt.source.kind === 'classCode' || isInCourse(summary, level))
      );
    })
    .map(answer => answer.questionId);
}

export function startRetry(attempt: FinishedAttempt): AppThunk {
  return (dispatch, getState, { content }) => {
    const originalAttemptId =
      attempt.source.kind === 'retry' ? attempt.source.originalAttemptId : attempt.id;
    const questionIds = listRetryQuestionIds(attempt, content, selectCourseLevel(getState()));
    dispatch(startQuestions({ kind: 'retry', originalAttemptId }, questionIds));
  };
}

/**
 * Starts or continues today's challenge, and returns whether there is one to play. A date that was
 * abandoned and comes round again, through travel or a corrected clock, keeps its questions and answers.
 */
export function openChallenge(): AppThunk<boolean> {
  return (dispatch, getState, { services, content }) => {
    const state = getState();
    const date = getLocalDate(services.clock.getCurrentTime());
    if (selectChallengeStatus(state, date) === 'done') {
      return false;
    }
    const drawnChallenge = state.challenges.byDate[date];
    // Playing it again would count its answers twice in mastery and history.
    if (drawnChallenge && isFullyAnswered(drawnChallenge)) {
      const xpEarned = calculateChallengeXp(listCorrectQuestionIds(drawnChallenge.answers).length);
      dispatch(creditChallenge({ date, xpEarned }));
      return false;
    }
    if (!selectActiveChallenge(state, date)) {
      const { courseLevel, taughtTopicIds } = state.settings;
      const candidates = filterQuestions(content.listQuestionSummaries(), courseLevel, {}).filter(
        summary => taughtTopicIds.includes(summary.topicId),
      );
      // A drawn challenge is empty once a content update has removed all of its questions.
      const questionIds = drawnChallenge?.questionIds.length
        ? drawnChallenge.questionIds
        : drawChallenge(candidates, state.review.cards, date);
      dispatch(startQuestions({ kind: 'challenge', date }, questionIds, drawnChallenge?.answers));
      dispatch(settleActiveAttempts());
    }
    return getState().activeAttempts.challenge !== null;
  };
}
