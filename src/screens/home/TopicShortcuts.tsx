import type { ReactElement } from 'react';
import { ListCard } from '../../components/ListCard';
import { Section } from '../../components/Section';
import { TopicRow } from '../../components/TopicRow';
import { describeMastery } from '../../helpers/progress/mastery';
import { useContent } from '../../providers/ContentProvider';
import { useDeferredSelector } from '../../providers/StoreProvider';
import { useTopicOpener } from '../../providers/useTopicOpener';

export function TopicShortcuts(): ReactElement {
  const openTopic = useTopicOpener('Topic');
  const { topics } = useContent();
  const masteryByTopic = useDeferredSelector(state => state.mastery.topics);
  return (
    <Section title="Topics">
      <ListCard>
        {topics.map(topic => (
          <TopicRow
            key={topic.id}
            topic={topic}
            mastery={masteryByTopic[topic.id]}
            subtitle={describeMastery(masteryByTopic[topic.id])}
            onPress={openTopic}
          />
        ))}
      </ListCard>
    </Section>
  );
}
