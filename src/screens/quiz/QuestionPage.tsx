import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, useWindowDimensions, type ScrollView } from 'react-native';
import { Button } from '../../components/Button';
import { DoubleTapGuard } from '../../components/DoubleTapGuard';
import { Screen } from '../../components/Screen';
import { ScrollIntoView } from '../../components/ScrollIntoView';
import { TwoPanes } from '../../components/TwoPanes';
import { useLayout } from '../../components/useLayout';
import { markAnswer } from '../../helpers/marking/markAnswer';
import { hasDraftContent, readDraft } from '../../helpers/quiz/readDraft';
import { useServices } from '../../providers/ServicesProvider';
import { useTheme } from '../../theme/theme';
import type { AnswerDraft, MarkedAnswer } from '../../types/attempts';
import { AnswerInput } from './AnswerInput';
import type { AnswerInputProps } from './answerInputProps';
import { Feedback } from './Feedback';
import { FeedbackCard } from './FeedbackCard';
import { FeedbackPanel } from './FeedbackPanel';
import { QuestionPrompt } from './QuestionPrompt';

/** The top of the feedback card, down to the end of its verdict. */
const VERDICT_HEIGHT = 64;

type Props = Omit<AnswerInputProps, 'errorMessage'> & {
  header: ReactNode;
  /** The buttons that follow the feedback. */
  nextActions: ReactNode;
  onSubmit(answer: MarkedAnswer): void;
};

/** One question from first sight to feedback. */
export function QuestionPage({
  header,
  nextActions,
  onSubmit,
  onDraftChange,
  ...inputProps
}: Props): ReactElement {
  const { question, draft, answer } = inputProps;
  const { haptics } = useServices();
  const { isMotionReduced } = useTheme();
  const { width, height } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const [errorMessage, setErrorMessage] = useState<string>();
  const { isWide } = useLayout();
  const hasPanel = height >= width;
  const isPanelShown = hasPanel && answer !== undefined;
  // The feedback card goes in the shorter pane, so that the marked answer stays in view.
  const isCardInFirstPane = isWide && question.type !== 'numeric' && !question.figure;

  useEffect(() => {
    if (!isPanelShown && !errorMessage) {
      return undefined;
    }
    // Waits for the feedback or the message to be laid out.
    const frame = requestAnimationFrame(() =>
      scrollRef.current?.scrollToEnd({ animated: !isMotionReduced }),
    );
    return () => cancelAnimationFrame(frame);
  }, [isPanelShown, errorMessage, isMotionReduced]);

  function changeDraft(newDraft: AnswerDraft): void {
    setErrorMessage(undefined);
    onDraftChange(newDraft);
  }

  function checkAnswer(): void {
    if (!hasDraftContent(draft)) {
      return;
    }
    const given = readDraft(question, draft);
    if (!given.ok) {
      setErrorMessage(given.error);
      return;
    }
    const { isCorrect } = markAnswer(question, given.value);
    Keyboard.dismiss();
    haptics.playFeedback(isCorrect ? 'success' : 'error');
    onSubmit({ questionId: question.id, given: given.value, correct: isCorrect });
  }

  const guardedActions = <DoubleTapGuard>{nextActions}</DoubleTapGuard>;
  const feedbackCard = answer && !hasPanel && (
    <ScrollIntoView maxHeight={VERDICT_HEIGHT}>
      <FeedbackCard question={question} answer={answer} />
    </ScrollIntoView>
  );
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
          <Button label="Check" isDisabled={!hasDraftContent(draft)} onPress={checkAnswer} />
        )
      }
      panel={
        answer &&
        hasPanel && (
          <FeedbackPanel isCorrect={answer.correct} footer={guardedActions}>
            <Feedback question={question} answer={answer} />
          </FeedbackPanel>
        )
      }
    >
      <TwoPanes
        first={
          <>
            <QuestionPrompt question={question} />
            {isCardInFirstPane && feedbackCard}
          </>
        }
        second={
          <>
            <AnswerInput
              key={question.id}
              {...inputProps}
              errorMessage={errorMessage}
              onDraftChange={changeDraft}
            />
            {!isCardInFirstPane && feedbackCard}
          </>
        }
      />
    </Screen>
  );
}
