import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BelowFold } from '../../components/BelowFold';
import { ChallengeDoneCard } from '../../components/ChallengeDoneCard';
import { DoubleTapGuard } from '../../components/DoubleTapGuard';
import { LevelCard } from '../../components/LevelCard';
import { Screen } from '../../components/Screen';
import { TwoPanes } from '../../components/TwoPanes';
import { useLayout } from '../../components/useLayout';
import { useContent } from '../../providers/ContentProvider';
import { useAppDispatch, useAppSelector } from '../../providers/StoreProvider';
import { selectAttempt, selectCourseLevel } from '../../store/selectors';
import { listRetryQuestionIds, startRetry } from '../../store/startThunks';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import type { ScreenProps } from '../../types/routes';
import { ButtonGroup } from './ButtonGroup';
import { MissingAttempt } from './MissingAttempt';
import { QuizSummary } from './QuizSummary';
import { WrongAnswerList } from './WrongAnswerList';

export function ResultScreen({ navigation, route }: ScreenProps<'Result'>): ReactElement {
  const { attemptId } = route.params;
  const content = useContent();
  const dispatch = useAppDispatch();
  const { isPresenting } = useTheme();
  const { width, height } = useWindowDimensions();
  const { isWide } = useLayout();
  const attempt = useAppSelector(state => selectAttempt(state, attemptId));
  const { totalXp, currentStreak } = useAppSelector(state => state.progress);
  const level = useAppSelector(selectCourseLevel);
  if (!attempt) {
    return <MissingAttempt onBack={navigation.goBack} />;
  }

  const { source, score, answers, xpEarned } = attempt;
  const isChallenge = source.kind === 'challenge';
  const hasWrongAnswers = score < answers.length;
  const canRetry = listRetryQuestionIds(attempt, content, level).length > 0;

  const retryWrongAnswers = (): void => {
    dispatch(startRetry(attempt));
    navigation.replace('Player', { slot: 'quiz' });
  };
  const closeResult = (): void =>
    isChallenge ? navigation.popTo('Tabs', { screen: 'Challenge' }) : navigation.goBack();

  const summary = isChallenge ? (
    <ChallengeDoneCard
      streak={currentStreak}
      result={{ score, questionCount: answers.length, xpEarned }}
      isCelebrating
    />
  ) : (
    <QuizSummary attempt={attempt} />
  );
  const details = (
    <BelowFold>
      {!isPresenting && <LevelCard totalXp={totalXp} />}
      <WrongAnswerList
        answers={answers}
        onReview={questionId => navigation.navigate('AnswerReview', { attemptId, questionId })}
      />
    </BelowFold>
  );
  return (
    <Screen
      hasTwoPanes={hasWrongAnswers}
      footer={
        <DoubleTapGuard>
          <ButtonGroup
            isStacked={height >= width}
            buttons={[
              canRetry && { label: 'Retry wrong ones', onPress: retryWrongAnswers },
              { label: 'Done', variant: canRetry ? 'secondary' : 'primary', onPress: closeResult },
            ]}
          />
        </DoubleTapGuard>
      }
    >
      <View style={[styles.content, isWide && styles.centred]}>
        {hasWrongAnswers ? (
          <TwoPanes first={summary} second={details} />
        ) : (
          <>
            {summary}
            {details}
          </>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg },
  centred: { marginVertical: 'auto' },
});
