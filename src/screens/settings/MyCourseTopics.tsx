import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceRow } from '../../components/ChoiceRow';
import { FieldMessage } from '../../components/FieldMessage';
import { ListCard } from '../../components/ListCard';
import { ScrollIntoView } from '../../components/ScrollIntoView';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { TopicTile } from '../../components/TopicTile';
import { MIN_CHALLENGE_TOPIC_COUNT } from '../../helpers/challenge/drawChallenge';
import { toggleItem } from '../../helpers/collections/toggleItem';
import { listCourseSections } from '../../helpers/course/courseSections';
import { formatCount } from '../../helpers/text/formatCount';
import { useContent } from '../../providers/ContentProvider';
import { CONTROL_HEIGHT, SPACING } from '../../theme/metrics';
import type { CourseLevel, TopicId } from '../../types/course';

type Props = { level: CourseLevel; taughtTopicIds: TopicId[]; onChange(topicIds: TopicId[]): void };

export function MyCourseTopics({ level, taughtTopicIds, onChange }: Props): ReactElement {
  const { topics } = useContent();
  const [rejectedTopicId, setRejectedTopicId] = useState<TopicId>();
  const taughtSectionCount = topics
    .filter(topic => taughtTopicIds.includes(topic.id))
    .flatMap(topic => listCourseSections(topic, level)).length;

  function toggleTopic(topicId: TopicId): void {
    const topicIds = toggleItem(taughtTopicIds, topicId);
    const isAllowed = topicIds.length >= MIN_CHALLENGE_TOPIC_COUNT;
    setRejectedTopicId(isAllowed ? undefined : topicId);
    if (isAllowed) {
      onChange(topicIds);
    }
  }

  return (
    <Section title="Topics taught so far" isMinor>
      <Text preset="secondary" colour="textMuted">
        {taughtTopicIds.length === topics.length
          ? 'Untick any that you haven’t met yet, and the Daily Challenge leaves them out.'
          : `The Daily Challenge uses only these ${taughtTopicIds.length} topics (${taughtSectionCount} sections). You can still study the rest.`}
      </Text>
      <ListCard>
        {topics.map(topic => (
          <View key={topic.id}>
            <ChoiceRow
              role="checkbox"
              title={topic.title}
              subtitle={formatCount(listCourseSections(topic, level).length, 'section')}
              leading={<TopicTile topic={topic} size={44} />}
              isChecked={taughtTopicIds.includes(topic.id)}
              onPress={() => toggleTopic(topic.id)}
            />
            {topic.id === rejectedTopicId && (
              <ScrollIntoView maxHeight={CONTROL_HEIGHT}>
                <View style={styles.message}>
                  <FieldMessage
                    tone="warning"
                    message={`Keep at least ${MIN_CHALLENGE_TOPIC_COUNT} topics, so each challenge is a mix. Tick another one first.`}
                  />
                </View>
              </ScrollIntoView>
            )}
          </View>
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
