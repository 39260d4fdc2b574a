import { createSelector } from '@reduxjs/toolkit';
import { getDisplayedStreak } from '../helpers/challenge/streak';
import { filterQuestions } from '../helpers/quiz/filterQuestions';
import { listDueQuestions } from '../helpers/review/listDueQuestions';
import type { ActiveAttempt, ChallengeStatus, FinishedAttempt } from '../types/attempts';
import type { Content } from '../types/content';
import type { CourseLevel } from '../types/course';
import type { LocalDate } from '../types/dates';
import type { QuestionSummary } from '../types/questions';
import type { RootState } from './storeTypes';

export function selectCourseLevel(state: RootState): CourseLevel {
  return state.settings.courseLevel;
}

export function selectStreak(state: RootState, today: LocalDate): number {
  return getDisplayedStreak(state.progress, today);
}

export function selectActiveChallenge(
  state: RootState,
  date: LocalDate,
): ActiveAttempt | undefined {
  const attempt = state.activeAttempts.challenge;
  return attempt?.source.kind === 'challenge' && attempt.source.date === date ? attempt : undefined;
}

export function selectChallengeStatus(state: RootState, date: LocalDate): ChallengeStatus {
  if (state.progress.completedChallengeDates.includes(date)) {
    return 'done';
  }
  return (selectActiveChallenge(state, date) ?? state.challenges.byDate[date])
    ? 'inProgress'
    : 'notStarted';
}

export function selectChallengeAnswerCount(state: RootState, date: LocalDate): number {
  return (selectActiveChallenge(state, date) ?? state.challenges.byDate[date])?.answers.length ?? 0;
}

function listHistoryPages(history: RootState['history']): FinishedAttempt[][] {
  // The filter drops the `_persist` marker that redux-persist adds beside the pages.
  return Object.values(history).filter(Array.isArray);
}

/** The index of the newest page of history that is stored but not loaded, or −1. */
export function selectOlderPageIndex({ history }: RootState): number {
  // Integer keys come first and in order, ahead of the `_persist` marker.
  return (Number(Object.keys(history)[0]) || 0) - 1;
}

/** The loaded attempts, newest first. */
export const selectHistory = createSelector(
  (state: RootState) => state.history,
  history => listHistoryPages(history).flat().reverse(),
);

/** Searches the newest page first, so showing a result costs the same with any size of history. */
export const selectAttempt = createSelector(
  [(state: RootState) => state.history, (_state: RootState, attemptId: string) => attemptId],
  (history, attemptId) => {
    const isMatch = (attempt: FinishedAttempt): boolean => attempt.id === attemptId;
    return listHistoryPages(history)
      .reverse()
      .find(page => page.some(isMatch))
      ?.find(isMatch);
  },
);

export function selectIsBookmarked(state: RootState, noteId: string): boolean {
  return state.bookmarks.items.some(bookmark => bookmark.noteId === noteId);
}

/** Empty once today's review is done, so a backlog never shows. */
export const selectReviewQuestions = createSelector(
  [
    (state: RootState) => state.review,
    selectCourseLevel,
    (_state: RootState, content: Content) => content,
    (_state: RootState, _content: Content, today: LocalDate) => today,
  ],
  ({ cards, lastReviewDate }, level, content, today): QuestionSummary[] =>
    lastReviewDate === today
      ? []
      : listDueQuestions(filterQuestions(content.listQuestionSummaries(), level, {}), cards, today),
);
