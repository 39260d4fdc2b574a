import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { DoubleTapGuard } from '../../../components/DoubleTapGuard';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useAppNavigation } from '../../../providers/useAppNavigation';
import { EMPTY_WRITTEN_ANSWER } from '../../../store/writtenAnswersSlice';
import type { WrittenQuestion } from '../../../types/questions';
import { QuestionPrompt } from '../QuestionPrompt';
import { AnswerComparison } from './AnswerComparison';
import { MarkCard } from './MarkCard';
import { MarkingSheet } from './MarkingSheet';
import { useWrittenAnswer } from './useWrittenAnswer';

export function MarkingPage({ question }: { question: WrittenQuestion }): ReactElement {
  const navigation = useAppNavigation();
  const { answer, changeAnswer } = useWrittenAnswer(question.id);
  const [openSheet, setOpenSheet] = useState<'marking' | 'restart'>();
  const [isQuestionShown, setIsQuestionShown] = useState(false);

  function storeMark(mark: number): void {
    setOpenSheet(undefined);
    changeAnswer({ mark });
  }

  return (
    <Screen
      hasTwoPanes
      scrollKey={answer.mark ?? undefined}
      header={<Header title="6 marks" onBack={navigation.goBack} />}
      footer={
        <DoubleTapGuard key={answer.mark}>
          {answer.mark === null ? (
            <Button label="Mark my answer" onPress={() => setOpenSheet('marking')} />
          ) : (
            <Button label="Done" onPress={navigation.goBack} />
          )}
        </DoubleTapGuard>
      }
    >
      <Text role="heading" preset="subtitle">
        {question.title}
      </Text>
      {answer.mark !== null && <MarkCard question={question} mark={answer.mark} />}
      <ChipRow>
        <Chip
          label={isQuestionShown ? 'Hide question' : 'Show question'}
          icon={isQuestionShown ? 'chevron-up' : 'chevron-down'}
          onPress={() => setIsQuestionShown(!isQuestionShown)}
        />
        <Chip
          label="Improve"
          icon="pencil-outline"
          onPress={() => changeAnswer({ isRevealed: false })}
        />
      </ChipRow>
      {isQuestionShown && <QuestionPrompt question={question} />}
      <AnswerComparison question={question} answerText={answer.text} />
      <ChipRow>
        {answer.mark !== null && (
          <Chip label="Change mark" icon="stairs-up" onPress={() => setOpenSheet('marking')} />
        )}
        <Chip label="Start again" icon="restart" onPress={() => setOpenSheet('restart')} />
      </ChipRow>
      {openSheet === 'marking' && (
        <MarkingSheet
          question={question}
          onMark={storeMark}
          onClose={() => setOpenSheet(undefined)}
        />
      )}
      {openSheet === 'restart' && (
        <ConfirmSheet
          title="Start again?"
          message="This deletes your answer and your mark for this question."
          confirmLabel="Delete and start again"
          cancelLabel="Keep my answer"
          onConfirm={() => changeAnswer(EMPTY_WRITTEN_ANSWER)}
          onCancel={() => setOpenSheet(undefined)}
        />
      )}
    </Screen>
  );
}
