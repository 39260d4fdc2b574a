import type { ReactElement } from 'react';
import { useContent } from '../../../providers/ContentProvider';
import { useAppSelector } from '../../../providers/StoreProvider';
import type { ScreenProps } from '../../../types/routes';
import { MarkingPage } from './MarkingPage';
import { WritingPage } from './WritingPage';

export function WrittenAnswerScreen({ route }: ScreenProps<'WrittenAnswer'>): ReactElement {
  const { questionId } = route.params;
  const question = useContent()
    .listWrittenQuestions()
    .find(({ id }) => id === questionId);
  const isRevealed = useAppSelector(state => state.writtenAnswers[questionId]?.isRevealed);
  if (!question) {
    throw new Error(`No written question has questionId ${questionId}`);
  }
  return isRevealed ? <MarkingPage question={question} /> : <WritingPage question={question} />;
}
