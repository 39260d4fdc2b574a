import { useState, type ReactElement } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { TopicHeading } from '../../components/TopicHeading';
import { resolveQuizScope } from '../../helpers/course/resolveQuizScope';
import { filterQuestions } from '../../helpers/quiz/filterQuestions';
import { useContent } from '../../providers/ContentProvider';
import { useAppDispatch, useAppSelector } from '../../providers/StoreProvider';
import { selectCourseLevel } from '../../store/selectors';
import { startQuiz } from '../../store/startThunks';
import type { QuizLength, QuizScope } from '../../types/quizSetup';
import type { ScreenProps } from '../../types/routes';
import { LengthPicker } from './LengthPicker';
import { ScopePicker } from './ScopePicker';
import { SectionNotes } from './SectionNotes';
import { SetupFooter } from './SetupFooter';

export function QuizSetupScreen({ navigation, route }: ScreenProps<'QuizSetup'>): ReactElement {
  const { topicId, specRef } = route.params;
  const dispatch = useAppDispatch();
  const { getTopic, listQuestionSummaries } = useContent();
  const topic = getTopic(topicId);
  const level = useAppSelector(selectCourseLevel);
  const mastery = useAppSelector(state => state.mastery.topics[topic.id]);
  const initialScope: QuizScope = specRef ? { kind: 'section', specRef } : { kind: 'topic' };
  const [scope, setScope] = useState<QuizScope>(initialScope);
  const [length, setLength] = useState<QuizLength>(specRef ? 5 : 10);
  const { source, filter } = resolveQuizScope(scope, topic, level);

  function runQuiz(): void {
    dispatch(startQuiz(source, filter, length));
    navigation.replace('Player', { slot: 'quiz' });
  }

  return (
    <Screen
      header={<Header title="New quiz" onBack={navigation.goBack} />}
      footer={
        <SetupFooter
          label="Start quiz"
          length={length}
          availableCount={filterQuestions(listQuestionSummaries(), level, filter).length}
          emptyMessage={
            scope.kind === 'subtopics'
              ? 'Tick at least one subtopic.'
              : 'These questions are for a different tier or course.'
          }
          onPress={runQuiz}
        />
      }
    >
      <TopicHeading topic={topic} mastery={mastery} />
      <LengthPicker length={length} onChange={setLength} />
      <ScopePicker
        topic={topic}
        level={level}
        initialScope={initialScope}
        scope={scope}
        onChange={setScope}
      />
      {scope.kind === 'section' && <SectionNotes specRef={scope.specRef} />}
    </Screen>
  );
}
