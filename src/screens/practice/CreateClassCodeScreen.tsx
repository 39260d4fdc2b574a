import { useState, type ReactElement } from 'react';
import { CourseLevelPicker } from '../../components/CourseLevelPicker';
import { Header } from '../../components/Header';
import { ListCard } from '../../components/ListCard';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { TwoPanes } from '../../components/TwoPanes';
import { createClassCode, listClassQuizCandidates } from '../../helpers/classCode/classCodes';
import { listCourseSubtopics } from '../../helpers/course/courseSections';
import { useContent } from '../../providers/ContentProvider';
import { useServices } from '../../providers/ServicesProvider';
import { useAppDispatch, useAppSelector } from '../../providers/StoreProvider';
import { selectCourseLevel } from '../../store/selectors';
import { changeSettings } from '../../store/settingsSlice';
import type { ClassQuizSetup } from '../../types/classCode';
import type { Topic } from '../../types/course';
import type { ScreenProps } from '../../types/routes';
import { LastClassCode } from './LastClassCode';
import { LengthPicker } from './LengthPicker';
import { SetupFooter } from './SetupFooter';
import { SubtopicRow } from './SubtopicRow';
import { TopicPicker } from './TopicPicker';
import { useLastClassQuiz } from './useLastClassQuiz';

function selectWholeTopic(topic: Topic): Pick<ClassQuizSetup, 'topicId' | 'subtopicIds'> {
  return { topicId: topic.id, subtopicIds: topic.subtopics.map(subtopic => subtopic.id) };
}

export function CreateClassCodeScreen({
  navigation,
}: ScreenProps<'CreateClassCode'>): ReactElement {
  const dispatch = useAppDispatch();
  const content = useContent();
  const { idGenerator } = useServices();
  const ownLevel = useAppSelector(selectCourseLevel);
  const lastQuiz = useLastClassQuiz();
  const [setup, setSetup] = useState<ClassQuizSetup>(
    lastQuiz ?? {
      ...selectWholeTopic(content.getTopic('atomic-structure')),
      level: ownLevel,
      length: 10,
    },
  );
  const topic = content.getTopic(setup.topicId);
  const changeSetup = (changes: Partial<ClassQuizSetup>): void =>
    setSetup({ ...setup, ...changes });

  function showCode(): void {
    const code = createClassCode(setup, content, idGenerator.createId());
    dispatch(changeSettings({ lastClassCode: code }));
    navigation.navigate('ClassCode', { code });
  }

  return (
    <Screen
      hasTwoPanes
      header={<Header title="Set a class quiz" onBack={navigation.goBack} />}
      footer={
        <SetupFooter
          label="Create code"
          length={setup.length}
          availableCount={listClassQuizCandidates(setup, content).length}
          emptyMessage="Tick at least one subtopic."
          onPress={showCode}
        />
      }
    >
      <Text colour="textMuted">
        Get a code for the board. Everyone who types it gets the same questions in the same order.
      </Text>
      <TwoPanes
        first={
          <>
            {lastQuiz && <LastClassCode code={lastQuiz.code} />}
            <TopicPicker
              topic={topic}
              onChange={topicId => changeSetup(selectWholeTopic(content.getTopic(topicId)))}
            />
            <Section title="Subtopics" isMinor>
              <ListCard>
                {listCourseSubtopics(topic, setup.level).map(subtopic => (
                  <SubtopicRow
                    key={subtopic.id}
                    subtopic={subtopic}
                    subtopicIds={setup.subtopicIds}
                    onChange={subtopicIds => changeSetup({ subtopicIds })}
                  />
                ))}
              </ListCard>
            </Section>
          </>
        }
        second={
          <>
            <LengthPicker length={setup.length} onChange={length => changeSetup({ length })} />
            <CourseLevelPicker level={setup.level} onChange={level => changeSetup({ level })} />
          </>
        }
      />
    </Screen>
  );
}
