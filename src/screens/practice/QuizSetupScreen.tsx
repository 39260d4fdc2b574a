import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ChoiceChips } from '../../components/ChoiceChips';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { TopicHeading } from '../../components/TopicHeading';
import { QUIZ_LENGTHS, type QuizLength } from '../../helpers/quiz/drawQuiz';
import { useContent } from '../../providers/ContentProvider';
import { useAppDispatch, useAppSelector } from '../../providers/StoreProvider';
import { startQuiz } from '../../store/startThunks';
import type { ScreenProps } from '../../types/routes';

const LENGTH_CHOICES = QUIZ_LENGTHS.map(length => ({
  value: length,
  label: `${length} questions`,
}));

export function QuizSetupScreen({ navigation, route }: ScreenProps<'QuizSetup'>): ReactElement {
  const { topicId } = route.params;
  const dispatch = useAppDispatch();
  const topic = useContent().getTopic(topicId);
  const mastery = useAppSelector(state => state.mastery.topics[topicId]);
  const [length, setLength] = useState<QuizLength>(10);

  function beginQuiz(): void {
    dispatch(startQuiz({ kind: 'topic', topicId }, { topicId }, length));
    navigation.replace('Player', { slot: 'quiz' });
  }

  return (
    <Screen
      header={<Header title="New quiz" onBack={navigation.goBack} />}
      footer={<Button label="Start quiz" onPress={beginQuiz} />}
    >
      <TopicHeading topic={topic} mastery={mastery} />
      <Section title="Length" isMinor>
        <ChoiceChips
          label="Length"
          layout="fill"
          choices={LENGTH_CHOICES}
          value={length}
          onChange={setLength}
        />
      </Section>
    </Screen>
  );
}
