import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { getShuffleSeed, isFullyAnswered } from '../../helpers/quiz/attemptState';
import { useAppDispatch, useAppSelector, useAppStore } from '../../providers/StoreProvider';
import { advanceQuestion, changeDraft, submitAnswer } from '../../store/activeAttemptsSlice';
import { finishAttempt } from '../../store/finishThunks';
import type { ScreenProps } from '../../types/routes';
import { LeaveSheet } from './LeaveSheet';
import { PlayerHeader } from './PlayerHeader';
import { QuestionPage } from './QuestionPage';
import { useAttemptQuestions } from './useAttemptQuestions';

export function PlayerScreen({ navigation, route }: ScreenProps<'Player'>): ReactElement {
  const { slot } = route.params;
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const activeAttempt = useAppSelector(state => state.activeAttempts[slot]);
  const draft = useAppSelector(state => state.activeAttempts[`${slot}Draft`]);
  // Keeps the last question on screen while the player animates away from a finished attempt.
  const [attempt, setAttempt] = useState(activeAttempt);
  if (activeAttempt && activeAttempt !== attempt) {
    setAttempt(activeAttempt);
  }
  const [question, nextQuestion] = useAttemptQuestions(attempt);
  const [pendingExit, setPendingExit] = useState<NavigationAction>();

  function showResult(): void {
    const finishedAttempt = dispatch(finishAttempt(slot));
    if (finishedAttempt) {
      navigation.replace('Result', { attemptId: finishedAttempt.id });
    }
  }

  function confirmExit(action: NavigationAction): void {
    setPendingExit(undefined);
    if (slot === 'quiz') {
      dispatch(finishAttempt(slot));
    }
    navigation.dispatch(action);
  }

  // Covers the close button, Android's back button and the iOS back swipe.
  usePreventRemove(true, ({ data: { action } }) => {
    const currentAttempt = store.getState().activeAttempts[slot];
    // A pressed reminder resets the navigation, and leaves the attempt stored to be resumed.
    if (!currentAttempt || action.type === 'RESET') {
      navigation.dispatch(action);
    } else if (isFullyAnswered(currentAttempt)) {
      showResult();
    } else {
      Keyboard.dismiss();
      setPendingExit(action);
    }
  });

  if (!attempt || !question) {
    return (
      <Screen>
        <EmptyState
          title="This quiz has ended"
          message="There are no questions left in it."
          actionLabel="Go back"
          onAction={navigation.goBack}
        />
      </Screen>
    );
  }

  const { questionIndex, questionIds, answers } = attempt;
  const isLastQuestion = questionIndex === questionIds.length - 1;
  return (
    <>
      <QuestionPage
        header={<PlayerHeader attempt={attempt} onLeave={navigation.goBack} />}
        question={question}
        nextQuestion={nextQuestion}
        shuffleSeed={getShuffleSeed(attempt)}
        draft={draft}
        answer={answers[questionIndex]}
        onDraftChange={newDraft => dispatch(changeDraft({ slot, draft: newDraft }))}
        onSubmit={answer => dispatch(submitAnswer({ slot, answer }))}
        nextActions={
          isLastQuestion ? (
            <Button label="See results" onPress={showResult} />
          ) : (
            <Button
              label="Next"
              onPress={() => dispatch(advanceQuestion({ slot, fromIndex: questionIndex }))}
            />
          )
        }
      />
      {pendingExit && (
        <LeaveSheet
          slot={slot}
          onConfirm={() => confirmExit(pendingExit)}
          onCancel={() => setPendingExit(undefined)}
        />
      )}
    </>
  );
}
