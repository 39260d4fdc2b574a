import { memo, type ReactElement } from 'react';
import { ScrollIntoView } from '../../components/ScrollIntoView';
import { TwoPanes } from '../../components/TwoPanes';
import { AnswerInput } from './AnswerInput';
import type { AnswerInputProps } from './answerInputProps';
import { FeedbackCard } from './FeedbackCard';
import { QuestionPrompt } from './QuestionPrompt';
import { useIsFeedbackInFirstPane } from './useIsFeedbackInFirstPane';

/** The top of the feedback card, down to the end of its verdict. */
const VERDICT_HEIGHT = 64;

type Props = AnswerInputProps & {
  /** The feedback goes in the page, not in a panel below it. */
  hasFeedbackCard: boolean;
};

/** The scrolling part of a question: its prompt and its answer input. */
export const QuestionBody = memo(function QuestionBody({
  hasFeedbackCard,
  ...inputProps
}: Props): ReactElement {
  const { question, answer } = inputProps;
  const isCardInFirstPane = useIsFeedbackInFirstPane(question);
  const feedbackCard = answer && hasFeedbackCard && (
    <ScrollIntoView maxHeight={VERDICT_HEIGHT}>
      <FeedbackCard question={question} answer={answer} />
    </ScrollIntoView>
  );
  return (
    <TwoPanes
      first={
        <>
          <QuestionPrompt question={question} />
          {isCardInFirstPane && feedbackCard}
        </>
      }
      second={
        <>
          <AnswerInput {...inputProps} isAbovePanel={answer && !hasFeedbackCard} />
          {!isCardInFirstPane && feedbackCard}
        </>
      }
    />
  );
});
