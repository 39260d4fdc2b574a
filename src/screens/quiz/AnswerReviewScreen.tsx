import { useMemo, useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { PagerFooter } from '../../components/PagerFooter';
import { Screen } from '../../components/Screen';
import { TwoPanes } from '../../components/TwoPanes';
import { getShuffleSeed } from '../../helpers/quiz/attemptState';
import { useContent } from '../../providers/ContentProvider';
import { useAppSelector } from '../../providers/StoreProvider';
import { selectAttempt } from '../../store/selectors';
import type { ScreenProps } from '../../types/routes';
import { AnswerInput } from './AnswerInput';
import { FeedbackCard } from './FeedbackCard';
import { MissingAttempt } from './MissingAttempt';
import { QuestionPrompt } from './QuestionPrompt';
import { useIsFeedbackInFirstPane } from './useIsFeedbackInFirstPane';

function ignoreDraft(): void {}

/** Pages through the marked answers of a past attempt or of one date's challenge. */
export function AnswerReviewScreen({
  navigation,
  route: { params },
}: ScreenProps<'AnswerReview'>): ReactElement {
  const { getQuestion } = useContent();
  const attempt = useAppSelector(state =>
    'attemptId' in params ? selectAttempt(state, params.attemptId) : undefined,
  );
  const challengeDate = 'challengeDate' in params ? params.challengeDate : '';
  const answers = useAppSelector(
    state => (attempt ?? state.challenges.byDate[challengeDate])?.answers,
  );
  const pages = useMemo(
    () =>
      (answers ?? []).flatMap(answer => {
        const question = getQuestion(answer.questionId);
        return question ? [{ question, answer }] : [];
      }),
    [answers, getQuestion],
  );
  const [index, setIndex] = useState(() =>
    Math.max(
      0,
      pages.findIndex(page => page.question.id === params.questionId),
    ),
  );
  const page = pages[index];
  const isFeedbackInFirstPane = useIsFeedbackInFirstPane(page?.question);
  if (!page) {
    return <MissingAttempt onBack={navigation.goBack} />;
  }

  return (
    <Screen
      hasTwoPanes
      scrollKey={index}
      header={
        <Header title={`Answer ${index + 1} of ${pages.length}`} onBack={navigation.goBack} />
      }
      footer={
        <PagerFooter
          itemName="answer"
          onPrevious={index > 0 ? () => setIndex(index - 1) : undefined}
          onNext={index < pages.length - 1 ? () => setIndex(index + 1) : undefined}
        >
          <Button fills label="Done" onPress={navigation.goBack} />
        </PagerFooter>
      }
    >
      <TwoPanes
        key={index}
        first={
          <>
            <QuestionPrompt question={page.question} />
            {isFeedbackInFirstPane && <FeedbackCard {...page} />}
          </>
        }
        second={
          <>
            <AnswerInput
              {...page}
              shuffleSeed={attempt ? getShuffleSeed(attempt) : challengeDate}
              draft={null}
              onDraftChange={ignoreDraft}
            />
            {!isFeedbackInFirstPane && <FeedbackCard {...page} />}
          </>
        }
      />
    </Screen>
  );
}
