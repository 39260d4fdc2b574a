import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { Header } from '../../../components/Header';
import { ListCard } from '../../../components/ListCard';
import { ProgressBar } from '../../../components/ProgressBar';
import { Screen } from '../../../components/Screen';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { TileHeading } from '../../../components/TileHeading';
import { TopicTile } from '../../../components/TopicTile';
import { useLayout } from '../../../components/useLayout';
import { isInCourse } from '../../../helpers/course/isInCourse';
import { useContent } from '../../../providers/ContentProvider';
import { useAppSelector } from '../../../providers/StoreProvider';
import { selectCourseLevel } from '../../../store/selectors';
import { SPACING } from '../../../theme/metrics';
import type { WrittenQuestion } from '../../../types/questions';
import type { ScreenProps } from '../../../types/routes';
import { WrittenQuestionRow } from './WrittenQuestionRow';

function MarkedCountCard({ questions }: { questions: WrittenQuestion[] }): ReactElement {
  const markedCount = useAppSelector(
    state =>
      questions.filter(({ id }) => typeof state.writtenAnswers[id]?.mark === 'number').length,
  );
  return (
    <Card>
      <Text preset="heading">{`${markedCount} of ${questions.length} marked`}</Text>
      <ProgressBar fraction={markedCount / questions.length} label="Questions marked" />
      <Text preset="secondary" colour="textMuted">
        Write an answer, compare it with a model answer, then mark it by level. Your own marks do
        not count towards mastery.
      </Text>
    </Card>
  );
}

export function WrittenQuestionsScreen({
  navigation,
}: ScreenProps<'WrittenQuestions'>): ReactElement {
  const { topics, listWrittenQuestions } = useContent();
  const { columnStyle } = useLayout();
  const level = useAppSelector(selectCourseLevel);
  const questions = listWrittenQuestions().filter(question => isInCourse(question, level));
  const groups = topics
    .map(topic => ({
      topic,
      topicQuestions: questions.filter(question => question.topicId === topic.id),
    }))
    .filter(group => group.topicQuestions.length > 0);
  return (
    <Screen hasList header={<Header title="6-mark questions" onBack={navigation.goBack} />}>
      <FlatList
        data={groups}
        keyExtractor={group => group.topic.id}
        ListHeaderComponent={<MarkedCountCard questions={questions} />}
        renderItem={({ item: { topic, topicQuestions } }) => (
          <Stack gap="md" style={styles.group}>
            <TileHeading title={topic.title} tile={<TopicTile topic={topic} size={40} />} />
            <ListCard>
              {topicQuestions.map(question => (
                <WrittenQuestionRow key={question.id} question={question} />
              ))}
            </ListCard>
          </Stack>
        )}
        initialNumToRender={3}
        maxToRenderPerBatch={2}
        contentContainerStyle={[columnStyle, styles.content]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.xs, paddingBottom: SPACING.xxl },
  group: { paddingTop: SPACING.xxl },
});
