import type { ReactElement } from 'react';
import { TopicRow } from '../../components/TopicRow';
import { describeMastery } from '../../helpers/progress/mastery';
import { useAppSelector } from '../../providers/StoreProvider';
import { useTopicOpener } from '../../providers/useTopicOpener';
import type { Topic } from '../../types/course';

export function MasteryRow({ topic }: { topic: Topic }): ReactElement {
  const openTopic = useTopicOpener('Topic');
  const mastery = useAppSelector(state => state.mastery.topics[topic.id]);
  return (
    <TopicRow
      topic={topic}
      mastery={mastery}
      subtitle={describeMastery(mastery)}
      onPress={openTopic}
    />
  );
}
