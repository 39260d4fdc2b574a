import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, useWindowDimensions, type ScrollView } from 'react-native';
import { Button } from '../../components/Button';
import { DoubleTapGuard } from '../../components/DoubleTapGuard';
import { Prerendered } from '../../components/Prerendered';
import { Screen } from '../../components/Screen';
import { markDraft } from '../../helpers/quiz/markDraft';
import { hasDraftContent } from '../../helpers/quiz/readDraft';
import { useServices } from '../../providers/ServicesProvider';
import { useTheme } from '../../theme/theme';
import type { AnswerDraft, MarkedAnswer } from '../../types/attempts';
import type { Question } from '../../types/questions';
import type { AnswerInputProps } from './answerInputProps';
import { Feedback } from './Feedback';
import { FeedbackPanel } from './FeedbackPanel';
import { QuestionBody } from './QuestionBody';

type Props = Omit<AnswerInputProps, 'errorMessage' | 'isAbovePanel'> & {
  header: ReactNode;
  /** Prerendered, so that moving on to it is quick. */
  nextQuestion?: Question;
  /** The buttons that follow the feedback. */
  nextActions: ReactNode;
  onSubmit(answer: MarkedAnswer): void;
};

/** One question from first sight to feedback. */
export function QuestionPage({
  header,
  question,
  nextQuestion,
  shuffleSeed,
  draft,
  answer,
  nextActions,
  onSubmit,
  onDraftChange,
}: Props): ReactElement {
  const { haptics } = useServices();
  const { isMotionReduced } = useTheme();
  const { width, height } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const [errorMessage, setErrorMessage] = useState<string>();
  const hasPanel = height >= width;
  const isPanelShown = hasPanel && answer !== undefined;
  // The draft is marked before it is checked, so that its feedback can be prerendered.
  const markedDraft = useMemo(
    () => (hasDraftContent(draft) ? markDraft(question, draft) : undefined),
    [question, draft],
  );
  const panelAnswer = answer ?? (markedDraft?.ok ? markedDraft.value : undefined);

  // A multiple-choice question scrolls to the chosen option instead.
  const scrollsToEnd = (isPanelShown && question.type !== 'mcq') || errorMessage !== undefined;
  useEffect(() => {
    if (!scrollsToEnd) {
      return undefined;
    }
    // Waits for the feedback or the message to be laid out.
    const frame = requestAnimationFrame(() =>
      scrollRef.current?.scrollToEnd({ animated: !isMotionReduced }),
    );
    return () => cancelAnimationFrame(frame);
  }, [scrollsToEnd, isMotionReduced]);

  function changeDraft(newDraft: AnswerDraft): void {
    setErrorMessage(undefined);
    onDraftChange(newDraft);
  }

  function checkAnswer(): void {
    if (markedDraft?.ok) {
      Keyboard.dismiss();
      haptics.playFeedback(markedDraft.value.correct ? 'success' : 'error');
      onSubmit(markedDraft.value);
    } else {
      setErrorMessage(markedDraft?.error);
    }
  }

  const guardedActions = <DoubleTapGuard>{nextActions}</DoubleTapGuard>;
  const bodyProps = { shuffleSeed, hasFeedbackCard: !hasPanel, onDraftChange: changeDraft };
  return (
    <Screen
      hasTwoPanes
      header={header}
      scrollRef={scrollRef}
      scrollKey={question.id}
      footer={
        answer ? (
          !hasPanel && guardedActions
        ) : (
          <Button label="Check" isDisabled={!markedDraft} onPress={checkAnswer} />
        )
      }
      isPanelShown={isPanelShown}
      panel={
        panelAnswer &&
        hasPanel && (
          <FeedbackPanel isCorrect={panelAnswer.correct} footer={guardedActions}>
            <Feedback question={question} answer={panelAnswer} />
          </FeedbackPanel>
        )
      }
    >
      <Prerendered key={question.id} isShown>
        <QuestionBody
          {...bodyProps}
          question={question}
          draft={draft}
          answer={answer}
          errorMessage={errorMessage}
        />
      </Prerendered>
      {nextQuestion && (
        <Prerendered key={nextQuestion.id} isShown={false}>
          <QuestionBody
            {...bodyProps}
            question={nextQuestion}
            draft={null}
            answer={undefined}
            errorMessage={undefined}
          />
        </Prerendered>
      )}
    </Screen>
  );
}
