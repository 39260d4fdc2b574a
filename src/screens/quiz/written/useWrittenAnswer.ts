import { useAppDispatch, useAppSelector } from '../../../providers/StoreProvider';
import { changeWrittenAnswer, EMPTY_WRITTEN_ANSWER } from '../../../store/writtenAnswersSlice';
import type { WrittenAnswer } from '../../../types/learnerData';

type StoredAnswer = { answer: WrittenAnswer; changeAnswer(changes: Partial<WrittenAnswer>): void };

export function useWrittenAnswer(questionId: string): StoredAnswer {
  const dispatch = useAppDispatch();
  return {
    answer: useAppSelector(state => state.writtenAnswers[questionId] ?? EMPTY_WRITTEN_ANSWER),
    changeAnswer: changes => dispatch(changeWrittenAnswer({ questionId, ...changes })),
  };
}
