import { lruMemoize } from '@reduxjs/toolkit';
import { useDeferredValue, useMemo } from 'react';
import { useContent } from '../../providers/ContentProvider';
import type { ActiveAttempt } from '../../types/attempts';
import type { Question } from '../../types/questions';

/** Returns the question on screen and, from a later render, the one that follows it. */
export function useAttemptQuestions(
  attempt: ActiveAttempt | null,
): [Question | undefined, Question | undefined] {
  const { getQuestion } = useContent();
  // A template builds a new object on each call, which would discard the prerendered question.
  const getCachedQuestion = useMemo(() => lruMemoize(getQuestion, { maxSize: 2 }), [getQuestion]);
  const questionId = attempt?.questionIds[attempt.questionIndex];
  const nextId = useDeferredValue(attempt?.questionIds[attempt.questionIndex + 1], questionId);
  return [
    questionId ? getCachedQuestion(questionId) : undefined,
    nextId && nextId !== questionId ? getCachedQuestion(nextId) : undefined,
  ];
}
